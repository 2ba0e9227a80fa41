import {sumBy} from '../collections';
import {
  calculatePercentageCents,
  calculateTaxCents,
  convertToMilliPct,
} from '../tax';
import type {Discount, Order, OrderLine, OrderType} from '../types';
import {allocateCents} from './allocation';

export type OrderTotals = Pick<
  Order,
  | 'taxRatePct'
  | 'subtotalCents'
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
  discount: Discount | null,
  cents: number,
): number {
  if (discount === null) {
    return 0;
  }
  return discount.kind === 'percent'
    ? calculatePercentageCents(cents, discount.value)
    : Math.min(cents, discount.value);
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

function sumCents(amounts: number[]): number {
  return sumBy(amounts, cents => cents);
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
  const discountedAmounts = grossAmounts.map(
    (cents, index) =>
      cents - calculateDiscountCents(lines[index].discount, cents),
  );
  const discountShares = allocateCents(
    calculateDiscountCents(discount, sumCents(discountedAmounts)),
    discountedAmounts,
  );
  const netAmounts = discountedAmounts.map(
    (cents, index) => cents - discountShares[index],
  );

  const taxableAmounts = netAmounts.map((cents, index) =>
    isLineTaxable(lines[index], type) ? cents : 0,
  );
  const taxCents = calculateTaxCents({
    taxableCents: sumCents(taxableAmounts),
    taxRateMilliPct: convertToMilliPct(taxRatePct),
  });
  const taxShares = allocateCents(taxCents, taxableAmounts);

  return {
    taxRatePct,
    subtotalCents: sumCents(grossAmounts),
    discountCents: sumCents(grossAmounts) - sumCents(netAmounts),
    taxCents,
    totalCents: sumCents(netAmounts) + taxCents,
    lines: lines.map((line, index) => ({
      ...line,
      discountCents: grossAmounts[index] - netAmounts[index],
      taxCents: taxShares[index],
    })),
  };
}

export function countUnits(lines: OrderLine[]): number {
  return sumBy(lines, line => line.qty);
}
