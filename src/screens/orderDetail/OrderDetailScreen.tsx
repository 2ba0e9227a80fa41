import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {Column, Grid} from '../../components/layout';
import {ListGroup, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {OrderBreakdown} from '../../components/orders/OrderBreakdown';
import {ORDER_STATE_TONES} from '../../components/orders/orderStateTones';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/Text';
import {getBoardMove} from '../../domain/orders/board';
import {
  ORDER_STATE_LABELS,
  ORDER_TYPE_LABELS,
} from '../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
} from '../../domain/orders/numbers';
import {joinDetails} from '../../domain/text';
import {formatDateTime} from '../../domain/time';
import {advanceOrder} from '../../features/orders/thunks';
import {selectRecord} from '../../features/records/selectors';
import {selectStore} from '../../features/session/selectors';
import {selectRecordSyncStatus} from '../../features/syncStatus/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {OrderHistory} from './components/OrderHistory';

export function OrderDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrderDetail'>) {
  const {orderId} = route.params;
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const {timeZone} = useAppSelector(selectStore);
  const order = useAppSelector(state => selectRecord(state, 'order', orderId));
  const isRejected = useAppSelector(
    state => selectRecordSyncStatus(state, orderId) === 'rejected',
  );
  const {runAction} = useAsyncAction('The order was not moved');

  if (!order) {
    return (
      <Screen title="Order" onBack={navigation.goBack}>
        <EmptyState
          picture={<IconTile icon="receipt-outline" size={72} />}
          title="This order is no longer on this device"
          message="A device keeps today’s and yesterday’s orders."
        />
      </Screen>
    );
  }

  const move = getBoardMove(order);
  return (
    <Screen
      scroll
      title={`Order ${formatOrderNumber(order)}`}
      subtitle={joinDetails(
        describeProvisionalNumber(order),
        ORDER_TYPE_LABELS[order.type],
        formatDateTime(order.createdAt, timeZone),
      )}
      onBack={navigation.goBack}
      actions={
        <Badge
          tone={ORDER_STATE_TONES[order.state]}
          label={ORDER_STATE_LABELS[order.state]}
        />
      }
      footer={
        move && (
          <Button
            size="large"
            label={move.label}
            onPress={() =>
              runAction(() => dispatch(advanceOrder(order.id, move.toState)))
            }
          />
        )
      }>
      {isRejected && (
        <Notice
          tone="danger"
          title="Not synced"
          message="This order is only on this device. A manager can send it again from Needs review."
        />
      )}
      <Grid columnCount={isWide ? 2 : 1} gap="lg">
        <Column gap="sm">
          <SectionLabel>Items and payment</SectionLabel>
          <Card>
            <OrderBreakdown order={order} />
          </Card>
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
          <OrderHistory order={order} />
        </Column>
      </Grid>
    </Screen>
  );
}
