import {useMemo} from 'react';
import {findDayForecast} from '../domain/forecast/forecast';
import {
  buildItemOutlook,
  buildTradingDay,
  type ItemOutlook,
  type TradingDay,
} from '../domain/forecast/outlook';
import {addMilliseconds, getBusinessDate, MINUTE_MS} from '../domain/time';
import {selectForecastsByItemId} from '../features/forecast/selectors';
import {selectTable} from '../features/records/selectors';
import {selectStore} from '../features/session/selectors';
import {selectMovementsByItemId} from '../features/stock/selectors';
import {useAppSelector} from './redux';
import {useBakePlan, useStockTime} from './useBakePlan';
import {useClockValue} from './useClockValue';

interface Outlook {
  today: TradingDay;
  /** One per baked product, in the bake plan's order. */
  outlooks: ItemOutlook[];
}

/** Recomputes each minute, and when stock moves. */
export function useOutlook(): Outlook {
  const rows = useBakePlan();
  const store = useAppSelector(selectStore);
  const orders = useAppSelector(state => selectTable(state, 'order'));
  const forecastsByItemId = useAppSelector(selectForecastsByItemId);
  const movementsByItemId = useAppSelector(selectMovementsByItemId);
  const stockTime = useStockTime();
  const minuteStart = useClockValue(time =>
    addMilliseconds(time, -(Date.parse(time) % MINUTE_MS)),
  );
  const now = stockTime > minuteStart ? stockTime : minuteStart;
  return useMemo(() => {
    const today = buildTradingDay(store, now);
    const date = getBusinessDate(now, store);
    const outlooks = rows.map(row =>
      buildItemOutlook(
        {
          row,
          forecast: findDayForecast(forecastsByItemId.get(row.item.id), date),
          movements: movementsByItemId.get(row.item.id) ?? [],
          isScheduled: sale => Boolean(orders.get(sale.recordId)?.dueAt),
        },
        today,
      ),
    );
    return {today, outlooks};
  }, [rows, store, orders, forecastsByItemId, movementsByItemId, now]);
}
