import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, Grid} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {OrderBadges} from '../../../components/orders/OrderBadges';
import {OrderStateBadge} from '../../../components/orders/OrderStateBadge';
import {Screen} from '../../../components/Screen';
import {listReviewFlags} from '../../../domain/orders/corrections';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
} from '../../../domain/orders/numbers';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {selectRecord} from '../../../features/records/selectors';
import {selectStore} from '../../../features/session/selectors';
import {selectRecordSyncStatus} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {OrderActions} from './OrderActions';
import {OrderHistory} from './OrderHistory';
import {OrderItems} from './OrderItems';
import {OrderPayments} from './OrderPayments';
import {OrderReview} from './OrderReview';
import {UnfinishedRefund} from './UnfinishedRefund';

interface OrderDetailViewProps {
  orderId: string;
  columnCount: 1 | 2;
  onBack?(): void;
}

/** One order with its actions, as a screen or as the pane beside a list. */
export function OrderDetailView({
  orderId,
  columnCount,
  onBack,
}: OrderDetailViewProps) {
  const {timeZone} = useAppSelector(selectStore);
  const order = useAppSelector(state => selectRecord(state, 'order', orderId));
  const isRejected = useAppSelector(
    state => selectRecordSyncStatus(state, orderId) === 'rejected',
  );

  if (!order) {
    return (
      <Screen title="Order" onBack={onBack}>
        <EmptyState
          picture={<IconTile icon="receipt-outline" size={72} />}
          title="This order is no longer on this device"
          message="A device keeps today’s and yesterday’s orders."
        />
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      title={`Order ${formatOrderNumber(order)}`}
      subtitle={joinDetails(
        describeProvisionalNumber(order),
        ORDER_TYPE_LABELS[order.type],
        formatDateTime(order.createdAt, timeZone),
      )}
      onBack={onBack}
      actions={<OrderStateBadge state={order.state} />}
      footer={<OrderActions order={order} columnCount={columnCount} />}>
      {isRejected && (
        <Notice
          tone="danger"
          title="Not synced"
          message="This order is only on this device. A manager can send it again from Needs review."
        />
      )}
      <OrderBadges allergies={order.allergies} dueAt={order.dueAt} />
      <Grid columnCount={columnCount} gap="lg">
        <Column gap="lg">
          {listReviewFlags(order).length > 0 && (
            <Card>
              <OrderReview order={order} />
            </Card>
          )}
          <UnfinishedRefund order={order} />
          <OrderItems order={order} />
        </Column>
        <Column gap="lg">
          {(order.customerName ?? order.customerPhone) !== null && (
            <ListGroup title="Customer">
              <ListRow
                leading={<IconTile icon="person" size={40} />}
                title={order.customerName ?? 'No name'}
                detail={order.customerPhone ?? undefined}
              />
            </ListGroup>
          )}
          <OrderPayments order={order} />
          <OrderHistory order={order} />
        </Column>
      </Grid>
    </Screen>
  );
}
