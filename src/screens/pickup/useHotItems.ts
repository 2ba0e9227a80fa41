import {listIds} from '../../domain/collections';
import {isHot} from '../../domain/production/availability';
import type {MenuItem} from '../../domain/types';
import {selectBakedItems} from '../../features/menu/selectors';
import {selectDayStart} from '../../features/session/selectors';
import {getOnHand, selectItemMovements} from '../../features/stock/selectors';
import {selectIsSoldOut} from '../../features/soldOut/selectors';
import {useAppSelector, useGetState} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useClockValue} from '../../hooks/useClockValue';

/** Returns the items that have just been baked and can still be bought. */
export function useHotItems(): MenuItem[] {
  const getState = useGetState();
  const items = useAppSelector(selectBakedItems);
  const businessDate = useBusinessDate();
  const dayStart = useAppSelector(state => selectDayStart(state, businessDate));

  function isHotAndAvailable(item: MenuItem, now: string): boolean {
    const movements = selectItemMovements(getState(), item.id);
    return (
      isHot(movements, now) &&
      getOnHand(movements, dayStart, now) > 0 &&
      !selectIsSoldOut(getState(), item, businessDate)
    );
  }

  const hotItemIds = useClockValue(now =>
    listIds(items.filter(item => isHotAndAvailable(item, now))).join(),
  );
  return items.filter(({id}) => hotItemIds.includes(id));
}
