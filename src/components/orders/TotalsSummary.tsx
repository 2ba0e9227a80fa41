import {sumBy} from '../../domain/collections';
import {formatMoney} from '../../domain/money';
import {describeDiscount} from '../../domain/orders/discounts';
import {
  calculateDiscountedLineCents,
  calculateTaxableCents,
  type OrderTotals,
} from '../../domain/orders/totals';
import {formatTaxRate} from '../../domain/tax';
import type {Currency} from '../../domain/types';
import {useCurrency} from '../../hooks/useCurrency';
import {Column} from '../layout';
import {ValueRow} from '../ValueRow';

/** Names the taxed amount whenever the rate does not apply to the whole order. */
function getTaxLabel(totals: OrderTotals, currency: Currency): string {
  const rateLabel = `Tax ${formatTaxRate(totals.taxRatePct)}`;
  const taxableCents = calculateTaxableCents(totals);
  if (taxableCents === totals.subtotalCents - totals.discountCents) {
    return rateLabel;
  }
  return taxableCents === 0
    ? 'Tax (nothing taxable)'
    : `${rateLabel} on ${formatMoney(taxableCents, currency)}`;
}

export function TotalsSummary({totals}: {totals: OrderTotals}) {
  const currency = useCurrency();
  const lineDiscountCents =
    totals.subtotalCents - sumBy(totals.lines, calculateDiscountedLineCents);
  const orderDiscountCents = totals.discountCents - lineDiscountCents;
  return (
    <Column gap="sm">
      <ValueRow
        emphasis="muted"
        label="Subtotal"
        value={formatMoney(totals.subtotalCents, currency)}
      />
      {lineDiscountCents > 0 && (
        <ValueRow
          emphasis="muted"
          label="Item discounts"
          value={formatMoney(-lineDiscountCents, currency)}
        />
      )}
      {totals.discount && (
        <ValueRow
          emphasis="muted"
          label={describeDiscount(totals.discount, currency)}
          value={formatMoney(-orderDiscountCents, currency)}
        />
      )}
      <ValueRow
        emphasis="muted"
        label={getTaxLabel(totals, currency)}
        value={formatMoney(totals.taxCents, currency)}
      />
      <ValueRow
        emphasis="total"
        label="Total"
        value={formatMoney(totals.totalCents, currency)}
      />
    </Column>
  );
}
