import {ALLERGEN_LABELS} from '../menu/allergens';
import {formatMoney} from '../money';
import {formatTaxRate} from '../tax';
import type {
  Allergen,
  Currency,
  OrderLine,
  OrderState,
  OrderType,
  Payment,
} from '../types';
import {calculateTaxableCents, type OrderTotals} from './totals';

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  dine_in: 'Dine-in',
  takeout: 'Takeout',
  phone_pickup: 'Phone pickup',
};

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  open: 'Unpaid',
  voided: 'Voided',
  paid: 'Paid',
  in_progress: 'In progress',
  ready: 'Ready',
  completed: 'Completed',
  refunded: 'Refunded',
};

export const PAYMENT_METHOD_LABELS: Record<Payment['method'], string> = {
  cash: 'Cash',
  card: 'Card',
  online: 'Online / QR',
};

/** Returns "2 × Plain". */
export function formatLineName({
  qty,
  nameSnapshot,
}: Pick<OrderLine, 'qty' | 'nameSnapshot'>): string {
  return `${qty} × ${nameSnapshot}`;
}

export function formatAllergy(allergen: Allergen): string {
  return `${ALLERGEN_LABELS[allergen]} allergy`;
}

/** Names the taxed amount whenever the rate does not apply to the whole order. */
export function formatTaxLabel(
  totals: OrderTotals,
  currency: Currency,
): string {
  const rateLabel = `Tax ${formatTaxRate(totals.taxRatePct)}`;
  const taxableCents = calculateTaxableCents(totals);
  if (taxableCents === totals.subtotalCents - totals.discountCents) {
    return rateLabel;
  }
  return taxableCents === 0
    ? 'Tax (nothing taxable)'
    : `${rateLabel} on ${formatMoney(taxableCents, currency)}`;
}
