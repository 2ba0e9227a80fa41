import {formatMoney} from '../../domain/money';
import type {OrderTotals} from '../../domain/orders/totals';
import {formatTaxRate} from '../../domain/tax';
import {useCurrency} from '../../hooks/useCurrency';
import {Column} from '../layout';
import {ValueRow} from '../ValueRow';

export function TotalsSummary({totals}: {totals: OrderTotals}) {
  const currency = useCurrency();
  return (
    <Column gap="sm">
      <ValueRow
        emphasis="muted"
        label="Subtotal"
        value={formatMoney(totals.subtotalCents, currency)}
      />
      <ValueRow
        emphasis="muted"
        label={`Tax ${formatTaxRate(totals.taxRatePct)}`}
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
