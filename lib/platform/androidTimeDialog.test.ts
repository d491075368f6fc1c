import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {pickTime} from './androidTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

function getDialogOptions() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

test('opens the time dialog at initialTime', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12, 0)});

  pickTime('09:05');

  expect(getDialogOptions()).toStrictEqual({
    mode: 'time',
    value: new Date(2027, 0, 10, 9, 5),
    onValueChange: expect.any(Function),
    onDismiss: expect.any(Function),
    onError: expect.any(Function),
  });
});

test('resolves the chosen local time', async () => {
  const result = pickTime('09:00');

  getDialogOptions().onValueChange({}, new Date(2027, 0, 10, 18, 30));

  await expect(result).resolves.toBe('18:30');
});

test('resolves null when the dialog is dismissed', async () => {
  const result = pickTime('09:00');

  getDialogOptions().onDismiss();

  await expect(result).resolves.toBeNull();
});

test('rejects when the dialog fails', async () => {
  const result = pickTime('09:00');

  getDialogOptions().onError(new Error('No activity'));

  await expect(result).rejects.toThrow('No activity');
});
