import {sumBy} from '../../domain/collections';
import {formatMoney} from '../../domain/money';
import {PAYMENT_METHOD_LABELS} from '../../domain/orders/labels';
import {calculateChangeCents} from '../../domain/orders/payments';
import type {Order} from '../../domain/types';
import {useCurrency} from '../../hooks/useCurrency';
import {Column} from '../layout';
import {ValueRow} from '../ValueRow';

export function PaymentRows({order}: {order: Order}) {
  const currency = useCurrency();
  const changeCents = sumBy(order.payments, calculateChangeCents);
  return (
    <Column gap="sm">
      {order.payments.map(payment => (
        <ValueRow
          key={payment.id}
          label={PAYMENT_METHOD_LABELS[payment.method]}
          value={formatMoney(
            payment.tenderedCents ?? payment.amountCents,
            currency,
          )}
        />
      ))}
      {changeCents > 0 && (
        <ValueRow label="Change" value={formatMoney(changeCents, currency)} />
      )}
    </Column>
  );
}
