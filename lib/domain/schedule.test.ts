import {lightFormat} from 'date-fns/lightFormat';
import {createReadyTopic, createUsedTopic} from '../../test/support/records';
import type {Topic} from '../../types/model';
import {countStreakDays, getDay, getSchedule} from './schedule';
import {groupTopics} from './topics';

// These tests use local dates, so they hold in any time zone.
// scheduleTimeZones.test.ts covers particular zones.

const readyTopics = ['A', 'B', 'C'].map(title => createReadyTopic(title));

function getJanuaryDay(date: number) {
  return getDay(new Date(2027, 0, date));
}

function createTopicUsedOn(date: number, hour = 12) {
  return createUsedTopic('Used', new Date(2027, 0, date, hour));
}

function describeSchedule(
  topics: Topic[],
  today: number,
  firstDate: number,
  lastDate: number,
) {
  return getSchedule(
    groupTopics(topics),
    getJanuaryDay(today),
    getJanuaryDay(firstDate),
    getJanuaryDay(lastDate),
  ).map(({day, topic}) => `${lightFormat(day, 'd')} ${topic.title}`);
}

describe('getSchedule', () => {
  test('projects one ready topic a day from today', () => {
    expect(describeSchedule(readyTopics, 10, 1, 31)).toEqual([
      '10 A',
      '11 B',
      '12 C',
    ]);
  });

  test('projects from tomorrow once a topic was used today', () => {
    expect(
      describeSchedule([createTopicUsedOn(10), ...readyTopics], 10, 1, 31),
    ).toEqual(['10 Used', '11 A', '12 B', '13 C']);
  });

  test('returns only the days of a later range', () => {
    expect(describeSchedule(readyTopics, 10, 11, 11)).toEqual(['11 B']);
  });

  test('projects nothing into a past range', () => {
    expect(describeSchedule(readyTopics, 10, 1, 5)).toEqual([]);
  });

  test('includes the first and the last hour of the range', () => {
    const topics = [
      createTopicUsedOn(1, 23),
      createTopicUsedOn(2, 0),
      createTopicUsedOn(3, 23),
      createTopicUsedOn(4, 0),
    ];

    expect(describeSchedule(topics, 10, 2, 3)).toEqual(['2 Used', '3 Used']);
  });
});

describe('countStreakDays on January 10', () => {
  test.each([
    ['counts a run that ends today', [8, 9, 10], 3],
    ['counts a run that ends yesterday', [8, 9], 2],
    ['stops at a gap', [6, 7, 9, 10], 2],
    ['is zero after a missed day', [7, 8], 0],
    ['counts a day with two topics once', [9, 9, 10], 2],
    ['ignores a date in the future', [10, 12], 1],
  ])('%s', (_name, usedDates, expectedCount) => {
    const {usedTopics} = groupTopics(
      usedDates.map(date => createTopicUsedOn(date)),
    );

    expect(countStreakDays(usedTopics, getJanuaryDay(10))).toBe(expectedCount);
  });
});
