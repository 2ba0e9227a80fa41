import {sumBy} from '../../domain/collections';
import {formatMoney} from '../../domain/money';
import {describeDiscount} from '../../domain/orders/discounts';
import {formatTaxLabel} from '../../domain/orders/labels';
import {
  calculateLineDiscountCents,
  type OrderTotals,
} from '../../domain/orders/totals';
import {useCurrency} from '../../hooks/useCurrency';
import {Column} from '../layout';
import {ValueRow} from '../ValueRow';

export function TotalsSummary({totals}: {totals: OrderTotals}) {
  const currency = useCurrency();
  const lineDiscountCents = sumBy(totals.lines, calculateLineDiscountCents);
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
        label={formatTaxLabel(totals, currency)}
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
