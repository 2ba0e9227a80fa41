import {sumBy, sumNumbers} from '../collections';
import {calculatePercentageCents, convertToMilliPct} from '../percent';
import {calculateTaxCents} from '../tax';
import type {Order, OrderLine, OrderType} from '../types';
import {allocateCents} from './allocation';
import type {DiscountValue} from './discounts';

export type OrderTotals = Pick<
  Order,
  | 'type'
  | 'taxRatePct'
  | 'subtotalCents'
  | 'discount'
  | 'discountCents'
  | 'taxCents'
  | 'totalCents'
  | 'lines'
>;

/** Returns the line's price with its modifiers, before discounts and tax. */
export function calculateLineTotalCents(line: OrderLine): number {
  const modifierCents = sumBy(
    line.modifiers,
    modifier => modifier.priceDeltaCents,
  );
  return (line.unitPriceCents + modifierCents) * line.qty;
}

export function calculateDiscountCents(
  discount: DiscountValue | null,
  cents: number,
): number {
  if (discount === null) {
    return 0;
  }
  return discount.kind === 'percent'
    ? calculatePercentageCents(cents, discount.value)
    : Math.min(cents, discount.value);
}

/** Returns the line's own discount, without its share of the order's. */
export function calculateLineDiscountCents(line: OrderLine): number {
  return calculateDiscountCents(line.discount, calculateLineTotalCents(line));
}

/** Returns the line's total after its own discount, before the order's discount and tax. */
export function calculateDiscountedLineCents(line: OrderLine): number {
  return calculateLineTotalCents(line) - calculateLineDiscountCents(line);
}

/** Returns the total of a line from `calculateTotals` after all discounts, before tax. */
export function calculateNetLineCents(line: OrderLine): number {
  return calculateLineTotalCents(line) - line.discountCents;
}

export function isLineTaxable(line: OrderLine, orderType: OrderType): boolean {
  if (line.taxClass === 'taxable_if_prepared') {
    return (
      orderType === 'dine_in' ||
      line.modifiers.some(modifier => modifier.isPreparation)
    );
  }
  return line.taxClass === 'taxable';
}

/**
 * Takes discounts off before tax, and rounds tax once. The returned `lines` carry
 * their shares of both, which add up to the order's.
 */
export function calculateTotals(
  {lines, discount, type}: Pick<Order, 'lines' | 'discount' | 'type'>,
  taxRatePct: string,
): OrderTotals {
  const grossAmounts = lines.map(calculateLineTotalCents);
  const discountedAmounts = lines.map(calculateDiscountedLineCents);
  const discountShares = allocateCents(
    calculateDiscountCents(discount, sumNumbers(discountedAmounts)),
    discountedAmounts,
  );
  const netAmounts = discountedAmounts.map(
    (cents, index) => cents - discountShares[index],
  );

  const taxableAmounts = netAmounts.map((cents, index) =>
    isLineTaxable(lines[index], type) ? cents : 0,
  );
  const taxCents = calculateTaxCents({
    taxableCents: sumNumbers(taxableAmounts),
    taxRateMilliPct: convertToMilliPct(taxRatePct),
  });
  const taxShares = allocateCents(taxCents, taxableAmounts);

  return {
    type,
    discount,
    taxRatePct,
    subtotalCents: sumNumbers(grossAmounts),
    discountCents: sumNumbers(grossAmounts) - sumNumbers(netAmounts),
    taxCents,
    totalCents: sumNumbers(netAmounts) + taxCents,
    lines: lines.map((line, index) => ({
      ...line,
      discountCents: grossAmounts[index] - netAmounts[index],
      taxCents: taxShares[index],
    })),
  };
}

/** Returns the amount that the order's tax was calculated on, after all discounts. */
export function calculateTaxableCents({lines, type}: OrderTotals): number {
  return sumBy(
    lines.filter(line => isLineTaxable(line, type)),
    calculateNetLineCents,
  );
}

export function countUnits(lines: OrderLine[]): number {
  return sumBy(lines, line => line.qty);
}
