/** A period's baseline is the period before it; for a day, the same weekday a week earlier. */
import moment from 'moment-timezone';
import {SHORT_DATE_FORMAT} from '../dateLabels';
import {
  addDays,
  convertToLocalTime,
  getBusinessDate,
  type StoreCalendar,
} from '../time';
import {countDaysBetween, getPeriod, type Period} from './periods';
import type {DateRange} from './types';

export interface PeriodNames {
  /** For a legend: "This Friday". */
  current: string;
  /** For a legend: "Last Friday". */
  baseline: string;
  /** For the end of a sentence: "last Friday by now". */
  baselinePhrase: string;
}

function getBaseline({kind, startDate}: Period): Period {
  return getPeriod(kind, addDays(startDate, kind === 'day' ? -7 : -1));
}

/** While `period` is unfinished, `until` is the same day and clock time within the baseline. */
export function buildBaselineQuery(
  period: Period,
  now: string,
  calendar: StoreCalendar,
): DateRange & {until?: string} {
  const {startDate, endDate} = getBaseline(period);
  if (period.endDate < getBusinessDate(now, calendar)) {
    return {startDate, endDate};
  }
  const until = convertToLocalTime(now, calendar.timeZone)
    .subtract(countDaysBetween(startDate, period.startDate), 'days')
    .toISOString();
  return {startDate, endDate, until};
}

export function getPeriodNames(period: Period, today: string): PeriodNames {
  const start = moment.utc(period.startDate);
  if (period.endDate >= today) {
    const noun = period.kind === 'day' ? start.format('dddd') : period.kind;
    return {
      current: `This ${noun}`,
      baseline: `Last ${noun}`,
      baselinePhrase: `last ${noun} by now`,
    };
  }
  const format = {
    day: SHORT_DATE_FORMAT,
    week: '[Week of] MMM D',
    month: 'MMMM',
  }[period.kind];
  const baseline = moment.utc(getBaseline(period).startDate).format(format);
  return {
    current: start.format(format),
    baseline,
    baselinePhrase: period.kind === 'week' ? 'the week before' : baseline,
  };
}

/** Returns the change in whole percent, or null if `baselineValue` is not positive. */
export function calculateChangePct(
  value: number,
  baselineValue: number,
): number | null {
  return baselineValue > 0
    ? Math.round((100 * (value - baselineValue)) / baselineValue)
    : null;
}

/** Returns "8% above last Friday by now", or null if there is nothing to compare with. */
export function describeChange(
  value: number,
  baselineValue: number,
  baselinePhrase: string,
): string | null {
  const changePct = calculateChangePct(value, baselineValue);
  if (changePct === null) {
    return null;
  }
  return changePct === 0
    ? `Level with ${baselinePhrase}`
    : `${Math.abs(changePct)}% ${changePct > 0 ? 'above' : 'below'} ${baselinePhrase}`;
}
