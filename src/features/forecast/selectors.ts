import {createSelector} from '../createSelector';
import {selectBakedItems} from '../menu/selectors';
import {createListSelector} from '../records/selectors';

/** Leaves out the last forecasts of items that are no longer baked. */
export const selectForecasts = createSelector(
  [createListSelector('forecast'), selectBakedItems],
  (forecasts, items) =>
    forecasts.filter(({itemId}) => items.some(item => item.id === itemId)),
);

export const selectForecastsByItemId = createSelector(
  [selectForecasts],
  forecasts => new Map(forecasts.map(forecast => [forecast.itemId, forecast])),
);
