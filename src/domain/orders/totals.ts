import {sumBy} from '../collections';
import {calculateTaxCents, convertToMilliPct} from '../tax';
import type {Order, OrderLine} from '../types';

export type OrderTotals = Pick<
  Order,
  'taxRatePct' | 'subtotalCents' | 'taxCents' | 'totalCents'
>;

/** Returns the line's price with its modifiers, before tax. */
export function calculateLineTotalCents(line: OrderLine): number {
  const modifierCents = sumBy(
    line.modifiers,
    modifier => modifier.priceDeltaCents,
  );
  return (line.unitPriceCents + modifierCents) * line.qty;
}

export function calculateTotals(
  lines: OrderLine[],
  taxRatePct: string,
): OrderTotals {
  const subtotalCents = sumBy(lines, calculateLineTotalCents);
  const taxCents = calculateTaxCents({
    taxableCents: subtotalCents,
    taxRateMilliPct: convertToMilliPct(taxRatePct),
  });
  return {
    taxRatePct,
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

export function countUnits(lines: OrderLine[]): number {
  return sumBy(lines, line => line.qty);
}
