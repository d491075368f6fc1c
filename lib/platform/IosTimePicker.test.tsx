import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {IosTimePicker} from './IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function getPickerProps() {
  return (DateTimePicker as jest.Mock).mock.lastCall[0];
}

test('renders a time spinner at the given time', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12, 0)});

  render(<IosTimePicker time="09:05" onChangeTime={jest.fn()} />);

  expect(getPickerProps()).toStrictEqual({
    mode: 'time',
    display: 'spinner',
    value: new Date(2027, 0, 10, 9, 5),
    onValueChange: expect.any(Function),
  });
});

test('reports a change as local time', () => {
  const onChangeTime = jest.fn();
  render(<IosTimePicker time="09:00" onChangeTime={onChangeTime} />);

  getPickerProps().onValueChange({}, new Date(2027, 0, 10, 18, 30));

  expect(onChangeTime).toHaveBeenCalledWith('18:30');
});
