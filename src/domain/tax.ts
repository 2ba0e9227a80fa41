import {
  divideRoundingHalfUp,
  formatDecimal,
  parseDecimal,
  scaleDecimal,
} from './decimal';

const RATE_FRACTION_DIGITS = 3;
const HUNDRED_PERCENT_MILLI_PCT = 100_000;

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

export function convertToMilliPct(taxRatePct: string): number {
  return scaleDecimal(taxRatePct, RATE_FRACTION_DIGITS);
}

export function calculateTaxCents({
  taxableCents,
  taxRateMilliPct,
}: {
  taxableCents: number;
  taxRateMilliPct: number;
}): number {
  return divideRoundingHalfUp(
    taxableCents * taxRateMilliPct,
    HUNDRED_PERCENT_MILLI_PCT,
  );
}
