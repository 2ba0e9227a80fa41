import {getBakeDurationMs} from '../production/bake';
import type {BakePlanRow} from '../production/bakePlan';
import {addMilliseconds, formatTime, MINUTE_MS} from '../time';
import {formatProductName} from './labels';
import {estimateDemand, type ItemOutlook, type TradingDay} from './outlook';

/** How long before the last moment to start a batch the alert appears. */
const WARNING_MS = 45 * MINUTE_MS;
const TIME_STEP_MS = 5 * MINUTE_MS;
const TRAY_PIECE_COUNT = 6;

export const RUN_OUT_METHOD =
  'A run-out alert follows your usual busy hours at today’s pace, counts what is already baking, and stops at what will sell before closing.';

export interface RunOut {
  row: BakePlanRow;
  runsOutAt: string;
  /** What a batch that starts now would sell before closing, in whole trays. */
  qty: number;
}

/** Returns the start of the five minutes in which demand exceeds `stockQty`, or null if it lasts until `end`. */
function findRunOutTime(
  outlook: ItemOutlook,
  day: TradingDay,
  stockQty: number,
  end: string,
): string | null {
  let time = day.now;
  while (time < end && time < day.closesAt) {
    const nextTime = addMilliseconds(
      time,
      TIME_STEP_MS - (Date.parse(time) % TIME_STEP_MS),
    );
    if (estimateDemand(outlook, day, nextTime) > stockQty) {
      return time;
    }
    time = nextTime;
  }
  return null;
}

/** Returns null unless a batch has to start soon and at least a tray of it would sell. */
export function predictRunOut(
  outlook: ItemOutlook,
  day: TradingDay,
): RunOut | null {
  const {row} = outlook;
  const stockQty = row.onHand + row.runningQty;
  const readyAt = addMilliseconds(day.now, getBakeDurationMs(row.item));
  const runsOutAt =
    outlook.hourlyQty &&
    findRunOutTime(
      outlook,
      day,
      stockQty,
      addMilliseconds(readyAt, WARNING_MS),
    );
  if (!runsOutAt || readyAt >= day.closesAt) {
    return null;
  }
  // Walk-in customers do not wait for the batch, but a scheduled order still has to be filled.
  const walkInQtyBeforeReady = estimateDemand(
    {...outlook, scheduledSales: []},
    day,
    readyAt,
  );
  const sellableQty =
    estimateDemand(outlook, day, day.closesAt) -
    Math.max(stockQty, walkInQtyBeforeReady);
  const qty = Math.floor(sellableQty / TRAY_PIECE_COUNT) * TRAY_PIECE_COUNT;
  return qty > 0 ? {row, runsOutAt, qty} : null;
}

export function describeRunOut(
  {row, runsOutAt}: RunOut,
  timeZone: string,
): string {
  const name = formatProductName(row.item);
  return row.onHand + row.runningQty === 0
    ? `${name} is out`
    : `${name} runs out around ${formatTime(runsOutAt, timeZone)}`;
}
