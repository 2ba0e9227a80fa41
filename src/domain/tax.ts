import {
  divideRoundingHalfUp,
  formatDecimal,
  parseDecimal,
  scaleDecimal,
} from './decimal';

const RATE_FRACTION_DIGITS = 3;
export const HUNDRED_PERCENT_MILLI_PCT = 100_000;

/** Parses a typed rate such as "8,25" or "8.25%" into the API's "8.250". */
export function parseTaxRate(text: string): string | null {
  const milliPct = parseDecimal(text.replace('%', ''), RATE_FRACTION_DIGITS);
  return milliPct === null || milliPct >= HUNDRED_PERCENT_MILLI_PCT
    ? null
    : formatDecimal(milliPct, RATE_FRACTION_DIGITS);
}

export function formatTaxRate(taxRatePct: string): string {
  return `${Number(taxRatePct)}%`;
}

/** Converts a decimal percentage from the API to thousandths of a percent. */
export function convertToMilliPct(percentage: string): number {
  return scaleDecimal(percentage, RATE_FRACTION_DIGITS);
}

/** Rounds half up. */
export function calculatePercentageCents(
  cents: number,
  milliPct: number,
): number {
  return divideRoundingHalfUp(cents * milliPct, HUNDRED_PERCENT_MILLI_PCT);
}

export function calculateTaxCents({
  taxableCents,
  taxRateMilliPct,
}: {
  taxableCents: number;
  taxRateMilliPct: number;
}): number {
  return calculatePercentageCents(taxableCents, taxRateMilliPct);
}
