import moment from 'moment-timezone';
import {WEEKDAY_NAMES} from './openingHours';
import {addDays, getWeekdayIndex} from './time';

/** Gives "Fri, Jan 16". */
export const SHORT_DATE_FORMAT = 'ddd, MMM D';

export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map(name => name.slice(0, 3));

export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)];
}

/** Formats a date as "Fri, Jan 16". */
export function formatShortDate(date: string): string {
  return moment.utc(date).format(SHORT_DATE_FORMAT);
}

/** Returns "Today", "Tomorrow", or else `date` in `format`. */
export function formatRelativeDate(
  date: string,
  today: string,
  format = SHORT_DATE_FORMAT,
): string {
  return moment.utc(date).calendar(moment.utc(today), {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: format,
    nextWeek: format,
    lastWeek: format,
    sameElse: format,
  });
}

/** Formats a business date as "Today", "Tomorrow", "Yesterday" or "Fri, Jan 16, 2026". */
export function formatDayHeading(date: string, today: string): string {
  return date === addDays(today, -1)
    ? 'Yesterday'
    : formatRelativeDate(date, today, `${SHORT_DATE_FORMAT}, YYYY`);
}
