import {
  type BoardColumns,
  isLate,
  listOpenOrders,
} from '../domain/orders/board';
import type {Order} from '../domain/types';
import {selectBoardColumns} from '../features/orders/selectors';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';
import {useBusinessDate} from './useBusinessDate';
import {useClockValue} from './useClockValue';

export function useBoardColumns(): BoardColumns {
  const businessDate = useBusinessDate();
  return useAppSelector(state => selectBoardColumns(state, businessDate));
}

/** Returns the late orders, oldest first. */
export function useLateOrders(): Order[] {
  const {lateThresholdMin} = useAppSelector(selectStore);
  const openOrders = listOpenOrders(useBoardColumns());
  const lateCount = useClockValue(
    now =>
      openOrders.filter(order => isLate(order, lateThresholdMin, now)).length,
  );
  return openOrders.slice(0, lateCount);
}
