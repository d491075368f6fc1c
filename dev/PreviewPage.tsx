import {useMemo, type ReactElement} from 'react';
import App from '../App';
import {ControlPanel} from './panel/ControlPanel';
import {getLanguage, usePageState} from './previewState';
import {createProcessStorage} from './services/createProcessStorage';
import {previewServices} from './services/previewServices';
import {ShareSheet} from './ShareSheet';

export function PreviewPage(): ReactElement {
  const launchCount = usePageState(state => state.launchCount);
  const isAppRunning = usePageState(state => state.isAppRunning);
  const services = useMemo(
    () => ({
      ...previewServices,
      storage: createProcessStorage(previewServices.storage, launchCount),
    }),
    [launchCount],
  );
  return (
    <div className="preview-page">
      <main className="preview-phone" aria-label="App" lang={getLanguage()}>
        {isAppRunning && <App key={launchCount} services={services} />}
        <ShareSheet />
      </main>
      <ControlPanel />
    </div>
  );
}
