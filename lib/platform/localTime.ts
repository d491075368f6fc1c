import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {set} from 'date-fns/set';

/** Returns the local day of date at time, given as "HH:mm". */
export function setLocalTime(date: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(date, {hours, minutes, seconds: 0, milliseconds: 0});
}

export function formatLocalTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function getNextOccurrence(time: string, now: Date): Date {
  const todayOccurrence = setLocalTime(now, time);
  return todayOccurrence > now
    ? todayOccurrence
    : setLocalTime(addDays(now, 1), time);
}
