import type {Order} from '../../domain/types';
import {Column, Divider} from '../layout';
import {OrderLineRow} from './OrderLineRow';
import {PaymentRows} from './PaymentRows';
import {TotalsSummary} from './TotalsSummary';

/** An order's lines, totals and payments. */
export function OrderBreakdown({order}: {order: Order}) {
  return (
    <Column gap="lg">
      {order.lines.map(line => (
        <OrderLineRow key={line.id} line={line} />
      ))}
      <Divider />
      <TotalsSummary totals={order} />
      <Divider />
      <PaymentRows order={order} />
    </Column>
  );
}
