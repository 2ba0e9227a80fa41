/** What a baked item will sell in the rest of today: its hourly forecast, scaled by today's pace. */
import {sumBy} from '../collections';
import type {BakePlanRow} from '../production/bakePlan';
import {applyMovement, type StockMovement} from '../production/stock';
import {getBusinessDate, getDayStart, HOUR_MS} from '../time';
import type {Store} from '../types';
import type {DayForecast} from './forecast';
import {getOpeningTimes} from './openingTimes';

/** Pace starts as if this many pieces had sold exactly as forecast, so one early dozen does not double it. */
const PACE_PRIOR_QTY = 24;

export interface TradingDay {
  now: string;
  dayStart: string;
  /** Equals `dayStart` on a closed day. */
  closesAt: string;
  /** When each hour of the store's clock starts within the business day, by hour from 0 to 23. */
  hourStartsMs: number[];
}

export interface ItemOutlook {
  row: BakePlanRow;
  /** Walk-in sales by clock hour at today's pace, or null without a forecast. */
  hourlyQty: number[] | null;
  /** The scheduled orders that have yet to take their stock today. */
  scheduledSales: StockMovement[];
}

export function buildTradingDay(store: Store, now: string): TradingDay {
  const date = getBusinessDate(now, store);
  const dayStart = getDayStart(date, store);
  const {isOpen, closesAt} = getOpeningTimes(store, date);
  // Measured from noon, because daylight saving changes the clock at night.
  const noonMs = Date.parse(getDayStart(date, {...store, dayStartHour: 12}));
  return {
    now,
    dayStart,
    closesAt: isOpen ? closesAt : dayStart,
    hourStartsMs: Array.from(
      {length: 24},
      (_, hour) =>
        noonMs + (hour + (hour < store.dayStartHour ? 12 : -12)) * HOUR_MS,
    ),
  };
}

function sumHourlyQty(
  hourlyQty: number[],
  {hourStartsMs}: TradingDay,
  start: string,
  end: string,
): number {
  const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
  return hourStartsMs.reduce((sum, hourStartMs, hour) => {
    const overlapMs =
      Math.min(endMs, hourStartMs + HOUR_MS) - Math.max(startMs, hourStartMs);
    return sum + (hourlyQty[hour] * Math.max(0, overlapMs)) / HOUR_MS;
  }, 0);
}

/** Returns walk-in sales so far over their forecast. Time without stock is left out of the forecast. */
function calculatePace(
  hourlyQty: number[],
  day: TradingDay,
  pastMovements: StockMovement[],
  isScheduled: (sale: StockMovement) => boolean,
): number {
  let onHand = 0;
  let soldQty = 0;
  let expectedQty = sumHourlyQty(hourlyQty, day, day.dayStart, day.now);
  let previousTime = day.dayStart;
  for (const movement of pastMovements) {
    if (movement.kind === 'sale' && !isScheduled(movement)) {
      soldQty += movement.qty;
    } else if (onHand === 0) {
      expectedQty -= sumHourlyQty(hourlyQty, day, previousTime, movement.at);
    }
    onHand = applyMovement(onHand, movement);
    previousTime = movement.at;
  }
  if (onHand === 0) {
    expectedQty -= sumHourlyQty(hourlyQty, day, previousTime, day.now);
  }
  return (soldQty + PACE_PRIOR_QTY) / (expectedQty + PACE_PRIOR_QTY);
}

interface OutlookSources {
  row: BakePlanRow;
  forecast: DayForecast | undefined;
  /** The item's movements of all dates, in time order. */
  movements: StockMovement[];
  isScheduled(sale: StockMovement): boolean;
}

export function buildItemOutlook(
  {row, forecast, movements, isScheduled}: OutlookSources,
  day: TradingDay,
): ItemOutlook {
  const scheduledSales = movements.filter(
    ({kind, at}) => kind === 'sale' && at > day.now && at <= day.closesAt,
  );
  if (!forecast) {
    return {row, hourlyQty: null, scheduledSales};
  }
  const hourlyQty = forecast.hourlyShares.map(
    share => share * forecast.expectedQty,
  );
  const pace = calculatePace(
    hourlyQty,
    day,
    movements.filter(({at}) => at >= day.dayStart && at <= day.now),
    isScheduled,
  );
  return {row, hourlyQty: hourlyQty.map(qty => qty * pace), scheduledSales};
}

/** Returns the pieces that walk-in customers and scheduled orders take from `day.now` through `end`. */
export function estimateDemand(
  {hourlyQty, scheduledSales}: ItemOutlook,
  day: TradingDay,
  end: string,
): number {
  return (
    (hourlyQty ? sumHourlyQty(hourlyQty, day, day.now, end) : 0) +
    sumBy(
      scheduledSales.filter(sale => sale.at <= end),
      sale => sale.qty,
    )
  );
}
