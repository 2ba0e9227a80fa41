import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListRow';
import {OrderRow} from '../../../components/orders/OrderRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {groupBy, sortBy} from '../../../domain/collections';
import {formatDayHeading} from '../../../domain/dateLabels';
import {formatMinutes, formatTime, getBusinessDate} from '../../../domain/time';
import type {Order} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useScheduledOrders} from '../../../hooks/useBoard';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useAppNavigation} from '../../../navigation/routes';

function getDueTime(order: Order): string {
  return order.dueAt ?? order.createdAt;
}

export function ScheduledSheet({onClose}: {onClose(): void}) {
  const orders = useScheduledOrders();
  const navigation = useAppNavigation();
  const store = useAppSelector(selectStore);
  const today = useBusinessDate();
  const ordersByDate = groupBy(sortBy(orders, getDueTime), order =>
    getBusinessDate(getDueTime(order), store),
  );

  function openDetail(orderId: string): void {
    onClose();
    navigation.navigate('OrderDetail', {orderId});
  }

  return (
    <Sheet
      title="Scheduled"
      subtitle={`Each joins the board ${formatMinutes(store.scheduledLeadMin)} ahead`}
      onClose={onClose}>
      {[...ordersByDate].map(([date, ordersOfDate]) => (
        <ListGroup key={date} title={formatDayHeading(date, today)}>
          {ordersOfDate.map(order => (
            <OrderRow
              key={order.id}
              order={order}
              value={formatTime(getDueTime(order), store.timeZone)}
              onPress={() => openDetail(order.id)}
            />
          ))}
        </ListGroup>
      ))}
      {orders.length === 0 && (
        <EmptyState
          picture={<IconTile icon="calendar-outline" size={72} />}
          title="Nothing scheduled"
          message="Give an order a pickup time at the register, and it waits here."
        />
      )}
    </Sheet>
  );
}
