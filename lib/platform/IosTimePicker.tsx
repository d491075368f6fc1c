import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import type {InlineTimePickerProps} from '../../types/services';
import {formatLocalTime, setLocalTime} from './localTime';

export function IosTimePicker({
  time,
  onChangeTime,
}: InlineTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={setLocalTime(new Date(), time)}
      onValueChange={(_event, date) => onChangeTime(formatLocalTime(date))}
    />
  );
}
