import moment from 'moment-timezone';

/** Gives "Fri, Jan 16". */
export const SHORT_DATE_FORMAT = 'ddd, MMM D';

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
