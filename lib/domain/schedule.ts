import {addDays} from 'date-fns/addDays';
import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfWeek} from 'date-fns/startOfWeek';
import range from 'lodash/range';
import type {TopicGroups, UsedTopic} from './topics';
import type {Topic} from '../../types/model';

/** A local calendar day, as the timestamp of its first instant. */
export type Day = number;

export type DayStatus = 'done' | 'planned' | 'empty';

export interface ScheduleEntry {
  day: Day;
  topic: Topic;
}

export function getDay(date: Date | string | number): Day {
  return startOfDay(date).getTime();
}

export function offsetDay(day: Day, dayCount: number): Day {
  return getDay(addDays(day, dayCount));
}

/** Returns the days from Sunday to Saturday of the week that contains day. */
export function getWeekDays(day: Day): Day[] {
  const firstDay = getDay(startOfWeek(day));
  return range(daysInWeek).map(dayCount => offsetDay(firstDay, dayCount));
}

export function getDayStatus(schedule: ScheduleEntry[], day: Day): DayStatus {
  const entry = schedule.find(candidate => candidate.day === day);
  if (!entry) {
    return 'empty';
  }
  return entry.topic.status === 'used' ? 'done' : 'planned';
}

/** Returns the topics used from firstDay to lastDay inclusive, newest first. */
export function getTopicsUsedBetween(
  usedTopics: UsedTopic[],
  firstDay: Day,
  lastDay: Day,
): UsedTopic[] {
  // ISO timestamps in UTC sort as text, which avoids parsing every one.
  const startTimestamp = new Date(firstDay).toISOString();
  const endTimestamp = new Date(offsetDay(lastDay, 1)).toISOString();
  return usedTopics.filter(
    ({usedAt}) => usedAt >= startTimestamp && usedAt < endTimestamp,
  );
}

/** Returns the day of the oldest ready topic: tomorrow once today is done. */
export function getFirstOpenDay(usedTopics: UsedTopic[], today: Day): Day {
  const isDoneToday = getTopicsUsedBetween(usedTopics, today, today).length > 0;
  return isDoneToday ? offsetDay(today, 1) : today;
}

/**
 * Returns the used topics and the projected ready topics from firstDay to
 * lastDay inclusive, in date order.
 */
export function getSchedule(
  {readyTopics, usedTopics}: TopicGroups,
  today: Day,
  firstDay: Day,
  lastDay: Day,
): ScheduleEntry[] {
  const usedEntries = getTopicsUsedBetween(usedTopics, firstDay, lastDay)
    .reverse()
    .map(topic => ({day: getDay(topic.usedAt), topic}));

  const firstOpenDay = getFirstOpenDay(usedTopics, today);
  const startIndex = Math.max(
    0,
    differenceInCalendarDays(firstDay, firstOpenDay),
  );
  const endIndex = differenceInCalendarDays(lastDay, firstOpenDay) + 1;
  const readyEntries = range(startIndex, endIndex, 1).flatMap(index => {
    const topic = readyTopics[index];
    return topic ? [{day: offsetDay(firstOpenDay, index), topic}] : [];
  });

  return [...usedEntries, ...readyEntries].sort(
    (first, second) => first.day - second.day,
  );
}

/**
 * Counts the consecutive days with a used topic that end today, or yesterday
 * while today is still open. usedTopics is sorted newest first.
 */
export function countStreakDays(usedTopics: UsedTopic[], today: Day): number {
  const lastDayNumber = getDayNumber(getFirstOpenDay(usedTopics, today)) - 1;
  let dayCount = 0;
  for (const {usedAt} of usedTopics) {
    const daysBefore = lastDayNumber - getDayNumber(usedAt);
    if (daysBefore > dayCount) {
      break;
    }
    if (daysBefore === dayCount) {
      dayCount += 1;
    }
  }
  return dayCount;
}

/** Counts local days since the epoch, with one time-zone lookup: each is slow on Hermes. */
function getDayNumber(timestamp: string | number): number {
  const date = new Date(timestamp);
  const localTime =
    date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localTime / millisecondsInDay);
}
