import moment from 'moment-timezone';
import {SHORT_DATE_FORMAT} from '../dateLabels';
import {addDays} from '../time';
import type {DateRange} from './types';

const DATE_FORMAT = moment.HTML5_FMT.DATE;
const CALENDAR_UNITS = {day: 'day', week: 'isoWeek', month: 'month'} as const;

export type PeriodKind = keyof typeof CALENDAR_UNITS;

export interface Period extends DateRange {
  kind: PeriodKind;
}

/** Returns the period that contains `date`. Weeks start on Monday. */
export function getPeriod(kind: PeriodKind, date: string): Period {
  const unit = CALENDAR_UNITS[kind];
  return {
    kind,
    startDate: moment.utc(date).startOf(unit).format(DATE_FORMAT),
    endDate: moment.utc(date).endOf(unit).format(DATE_FORMAT),
  };
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function listDates({startDate, endDate}: DateRange): string[] {
  return Array.from(
    {length: countDaysBetween(startDate, endDate) + 1},
    (_, index) => addDays(startDate, index),
  );
}

/** Whether the device keeps all of the period's records, as it does for today and yesterday. */
export function isPeriodOnDevice(period: Period, today: string): boolean {
  return period.kind === 'day' && period.startDate >= addDays(today, -1);
}

/** Returns "Fri, Jan 16", "Jan 12 – 18" or "January 2026". Another year than today's is named. */
export function formatPeriod(
  {kind, startDate, endDate}: Period,
  today: string,
): string {
  const start = moment.utc(startDate);
  const end = moment.utc(endDate);
  const yearSuffix = end.isSame(moment.utc(today), 'year')
    ? ''
    : `, ${end.year()}`;
  switch (kind) {
    case 'day':
      return start.format(SHORT_DATE_FORMAT) + yearSuffix;
    case 'week':
      return `${start.format('MMM D')} – ${end.format(end.isSame(start, 'month') ? 'D' : 'MMM D')}${yearSuffix}`;
    case 'month':
      return start.format('MMMM YYYY');
  }
}
