import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Divider, Row} from '../../../components/layout';
import {OrderLineRow} from '../../../components/orders/OrderLineRow';
import {TotalsSummary} from '../../../components/orders/TotalsSummary';
import {SectionLabel} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import {calculateDueCents} from '../../../domain/orders/balances';
import {getRefundableQty} from '../../../domain/orders/refundAmounts';
import type {Order} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {EditOrderButton} from './EditOrderButton';

export function OrderItems({order}: {order: Order}) {
  const currency = useCurrency();
  const dueCents = calculateDueCents(order);
  return (
    <Column gap="sm">
      <SectionLabel>Items</SectionLabel>
      <Card gap="lg">
        {order.lines.map(line => {
          const refundedQty = line.qty - getRefundableQty(order, line);
          return (
            <Column key={line.id}>
              <OrderLineRow line={line} />
              {refundedQty > 0 && (
                <Row justify="flex-end">
                  <Badge tone="danger" label={`${refundedQty} refunded`} />
                </Row>
              )}
            </Column>
          );
        })}
        <Divider />
        <TotalsSummary totals={order} />
        {dueCents > 0 && (
          <ValueRow
            label="Still to pay"
            value={formatMoney(dueCents, currency)}
          />
        )}
        <EditOrderButton order={order} />
      </Card>
    </Column>
  );
}
