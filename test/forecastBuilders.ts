import {buildStoreSetup} from '../dev/seed/storeSetup';
import type {DailyResult} from '../src/domain/forecast/bakeReport';
import {findDayForecast, type Forecast} from '../src/domain/forecast/forecast';
import {
  buildItemOutlook,
  buildTradingDay,
} from '../src/domain/forecast/outlook';
import {createId} from '../src/domain/ids';
import {buildBakePlanRow} from '../src/domain/production/bakePlan';
import {
  calculateOnHand,
  listStockMovements,
  sortMovements,
} from '../src/domain/production/stock';
import {addDays} from '../src/domain/time';
import type {Store, TypedRecord} from '../src/domain/types';
import {getTimestamp, PLAIN, TODAY, YESTERDAY} from './bakeBuilders';

/** By default 20 Plain an hour from 6:00 to 15:00, with 190 suggested today, 191 tomorrow and so on. */
export function buildForecastRecord({
  item = PLAIN,
  firstDate = TODAY,
  ...fields
}: Partial<Forecast> & {item?: typeof PLAIN; firstDate?: string} = {}) {
  const record: Forecast = {
    id: createId(),
    itemId: item.id,
    historyDayCount: 56,
    days: Array.from({length: 8}, (_, dayOffset) => ({
      date: addDays(firstDate, dayOffset),
      expectedQty: 180,
      suggestedQty: 190 + dayOffset,
      hourlyShares: Array.from({length: 24}, (_share, hour) =>
        hour >= 6 && hour < 15 ? 1 / 9 : 0,
      ),
    })),
    ...fields,
  };
  return {type: 'forecast', record} as const;
}

export function buildDailyResult(
  fields: Partial<DailyResult> = {},
): DailyResult {
  return {
    itemId: PLAIN.id,
    date: YESTERDAY,
    expectedQty: 90,
    soldQty: 100,
    bakedQty: 120,
    wastedQty: 12,
    isSoldOut: false,
    ...fields,
  };
}

export interface OutlookOptions {
  time?: string;
  hasForecast?: boolean;
  storeFields?: Partial<Store>;
}

/** Plain's outlook after `records`, by default at 9:00. */
export function buildPlainOutlook(
  records: TypedRecord[],
  {time = '09:00', hasForecast = true, storeFields}: OutlookOptions = {},
) {
  const {store} = buildStoreSetup(storeFields);
  const today = buildTradingDay(store, getTimestamp(time));
  const movements = sortMovements(records.flatMap(listStockMovements));
  const onHand = calculateOnHand(movements, today.dayStart, today.now);
  const bakes = records.flatMap(({type, record}) =>
    type === 'bakeBatch' ? record : [],
  );
  const scheduledIds = records.flatMap(({type, record}) =>
    type === 'order' && record.dueAt ? record.id : [],
  );
  const outlook = buildItemOutlook(
    {
      row: buildBakePlanRow(PLAIN, onHand, bakes, TODAY),
      forecast: hasForecast
        ? findDayForecast(buildForecastRecord().record, TODAY)
        : undefined,
      movements,
      isScheduled: sale => scheduledIds.includes(sale.recordId),
    },
    today,
  );
  return {store, today, outlook};
}
