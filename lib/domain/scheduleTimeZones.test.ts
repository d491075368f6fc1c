/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {lightFormat} from 'date-fns/lightFormat';
import {createReadyTopic, createUsedTopic} from '../../test/support/records';
import {countStreakDays, getDay, getSchedule, offsetDay} from './schedule';
import {groupTopics} from './topics';

declare function setTimeZone(timeZone: string): void;

test('a topic used before 09:00 in Korea belongs to the Korean date', () => {
  setTimeZone('Asia/Seoul');
  const topicGroups = groupTopics([
    createUsedTopic('Used', '2027-01-09T23:30:00Z'),
  ]);
  const today = getDay('2027-01-09T23:45:00Z');

  const [entry] = getSchedule(topicGroups, today, today, today);

  expect(lightFormat(entry.day, 'yyyy-MM-dd')).toBe('2027-01-10');
});

describe.each([
  [
    'a 23-hour day',
    'America/New_York',
    ['2027-03-13', '2027-03-14', '2027-03-15'],
  ],
  [
    'a 25-hour day',
    'America/New_York',
    ['2027-11-06', '2027-11-07', '2027-11-08'],
  ],
  [
    'a day without a midnight',
    'America/Santiago',
    ['2027-09-04', '2027-09-05', '2027-09-06'],
  ],
])('across %s', (_name, timeZone, dates) => {
  beforeEach(() => setTimeZone(timeZone));

  test('projects one topic on each date', () => {
    const topicGroups = groupTopics(dates.map(date => createReadyTopic(date)));
    const today = getDay(`${dates[0]}T12:00`);

    const schedule = getSchedule(
      topicGroups,
      today,
      today,
      offsetDay(today, 2),
    );

    expect(schedule.map(entry => entry.day)).toEqual(
      dates.map(date => getDay(`${date}T12:00`)),
    );
  });

  test('keeps the run of days', () => {
    const {usedTopics} = groupTopics(
      dates.map(date => createUsedTopic(date, `${date}T23:30`)),
    );

    expect(countStreakDays(usedTopics, getDay(`${dates[2]}T12:00`))).toBe(3);
  });
});
