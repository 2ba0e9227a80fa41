import {useMemo} from 'react';
import {
  type BakePlanRow,
  buildBakePlanRow,
  sortByUrgency,
} from '../domain/production/bakePlan';
import {getDayStart} from '../domain/time';
import {selectBakedItems} from '../features/menu/selectors';
import {selectBakeBatches} from '../features/production/selectors';
import {selectStore} from '../features/session/selectors';
import {
  getLastMovementTime,
  getOnHand,
  selectMovementsByItemId,
} from '../features/stock/selectors';
import {useAppSelector} from './redux';
import {useBusinessDate} from './useBusinessDate';
import {useClockValue} from './useClockValue';

/**
 * Returns the time of the latest stock movement that is due. Stock at that time equals
 * stock now, but the value does not change with each clock tick.
 */
export function useStockTime(): string {
  const movementsByItemId = useAppSelector(selectMovementsByItemId);
  return useClockValue(now =>
    [...movementsByItemId.values()]
      .map(movements => getLastMovementTime(movements, now))
      .reduce((latest, time) => (time > latest ? time : latest), ''),
  );
}

/** Returns today's row for each baked product, most urgent first. */
export function useBakePlan(): BakePlanRow[] {
  const items = useAppSelector(selectBakedItems);
  const bakes = useAppSelector(selectBakeBatches);
  const store = useAppSelector(selectStore);
  const movementsByItemId = useAppSelector(selectMovementsByItemId);
  const businessDate = useBusinessDate();
  const stockTime = useStockTime();
  return useMemo(() => {
    const dayStart = getDayStart(businessDate, store);
    return sortByUrgency(
      items.map(item => {
        const movements = movementsByItemId.get(item.id);
        const onHand = movements
          ? getOnHand(movements, dayStart, stockTime)
          : 0;
        return buildBakePlanRow(item, onHand, bakes, businessDate);
      }),
    );
  }, [items, bakes, store, movementsByItemId, businessDate, stockTime]);
}
