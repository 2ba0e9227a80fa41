import moment from 'moment-timezone';
import {formatShortDate} from '../dateLabels';
import {listDates, type Period} from './periods';
import type {SalesTrend} from './types';

const HOURS_PER_DAY = 24;
const MIN_HOUR_COUNT = 6;
const MAX_TICK_INTERVAL_COUNT = 5;
const MIN_TICK_STEP_CENTS = 100;

/** Gross sales in one hour or on one day. */
export interface ChartPoint {
  name: string;
  axisLabel: string;
  cents: number;
  baselineCents: number;
}

/** Returns the hours from the first sale to the last, in the order of the business day. */
export function listHourPoints(
  trend: SalesTrend,
  baseline: SalesTrend | undefined,
  dayStartHour: number,
): ChartPoint[] {
  const offsets = [...trend.hours, ...(baseline?.hours ?? [])].map(
    ({hour}) => (hour - dayStartHour + HOURS_PER_DAY) % HOURS_PER_DAY,
  );
  if (offsets.length === 0) {
    return [];
  }
  const firstOffset = Math.min(...offsets, HOURS_PER_DAY - MIN_HOUR_COUNT);
  const hourCount = Math.max(
    MIN_HOUR_COUNT,
    Math.max(...offsets) - firstOffset + 1,
  );
  return Array.from({length: hourCount}, (_, index) => {
    const hour = (dayStartHour + firstOffset + index) % HOURS_PER_DAY;
    const getCents = (source?: SalesTrend) =>
      source?.hours.find(row => row.hour === hour)?.grossCents ?? 0;
    const name = moment.utc({hour}).format('h A');
    return {
      name,
      axisLabel: name,
      cents: getCents(trend),
      baselineCents: getCents(baseline),
    };
  });
}

/** Pairs each day of `period` with the same weekday or day of the month in `baseline`. */
export function listDayPoints(
  trend: SalesTrend,
  baseline: SalesTrend | undefined,
  period: Period,
): ChartPoint[] {
  const formatAxisLabel = (date: string) =>
    moment.utc(date).format(period.kind === 'month' ? 'D' : 'ddd');
  const [centsByLabel, baselineCentsByLabel] = [trend, baseline].map(
    source =>
      new Map(
        source?.days.map(day => [
          formatAxisLabel(day.date),
          day.totals.grossCents,
        ]),
      ),
  );
  return listDates(period).map(date => {
    const axisLabel = formatAxisLabel(date);
    return {
      name: formatShortDate(date),
      axisLabel,
      cents: centsByLabel.get(axisLabel) ?? 0,
      baselineCents: baselineCentsByLabel.get(axisLabel) ?? 0,
    };
  });
}

/** Returns evenly spaced round amounts from 0 to at least `maxCents`. */
export function listAxisTicks(maxCents: number): number[] {
  const minStep = Math.max(
    MIN_TICK_STEP_CENTS,
    maxCents / MAX_TICK_INTERVAL_COUNT,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxCents / step));
  return Array.from({length: intervalCount + 1}, (_, index) => index * step);
}
