import {getWaitStart} from '../../domain/orders/board';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {canOpenSection} from '../../domain/permissions';
import {formatCount} from '../../domain/text';
import {formatTime} from '../../domain/time';
import {selectFlaggedOrders} from '../../features/orders/selectors';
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
  const flaggedCount = useAppSelector(selectFlaggedOrders).length;
  if (!canOpenSection(role, 'Orders')) {
    return [];
  }
  const reviewItem: AttentionItem = {
    key: 'flaggedOrders',
    icon: 'flag-outline',
    tone: 'danger',
    title: `${formatCount(flaggedCount, 'order needs', 'orders need')} review`,
    detail: 'Tap to settle',
    onPress: () => navigation.navigate('NeedsReview'),
  };
  const lateItems = lateOrders
    .slice(0, MAX_LATE_ORDER_ITEMS)
    .map((order): AttentionItem => ({
      key: order.id,
      icon: 'alarm-outline',
      tone: 'warning',
      title: `Order ${formatOrderNumber(order)} is late`,
      detail: `Waiting since ${formatTime(getWaitStart(order), timeZone)}`,
      onPress: () => navigation.navigate('OrderDetail', {orderId: order.id}),
    }));
  return role === 'manager' && flaggedCount > 0
    ? [reviewItem, ...lateItems]
    : lateItems;
}
