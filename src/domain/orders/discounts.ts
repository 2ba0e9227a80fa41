import {formatMoney, MAX_PRICE_CENTS, parseMoney} from '../money';
import {
  formatMilliPct,
  HUNDRED_PERCENT_MILLI_PCT,
  parseMilliPct,
} from '../percent';
import type {Currency, Discount, DiscountPreset} from '../types';

export type DiscountValue = Pick<Discount, 'kind' | 'value'>;

export const DISCOUNT_KIND_LABELS: Record<Discount['kind'], string> = {
  percent: 'Percent',
  amount: 'Amount',
};

/**
 * Parses "12,5%" into thousandths of a percent, or "$2" into cents. Returns null if
 * `text` is malformed, not positive, or above 100% or the maximum price.
 */
export function parseDiscountValue(
  text: string,
  kind: Discount['kind'],
  currency: Currency,
): number | null {
  const isPercent = kind === 'percent';
  const value = isPercent ? parseMilliPct(text) : parseMoney(text, currency);
  const maxValue = isPercent ? HUNDRED_PERCENT_MILLI_PCT : MAX_PRICE_CENTS;
  return value !== null && value > 0 && value <= maxValue ? value : null;
}

/** Returns "12.5%" or "$2.00". */
export function formatDiscountValue(
  {kind, value}: DiscountValue,
  currency: Currency,
): string {
  return kind === 'percent'
    ? `${formatMilliPct(value)}%`
    : formatMoney(value, currency);
}

/** Returns "Senior · 10% off". */
export function describeDiscount(
  discount: Discount,
  currency: Currency,
): string {
  return `${discount.name} · ${formatDiscountValue(discount, currency)} off`;
}

export function createPresetDiscount({
  id,
  name,
  kind,
  value,
}: DiscountPreset): Discount {
  return {name, kind, value, presetId: id, approvedById: null};
}

export function createCustomDiscount(
  {kind, value}: DiscountValue,
  approvedById: string,
): Discount {
  return {name: 'Discount', kind, value, presetId: null, approvedById};
}
