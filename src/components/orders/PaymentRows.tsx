import {buildRefundRows, buildTenderRows} from '../../domain/orders/receipt';
import type {Order} from '../../domain/types';
import {useCurrency} from '../../hooks/useCurrency';
import {ReceiptRows} from './ReceiptView';

/** An order's tip, tenders, change and refunds. */
export function PaymentRows({order}: {order: Order}) {
  const currency = useCurrency();
  return (
    <ReceiptRows
      rows={[
        ...buildTenderRows(order, currency),
        ...buildRefundRows(order, currency),
      ]}
    />
  );
}
