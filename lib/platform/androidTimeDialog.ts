import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {formatLocalTime, setLocalTime} from './localTime';

export function pickTime(initialTime: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: setLocalTime(new Date(), initialTime),
      onValueChange: (_event, date) => resolve(formatLocalTime(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
