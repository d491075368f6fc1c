import type {ReactElement} from 'react';
import type {InlineTimePickerProps} from '../../types/services';

export function BrowserTimePicker({
  time,
  onChangeTime,
}: InlineTimePickerProps): ReactElement {
  return (
    <input
      type="time"
      className="preview-time-input"
      aria-label="Time picker"
      defaultValue={time}
      // The value is empty while the hour or minute is incomplete.
      onChange={({target}) => target.value && onChangeTime(target.value)}
    />
  );
}
