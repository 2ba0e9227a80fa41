import moment from 'moment-timezone';
import {createMenuItem} from '../src/domain/menu/records';
import {STARTER_RECIPES} from '../src/domain/menu/starter/recipes';
import {createLine} from '../src/domain/orders/cart';
import {sendToKitchen} from '../src/domain/orders/kitchen';
import {
  createBakeBatch,
  finishBake,
  moveToOven,
} from '../src/domain/production/bake';
import {createDoughBatch} from '../src/domain/production/dough';
import {createRecipe} from '../src/domain/production/recipe';
import {createCountEntry} from '../src/domain/production/stockEntries';
import type {BakeBatch, DoughBatch, TypedRecord} from '../src/domain/types';
import {buildContext, buildPaidOrder, CATEGORY} from './builders';

export const YESTERDAY = '2026-01-15';
export const TODAY = '2026-01-16';
export const TOMORROW = '2026-01-17';

const RECIPE = createRecipe(STARTER_RECIPES.classic);
const BAKED_FIELDS = {
  priceCents: 250,
  categoryId: CATEGORY.id,
  bakedProduct: true,
  ovenMinutes: 16,
  recipeId: RECIPE.id,
};
export const PLAIN = createMenuItem({
  ...BAKED_FIELDS,
  name: 'Plain',
  parLevel: 60,
});
export const POPPY = createMenuItem({
  ...BAKED_FIELDS,
  name: 'Poppy',
  parLevel: 24,
  sortOrder: 1,
});

export const BAKERY_MENU: TypedRecord[] = [
  {type: 'recipe', record: RECIPE},
  {type: 'category', record: CATEGORY},
  {type: 'menuItem', record: PLAIN},
  {type: 'menuItem', record: POPPY},
];

/** Converts a New York time such as "07:30" to a timestamp. */
export function getTimestamp(time: string, date = TODAY): string {
  return moment.tz(`${date}T${time}`, 'America/New_York').toISOString();
}

export function buildContextAt(time: string, date = TODAY) {
  return buildContext({now: getTimestamp(time, date)});
}

/** Ready, with 148 pieces, unless `fields` differ. */
export function buildDoughRecord(fields: Partial<DoughBatch> = {}) {
  const dough = createDoughBatch(
    {recipe: RECIPE, flourG: 10_000, knownBatches: []},
    buildContextAt('12:00', YESTERDAY),
  );
  const record: DoughBatch = {...dough, state: 'ready', ...fields};
  return {type: 'doughBatch', record} as const;
}

export function buildCountRecord(
  onHand: number,
  time: string,
  {item = PLAIN, date = TODAY} = {},
) {
  return {
    type: 'stockCount',
    record: createCountEntry(item.id, onHand, buildContextAt(time, date)),
  } as const;
}

/** A batch of Plain that went into the oven at `time`. */
export function buildOvenRecord(
  qty: number,
  time: string,
  fields: Partial<BakeBatch> = {},
) {
  const context = buildContextAt(time);
  const record: BakeBatch = {
    ...moveToOven(createBakeBatch(PLAIN, {qty}, context), context),
    ...fields,
  };
  return {type: 'bakeBatch', record} as const;
}

export function buildDoneBakeRecord(qty: number, time: string, lostQty = 0) {
  return {
    type: 'bakeBatch',
    record: finishBake(
      buildOvenRecord(qty, time).record,
      lostQty,
      buildContextAt(time),
    ),
  } as const;
}

export function buildSaleRecord(qty: number, time: string, item = PLAIN) {
  return {
    type: 'order',
    record: buildPaidOrder({
      paidAt: getTimestamp(time),
      lines: [createLine(item, {qty})],
    }),
  } as const;
}

/** Paid at 8:00. It reaches the kitchen 15 minutes before `dueAt`. */
export function buildScheduledRecord(qty: number, dueAt: string) {
  const order = {...buildSaleRecord(qty, '08:00').record, dueAt};
  return {
    type: 'order',
    record: sendToKitchen(order, 15, buildContextAt('08:00')),
  } as const;
}
