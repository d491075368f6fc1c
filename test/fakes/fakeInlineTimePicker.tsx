import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {InlineTimePickerProps, TimePicker} from '../../types/services';

function Picker({time, onChangeTime}: InlineTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Time picker"
      value={time}
      onChangeText={onChangeTime}
    />
  );
}

/** iOS's form of the time picker. */
export const fakeInlineTimePicker: TimePicker = {
  presentation: 'inline',
  Picker,
};
