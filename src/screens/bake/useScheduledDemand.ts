import {countScheduledDemand} from '../../domain/production/scheduledDemand';
import {joinDetails} from '../../domain/text';
import {addDays} from '../../domain/time';
import {selectOrders} from '../../features/orders/selectors';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useStockTime} from '../../hooks/useBakePlan';
import {useBusinessDate} from '../../hooks/useBusinessDate';

/** Returns a function that describes an item's scheduled demand: "24 today · 12 tomorrow", or ''. */
export function useScheduledDemand(): (itemId: string) => string {
  const orders = useAppSelector(selectOrders);
  const store = useAppSelector(selectStore);
  const businessDate = useBusinessDate();
  const stockTime = useStockTime();
  const days = ['today', 'tomorrow'].map((label, dayOffset) => ({
    label,
    qtyByItemId: countScheduledDemand(
      orders,
      addDays(businessDate, dayOffset),
      store,
      stockTime,
    ),
  }));
  return itemId =>
    joinDetails(
      ...days.map(
        ({label, qtyByItemId}) =>
          qtyByItemId.has(itemId) && `${qtyByItemId.get(itemId)} ${label}`,
      ),
    );
}
