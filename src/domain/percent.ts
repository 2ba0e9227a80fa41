/** Percentages are calculated as integers, in thousandths of a percent. */
import {divideRoundingHalfUp, parseDecimal, scaleDecimal} from './decimal';

export const PERCENT_FRACTION_DIGITS = 3;
export const MILLI_PCT_PER_PERCENT = 10 ** PERCENT_FRACTION_DIGITS;
export const HUNDRED_PERCENT_MILLI_PCT = 100 * MILLI_PCT_PER_PERCENT;

/** Parses a typed percentage such as "8,25" or "8.25%". Returns null if `text` is malformed. */
export function parseMilliPct(text: string): number | null {
  return parseDecimal(text.replace('%', ''), PERCENT_FRACTION_DIGITS);
}

/** Converts a decimal percentage from the API. */
export function convertToMilliPct(percentage: string): number {
  return scaleDecimal(percentage, PERCENT_FRACTION_DIGITS);
}

/** Formats 1800 as "1.8". */
export function formatMilliPct(milliPct: number): string {
  return String(milliPct / MILLI_PCT_PER_PERCENT);
}

/** Rounds half up. */
export function calculatePercentageCents(
  cents: number,
  milliPct: number,
): number {
  return divideRoundingHalfUp(cents * milliPct, HUNDRED_PERCENT_MILLI_PCT);
}
