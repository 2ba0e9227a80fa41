import {isBakeHot} from '../../domain/orders/pickupEntries';
import {getDayStart} from '../../domain/time';
import type {MenuItem} from '../../domain/types';
import {selectBakedItems} from '../../features/menu/selectors';
import {selectBakeBatches} from '../../features/production/selectors';
import {selectStore} from '../../features/session/selectors';
import {getOnHand, selectItemMovements} from '../../features/stock/selectors';
import {selectIsSoldOut} from '../../features/soldOut/selectors';
import {useAppSelector, useGetState} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useClockValue} from '../../hooks/useClockValue';

/** Returns the items that have just been baked and can still be bought. */
export function useHotItems(): MenuItem[] {
  const getState = useGetState();
  const items = useAppSelector(selectBakedItems);
  const bakes = useAppSelector(selectBakeBatches);
  const businessDate = useBusinessDate();
  const dayStart = getDayStart(businessDate, useAppSelector(selectStore));

  function isAvailable(item: MenuItem, now: string): boolean {
    return (
      getOnHand(selectItemMovements(getState(), item.id), dayStart, now) > 0 &&
      !selectIsSoldOut(getState(), item, businessDate)
    );
  }

  const hotItemIds = useClockValue(now => {
    const hotBakes = bakes.filter(bake => isBakeHot(bake, now));
    return items
      .filter(
        item =>
          hotBakes.some(({itemId}) => itemId === item.id) &&
          isAvailable(item, now),
      )
      .map(({id}) => id)
      .join();
  });
  return items.filter(({id}) => hotItemIds.includes(id));
}
