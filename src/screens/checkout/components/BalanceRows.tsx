import {Column} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import type {Bill} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';

/** The progress of a partly paid bill. */
export function BalanceRows({bill}: {bill: Bill}) {
  const currency = useCurrency();
  return (
    <Column gap="sm">
      <ProgressBar
        label="Share paid"
        fraction={bill.paidCents / bill.content.totalCents}
      />
      <ValueRow
        label="Paid so far"
        value={formatMoney(bill.paidCents, currency)}
      />
      <ValueRow
        emphasis="total"
        label="Remaining"
        value={formatMoney(bill.dueCents, currency)}
      />
    </Column>
  );
}
