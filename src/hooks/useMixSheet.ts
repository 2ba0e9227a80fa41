import {useMemo} from 'react';
import {buildMixSheet, type MixSheet} from '../domain/forecast/mixSheet';
import {getOpeningTimes} from '../domain/forecast/openingTimes';
import {countScheduledDemand} from '../domain/production/scheduledDemand';
import {addDays, getBusinessDate} from '../domain/time';
import {selectBakeSources} from '../features/bake/selectors';
import {selectForecastsByItemId} from '../features/forecast/selectors';
import {selectOrders} from '../features/orders/selectors';
import {selectRecipes} from '../features/production/selectors';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';
import {useOutlook} from './useOutlook';

/** Returns tomorrow's mix sheet. */
export function useMixSheet(): MixSheet {
  const {today, outlooks} = useOutlook();
  const store = useAppSelector(selectStore);
  const orders = useAppSelector(selectOrders);
  const recipes = useAppSelector(selectRecipes);
  const bakeSources = useAppSelector(selectBakeSources);
  const forecastsByItemId = useAppSelector(selectForecastsByItemId);
  return useMemo(() => {
    const date = addDays(getBusinessDate(today.now, store), 1);
    return buildMixSheet({
      date,
      openingTimes: getOpeningTimes(store, date),
      today,
      outlooks,
      recipes,
      bakeSources,
      forecastsByItemId,
      scheduledQtyByItemId: countScheduledDemand(
        orders,
        date,
        store,
        today.now,
      ),
    });
  }, [today, outlooks, store, orders, recipes, bakeSources, forecastsByItemId]);
}
