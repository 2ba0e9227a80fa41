import moment from 'moment-timezone';
import type {DateRange} from '../../../domain/reports/types';
import {addDays} from '../../../domain/time';

const MAX_DAY_COUNT = 366;

/** Returns the last whole calendar month, quarter or year before `today`. */
export function getPreviousRange(
  today: string,
  unit: 'month' | 'quarter' | 'year',
): DateRange {
  const date = moment.utc(today).subtract(1, unit);
  return {
    startDate: date.startOf(unit).format(moment.HTML5_FMT.DATE),
    endDate: date.endOf(unit).format(moment.HTML5_FMT.DATE),
  };
}

/** Sets one bound, and moves the other to it if they would be out of order. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: string,
): DateRange {
  const nextRange = {...range, [bound]: date};
  return nextRange.startDate <= nextRange.endDate
    ? nextRange
    : {startDate: date, endDate: date};
}

export function isRangeTooLong({startDate, endDate}: DateRange): boolean {
  return endDate >= addDays(startDate, MAX_DAY_COUNT);
}
