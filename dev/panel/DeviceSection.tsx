import type {ReactElement} from 'react';
import {
  restartApp,
  useDeviceState,
  type LanguageSetting,
} from '../previewState';
import {DeviceSwitch} from './DeviceSwitch';
import {reinstallApp} from './panelActions';

function changeLanguage(languageSetting: LanguageSetting): void {
  useDeviceState.setState({languageSetting});
  restartApp();
}

export function DeviceSection(): ReactElement {
  const languageSetting = useDeviceState(state => state.languageSetting);
  return (
    <section>
      <h2>Phone</h2>
      <div className="preview-row">
        <select
          aria-label="Phone language"
          value={languageSetting}
          onChange={({target}) =>
            changeLanguage(target.value as LanguageSetting)
          }>
          <option value="browser">Browser language</option>
          <option value="ko">한국어</option>
          <option value="en">English</option>
        </select>
        <button type="button" onClick={restartApp}>
          Restart app
        </button>
        <button type="button" onClick={reinstallApp}>
          Reinstall app
        </button>
      </div>
      <DeviceSwitch label="Show sample ad" stateKey="isAdVisible" />
      <DeviceSwitch label="Fail storage reads" stateKey="shouldFailReads" />
      <DeviceSwitch label="Fail storage writes" stateKey="shouldFailWrites" />
    </section>
  );
}
