import type {ReactElement} from 'react';
import {useDeviceState, type DeviceState} from '../previewState';

interface DeviceSwitchProps {
  label: string;
  stateKey: Exclude<
    keyof DeviceState,
    'languageSetting' | 'scheduledReminders'
  >;
}

export function DeviceSwitch({
  label,
  stateKey,
}: DeviceSwitchProps): ReactElement {
  const isChecked = useDeviceState(state => state[stateKey]);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({target}) =>
          useDeviceState.setState({[stateKey]: target.checked})
        }
      />
      {label}
    </label>
  );
}
