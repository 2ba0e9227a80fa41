import fc from 'fast-check';
import {createOrder} from '../../src/domain/orders/order';
import {
  createBakeBatch,
  finishBake,
  moveToOven,
} from '../../src/domain/production/bake';
import {createWasteEntry} from '../../src/domain/production/stockEntries';
import {getPeriod, listDates} from '../../src/domain/reports/periods';
import {
  createCashMovement,
  createDrawerSession,
} from '../../src/domain/shifts/drawerRecords';
import {
  addMilliseconds,
  DAY_MS,
  getBusinessDate,
  getDayStart,
  SECOND_MS,
} from '../../src/domain/time';
import type {ActionContext, Order, TypedRecord} from '../../src/domain/types';
import {BAGEL, COFFEE, SMALL_MENU} from '../../test/builders';
import {buildOrderRecords} from '../../test/orderBuilders';
import {cartArbitrary} from './cartArbitrary';
import {ORDER_SCENARIOS} from './orderScenarios';

/** Daylight saving ends in New York on this week's Sunday. */
export const WEEK = getPeriod('week', '2025-11-02');
export const CALENDAR = {timeZone: 'America/New_York', dayStartHour: 4};

const ORDER_COUNT = 450;
const SEED = 871;

/** Returns `context` at `offsetMs` after the start of WEEK. */
export function buildWeekContext(
  context: ActionContext,
  offsetMs: number,
): ActionContext {
  const now = addMilliseconds(getDayStart(WEEK.startDate, CALENDAR), offsetMs);
  return {...context, now, businessDate: getBusinessDate(now, CALENDAR)};
}

/** The orders run around the clock, from the day before WEEK to the day after it. */
function generateOrders(context: ActionContext): Order[] {
  const scenarios = Object.values(ORDER_SCENARIOS);
  return fc
    .sample(cartArbitrary, {seed: SEED, numRuns: ORDER_COUNT})
    .map((cart, index) => {
      const offsetMs = (9 * DAY_MS * index) / ORDER_COUNT - DAY_MS;
      const start = buildWeekContext(context, offsetMs);
      const lines = cart.lines.map((line, lineIndex) => ({
        ...line,
        itemId: [BAGEL, COFFEE][lineIndex % 2].id,
      }));
      return scenarios[index % scenarios.length](
        createOrder({...cart, lines}, '8.875', start),
        {
          start,
          minutesLater: buildWeekContext(
            context,
            offsetMs + 2 * index * SECOND_MS,
          ),
          nextDay: buildWeekContext(context, offsetMs + DAY_MS),
        },
      );
    });
}

function buildDayRecords(
  context: ActionContext,
  dayIndex: number,
): TypedRecord[] {
  const bake = moveToOven(
    createBakeBatch({...BAGEL, ovenMinutes: 16}, {qty: 48}, context),
    context,
  );
  return [
    {type: 'bakeBatch', record: finishBake(bake, dayIndex, context)},
    {
      type: 'stockCount',
      record: createWasteEntry(BAGEL.id, 3, 'stale', context),
    },
    {type: 'drawerSession', record: createDrawerSession(20_000, context)},
    {
      type: 'cashMovement',
      record: createCashMovement(
        {
          kind: dayIndex % 2 === 0 ? 'paid_out' : 'paid_in',
          amountCents: 1200,
          reason: 'Milk',
          approvedById: context.staffId,
        },
        context,
      ),
    },
  ];
}

export function generateWeekRecords(context: ActionContext): TypedRecord[] {
  return [
    ...SMALL_MENU,
    ...buildOrderRecords(...generateOrders(context)),
    ...listDates(WEEK).flatMap((_, dayIndex) =>
      buildDayRecords(
        buildWeekContext(context, (dayIndex + 0.25) * DAY_MS),
        dayIndex,
      ),
    ),
  ];
}
