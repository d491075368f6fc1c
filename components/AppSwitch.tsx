import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';

interface AppSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function AppSwitch({
  label,
  isOn,
  onChange,
}: AppSwitchProps): ReactElement {
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={12}
    />
  );
}
