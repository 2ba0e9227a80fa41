import {getWaitStart} from '../../domain/orders/board';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {canOpenSection} from '../../domain/permissions';
import {formatTime} from '../../domain/time';
import {selectStore} from '../../features/session/selectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useLateOrders} from '../../hooks/useBoard';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

const MAX_LATE_ORDER_ITEMS = 3;

export function useOrderAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const {timeZone} = useAppSelector(selectStore);
  const {role} = useAppSelector(selectCurrentStaff);
  const lateOrders = useLateOrders();
  if (!canOpenSection(role, 'Orders')) {
    return [];
  }
  return lateOrders.slice(0, MAX_LATE_ORDER_ITEMS).map(order => ({
    key: order.id,
    icon: 'alarm-outline',
    tone: 'warning',
    title: `Order ${formatOrderNumber(order)} is late`,
    detail: `Waiting since ${formatTime(getWaitStart(order), timeZone)}`,
    onPress: () => navigation.navigate('OrderDetail', {orderId: order.id}),
  }));
}
