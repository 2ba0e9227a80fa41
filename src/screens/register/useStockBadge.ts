import {shallowEqual} from 'react-redux';
import type {BadgeProps} from '../../components/Badge';
import {
  getMinutesUntilNextBake,
  isHot,
  isLowStock,
} from '../../domain/production/availability';
import {selectUnfinishedBakes} from '../../features/production/selectors';
import {selectRecord} from '../../features/records/selectors';
import {selectDayStart} from '../../features/session/selectors';
import {getOnHand, selectItemMovements} from '../../features/stock/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';

interface StockBadge extends BadgeProps {
  level: 'none' | 'low' | 'sufficient';
}

function buildOutOfStockBadge(minutesUntilBake: number | null): StockBadge {
  const dueLabel = minutesUntilBake
    ? `More in ${minutesUntilBake} min`
    : 'More soon';
  return {
    level: 'none',
    tone: 'danger',
    label: minutesUntilBake === null ? 'None left' : dueLabel,
  };
}

/** Returns the badge for a baked item's stock, or null for any other item. */
export function useStockBadge(
  itemId: string | null,
  businessDate: string,
): StockBadge | null {
  const item = useAppSelector(state => selectRecord(state, 'menuItem', itemId));
  const dayStart = useAppSelector(state => selectDayStart(state, businessDate));
  const movements = useAppSelector(state =>
    item?.bakedProduct ? selectItemMovements(state, item.id) : null,
  );
  const bakes = useAppSelector(
    state =>
      selectUnfinishedBakes(state).filter(bake => bake.itemId === itemId),
    shallowEqual,
  );
  const onHand = useClockValue(
    now => movements && getOnHand(movements, dayStart, now),
  );
  const isItemHot = useClockValue(now => movements && isHot(movements, now));
  const minutesUntilBake = useClockValue(now =>
    getMinutesUntilNextBake(bakes, now),
  );

  if (!item || onHand === null) {
    return null;
  }
  if (onHand === 0) {
    return buildOutOfStockBadge(minutesUntilBake);
  }
  const isLow = isLowStock(item, onHand, businessDate);
  const level = isLow ? 'low' : 'sufficient';
  return isItemHot
    ? {
        level,
        tone: isLow ? 'warning' : 'success',
        icon: 'flame',
        label: `Hot · ${onHand}`,
      }
    : {level, tone: isLow ? 'warning' : 'neutral', label: `${onHand} left`};
}
