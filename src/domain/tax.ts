import {formatDecimal} from './decimal';
import {
  calculatePercentageCents,
  HUNDRED_PERCENT_MILLI_PCT,
  parseMilliPct,
  PERCENT_FRACTION_DIGITS,
} from './percent';

/** Parses a typed rate such as "8,25" or "8.25%" into the API's "8.250". */
export function parseTaxRate(text: string): string | null {
  const milliPct = parseMilliPct(text);
  return milliPct === null || milliPct >= HUNDRED_PERCENT_MILLI_PCT
    ? null
    : formatDecimal(milliPct, PERCENT_FRACTION_DIGITS);
}

export function formatTaxRate(taxRatePct: string): string {
  return `${Number(taxRatePct)}%`;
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
