import {useMemo} from 'react';
import {sortBy} from '../domain/collections';
import {
  type BoardColumns,
  getLateTime,
  isLate,
  isScheduled,
  listOpenOrders,
} from '../domain/orders/board';
import type {Order} from '../domain/types';
import {selectBoardColumns} from '../features/orders/selectors';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';
import {useBusinessDate} from './useBusinessDate';
import {useClockValue} from './useClockValue';

/** Splits off the scheduled orders, and re-renders when one reaches the kitchen. */
function useBoard(): {columns: BoardColumns; scheduledOrders: Order[]} {
  const businessDate = useBusinessDate();
  const columns = useAppSelector(state =>
    selectBoardColumns(state, businessDate),
  );
  const arrivedCount = useClockValue(
    now => columns.paid.filter(order => !isScheduled(order, now)).length,
  );
  return useMemo(
    () => ({
      columns: {...columns, paid: columns.paid.slice(0, arrivedCount)},
      scheduledOrders: columns.paid.slice(arrivedCount),
    }),
    [columns, arrivedCount],
  );
}

export function useBoardColumns(): BoardColumns {
  return useBoard().columns;
}

export function useScheduledOrders(): Order[] {
  return useBoard().scheduledOrders;
}

/** Returns the late orders, the longest overdue first. */
export function useLateOrders(): Order[] {
  const {lateThresholdMin} = useAppSelector(selectStore);
  const openOrders = sortBy(listOpenOrders(useBoardColumns()), order =>
    getLateTime(order, lateThresholdMin),
  );
  const lateCount = useClockValue(
    now =>
      openOrders.filter(order => isLate(order, lateThresholdMin, now)).length,
  );
  return openOrders.slice(0, lateCount);
}
