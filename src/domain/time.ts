/** A timestamp is an ISO 8601 string in UTC, so timestamps compare as strings. */
import moment from 'moment-timezone';
import type {Store} from './types';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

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

export function getMinuteEnd(timestamp: string): string {
  return new Date(new Date(timestamp).setUTCSeconds(59, 999)).toISOString();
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

/**
 * Returns a Date whose UTC fields are the wall-clock time in `timeZone`. Its callers run
 * per order and per clock tick, where constructing a moment is too slow.
 */
function shiftToTimeZone(timestamp: string, timeZone: string): Date {
  const epochMs = Date.parse(timestamp);
  // Like `moment.tz`, this treats an unknown zone as UTC.
  const offsetMinutes = moment.tz.zone(timeZone)?.utcOffset(epochMs) ?? 0;
  return new Date(epochMs - offsetMinutes * MINUTE_MS);
}

function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalHour(timestamp: string, timeZone: string): number {
  return shiftToTimeZone(timestamp, timeZone).getUTCHours();
}

/** Returns the date of `timestamp` in the store's time zone; days begin at `dayStartHour`. */
export function getBusinessDate(
  timestamp: string,
  {timeZone, dayStartHour}: StoreCalendar,
): string {
  const localTime = shiftToTimeZone(timestamp, timeZone);
  const date = formatUtcDate(localTime);
  return localTime.getUTCHours() < dayStartHour ? addDays(date, -1) : date;
}

export function getCalendarDate(timestamp: string, timeZone: string): string {
  return getBusinessDate(timestamp, {timeZone, dayStartHour: 0});
}

/** Returns the timestamp of `timeOfDay`, such as "07:30", on `date` in `timeZone`. */
export function convertFromLocalTime(
  date: string,
  timeOfDay: string,
  timeZone: string,
): string {
  return moment.tz(`${date}T${timeOfDay}`, timeZone).toISOString();
}

export function getDayStart(
  businessDate: string,
  {timeZone, dayStartHour}: StoreCalendar,
): string {
  return moment.tz(businessDate, timeZone).hour(dayStartHour).toISOString();
}

export function getDayEnd(
  businessDate: string,
  calendar: StoreCalendar,
): string {
  return addMilliseconds(getDayStart(addDays(businessDate, 1), calendar), -1);
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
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
