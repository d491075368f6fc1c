import {formatLocalTime, getNextOccurrence} from './localTime';

test.each([
  [
    'today when the time is ahead',
    '18:00',
    new Date(2027, 0, 10, 9, 30, 15, 500),
    new Date(2027, 0, 10, 18, 0),
  ],
  [
    'tomorrow when the time has passed',
    '09:00',
    new Date(2027, 0, 10, 9, 0, 1),
    new Date(2027, 0, 11, 9, 0),
  ],
  [
    'tomorrow when the time is now',
    '09:00',
    new Date(2027, 0, 10, 9, 0),
    new Date(2027, 0, 11, 9, 0),
  ],
  [
    'in the next year after the last midnight',
    '00:00',
    new Date(2027, 11, 31, 23, 59),
    new Date(2028, 0, 1, 0, 0),
  ],
])('the next occurrence is %s', (_title, time, now, expected) => {
  expect(getNextOccurrence(time, now)).toEqual(expected);
});

test('pads hours and minutes to two digits', () => {
  expect(formatLocalTime(new Date(2027, 0, 10, 0, 5))).toBe('00:05');
});
