import {shallowEqual} from 'react-redux';
import type {BadgeProps} from '../../components/Badge';
import {groupBy} from '../../domain/collections';
import {
  getMinutesUntilNextBake,
  isHot,
  isLowStock,
} from '../../domain/production/availability';
import type {StockMovement} from '../../domain/production/stock';
import type {BakeBatch, MenuItem} from '../../domain/types';
import {createSelector} from '../../features/createSelector';
import {selectUnfinishedBakes} from '../../features/production/selectors';
import {selectRecord} from '../../features/records/selectors';
import type {RootState} from '../../features/reduxStore';
import {selectDayStart} from '../../features/session/selectors';
import {getOnHand, selectItemMovements} from '../../features/stock/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useRuntime} from '../../hooks/useRuntime';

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

interface ItemStock {
  item: MenuItem;
  businessDate: string;
  dayStart: string;
  movements: StockMovement[];
  bakes?: BakeBatch[];
}

const selectBakesByItemId = createSelector([selectUnfinishedBakes], bakes =>
  groupBy(bakes, bake => bake.itemId),
);

function selectItemStock(
  state: RootState,
  itemId: string | null,
  businessDate: string,
): ItemStock | null {
  const item = selectRecord(state, 'menuItem', itemId);
  return item?.bakedProduct
    ? {
        item,
        businessDate,
        dayStart: selectDayStart(state, businessDate),
        movements: selectItemMovements(state, item.id),
        bakes: selectBakesByItemId(state).get(item.id),
      }
    : null;
}

function buildStockBadge(
  {item, businessDate, dayStart, movements, bakes = []}: ItemStock,
  now: string,
): StockBadge {
  const onHand = getOnHand(movements, dayStart, now);
  if (onHand === 0) {
    return buildOutOfStockBadge(getMinutesUntilNextBake(bakes, now));
  }
  const isLow = isLowStock(item, onHand, businessDate);
  const level = isLow ? 'low' : 'sufficient';
  return isHot(movements, now)
    ? {
        level,
        tone: isLow ? 'warning' : 'success',
        icon: 'flame',
        label: `Hot · ${onHand}`,
      }
    : {level, tone: isLow ? 'warning' : 'neutral', label: `${onHand} left`};
}

/** Returns the badge for a baked item's stock, or null for any other item. */
export function useStockBadge(
  itemId: string | null,
  businessDate: string,
): StockBadge | null {
  const {clock} = useRuntime();
  const stock = useAppSelector(
    state => selectItemStock(state, itemId, businessDate),
    shallowEqual,
  );
  // Time changes nothing in a badge without changing its label.
  useClockValue(now => stock && buildStockBadge(stock, now).label);
  return stock && buildStockBadge(stock, clock.getNow());
}
