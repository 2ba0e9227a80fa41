import {groupBy, sumBy} from '../collections';
import {addDays} from '../time';
import type {Schemas} from '../types';

export type DailyResult = Schemas['DailyResult'];

export interface ResultSummary {
  soldQty: number;
  /** Null unless every result had a forecast, so that it compares with `soldQty`. */
  expectedQty: number | null;
  /** Each day's absolute error, over the sales of the days that had a forecast. */
  errorPct: number | null;
  wastedQty: number;
  /** Of what was baked. */
  wastePct: number | null;
  soldOutCount: number;
}

function calculatePct(part: number, total: number): number | null {
  return total === 0 ? null : Math.round((100 * part) / total);
}

export function summarizeResults(results: DailyResult[]): ResultSummary {
  const forecastResults = results.flatMap(({expectedQty, soldQty}) =>
    expectedQty === null ? [] : {expectedQty, soldQty},
  );
  const wastedQty = sumBy(results, result => result.wastedQty);
  return {
    soldQty: sumBy(results, result => result.soldQty),
    expectedQty:
      results.length === 0 || forecastResults.length < results.length
        ? null
        : sumBy(forecastResults, result => result.expectedQty),
    errorPct: calculatePct(
      sumBy(forecastResults, ({expectedQty, soldQty}) =>
        Math.abs(expectedQty - soldQty),
      ),
      sumBy(forecastResults, result => result.soldQty),
    ),
    wastedQty,
    wastePct: calculatePct(
      wastedQty,
      sumBy(results, result => result.bakedQty),
    ),
    soldOutCount: results.filter(result => result.isSoldOut).length,
  };
}

export interface DaySummary extends ResultSummary {
  date: string;
}

/** Returns one summary for each of the `dayCount` days before `today`, oldest first. */
export function summarizeDays(
  results: DailyResult[],
  today: string,
  dayCount: number,
): DaySummary[] {
  const resultsByDate = groupBy(results, result => result.date);
  return Array.from({length: dayCount}, (_, index) => {
    const date = addDays(today, index - dayCount);
    return {date, ...summarizeResults(resultsByDate.get(date) ?? [])};
  });
}
