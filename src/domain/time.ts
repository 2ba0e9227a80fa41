/** A timestamp is an ISO 8601 string in UTC, so timestamps compare as strings. */
import moment from 'moment-timezone';
import type {Store} from './types';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
const DATE_FORMAT = 'YYYY-MM-DD';

export type StoreCalendar = Pick<Store, 'timeZone' | 'dayStartHour'>;

export function addMilliseconds(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Returns `now`, or the instant after `previous` if this clock is behind the one that wrote it. */
export function getTimestampAfter(
  previous: string | undefined,
  now: string,
): string {
  return previous && previous >= now ? addMilliseconds(previous, 1) : now;
}

export function getElapsedMs(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

/** Returns whole minutes, and 0 if `end` precedes `start`. */
export function getElapsedMinutes(start: string, end: string): number {
  return Math.max(0, Math.floor(getElapsedMs(start, end) / MINUTE_MS));
}

export function convertToLocalTime(
  timestamp: string,
  timeZone: string,
): moment.Moment {
  return moment.tz(Date.parse(timestamp), timeZone);
}

/** Returns the date of `timestamp` in the store's time zone; days begin at `dayStartHour`. */
export function getBusinessDate(
  timestamp: string,
  {timeZone, dayStartHour}: StoreCalendar,
): string {
  const localTime = convertToLocalTime(timestamp, timeZone);
  const date = localTime.format(DATE_FORMAT);
  return localTime.hour() < dayStartHour ? addDays(date, -1) : date;
}

export function getDayStart(
  businessDate: string,
  {timeZone, dayStartHour}: StoreCalendar,
): string {
  return moment.tz(businessDate, timeZone).hour(dayStartHour).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return moment.utc(date).isoWeekday() - 1;
}

export function formatTime(timestamp: string, timeZone: string): string {
  return convertToLocalTime(timestamp, timeZone).format('h:mm A');
}

export function formatDateTime(timestamp: string, timeZone: string): string {
  return convertToLocalTime(timestamp, timeZone).format('MMM D, h:mm A');
}

/** Formats a duration as "11 min", "2 h 5 min" or "3 days". */
export function formatMinutes(minutes: number): string {
  const duration = moment.duration(minutes, 'minutes');
  const hours = Math.floor(duration.asHours());
  if (hours === 0) {
    return `${minutes} min`;
  }
  if (hours >= 48) {
    return `${Math.floor(duration.asDays())} days`;
  }
  return duration.minutes() === 0 || hours >= 10
    ? `${hours} h`
    : `${hours} h ${duration.minutes()} min`;
}
