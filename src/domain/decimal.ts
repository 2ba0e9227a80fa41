/** Fixed-point arithmetic. A value is an integer scaled by 10 ** fractionDigits. */

/**
 * Parses a non-negative number written with a decimal point or comma. Returns
 * null if `text` is malformed or has more than `fractionDigits` decimals.
 */
export function parseDecimal(
  text: string,
  fractionDigits: number,
): number | null {
  const match = /^(\d{0,9})(?:[.,](\d*))?$/.exec(text.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '' || fraction.length > fractionDigits) {
    return null;
  }
  return Number(whole + fraction.padEnd(fractionDigits, '0'));
}

/** Formats a non-negative value with all of its decimals: (8250, 3) is "8.250". */
export function formatDecimal(value: number, fractionDigits: number): string {
  return (value / 10 ** fractionDigits).toFixed(fractionDigits);
}

/** Converts a decimal string from the API, which is always well formed. */
export function scaleDecimal(text: string, fractionDigits: number): number {
  return Math.round(Number(text) * 10 ** fractionDigits);
}

/** Divides two non-negative integers and rounds half up. */
export function divideRoundingHalfUp(
  dividend: number,
  divisor: number,
): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Formats "6868.50" as "6,868.50". `decimalText` has at most three fraction digits. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}
