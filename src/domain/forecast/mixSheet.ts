import {sumBy} from '../collections';
import type {BakeSource} from '../production/bakeSource';
import {getRetardWindow} from '../production/dough';
import {calculateFlourG, MIN_FLOUR_G} from '../production/recipe';
import {addMilliseconds, getElapsedMinutes, HOUR_MS, MINUTE_MS} from '../time';
import type {DoughBatch, MenuItem, Recipe} from '../types';
import {findDayForecast, type Forecast, suggestDayQty} from './forecast';
import type {OpeningTimes} from './openingTimes';
import {estimateDemand, type ItemOutlook, type TradingDay} from './outlook';

/** From the mixer to the cooler: bulk proof and shaping. */
const BENCH_MINUTES = 90;
const FIRST_BAKE_MINUTES_BEFORE_OPENING = 60;
const FLOUR_STEP_G = 100;

export const MIX_SHEET_METHOD =
  'Tomorrow’s forecast plus orders placed ahead, less the spare dough: what today won’t use and will still be good.';

export interface MixSheetSources {
  /** The day to mix for. */
  date: string;
  openingTimes: OpeningTimes;
  today: TradingDay;
  outlooks: ItemOutlook[];
  recipes: Recipe[];
  bakeSources: BakeSource[];
  forecastsByItemId: ReadonlyMap<string, Forecast>;
  scheduledQtyByItemId: ReadonlyMap<string, number>;
}

export interface MixRow {
  recipe: Recipe;
  /** The suggested quantities of the recipe's products, or the par of each that has no forecast. */
  walkInQty: number;
  hasForecast: boolean;
  scheduledQty: number;
  /** The dough in hand that today will not use. */
  spareQty: number;
  toMixQty: number;
  flourG: number;
  mixBy: string;
}

export interface MixSheet {
  date: string;
  /** The recipes that the day needs, largest mix first. */
  rows: MixRow[];
  neededQty: number;
  toMixQty: number;
  itemsWithoutRecipe: MenuItem[];
}

/** Without a forecast, par counts as the whole day's bake. */
function countPiecesToBakeToday(outlook: ItemOutlook, day: TradingDay): number {
  const {onHand, plannedQty, bakedQty, par} = outlook.row;
  if (day.now >= day.closesAt) {
    return 0;
  }
  const demandQty = Math.round(estimateDemand(outlook, day, day.closesAt));
  const missingQty = outlook.hourlyQty
    ? demandQty - onHand
    : demandQty + par - Math.max(onHand, bakedQty);
  return Math.max(0, missingQty - plannedQty);
}

function isOverdueAt(
  {retardStartAt, recipeSnapshot}: DoughBatch,
  time: string,
): boolean {
  return (
    retardStartAt !== null &&
    getElapsedMinutes(retardStartAt, time) > recipeSnapshot.maxRetardH * 60
  );
}

/** Dough on the bench is assumed to enter the cooler now. */
function isReadyBeforeClosing(
  dough: DoughBatch,
  {now, closesAt}: TradingDay,
): boolean {
  const readyAt =
    getRetardWindow(dough)?.readyAt ??
    addMilliseconds(now, dough.recipeSnapshot.minRetardH * HOUR_MS);
  return dough.state === 'ready' || readyAt < closesAt;
}

/** Today's bakes take only dough that is ready in time, and first what would be overdue by `bakeAt`. */
function countSparePieces(
  sources: BakeSource[],
  today: TradingDay,
  todayQty: number,
  bakeAt: string,
): number {
  const countPieces = (isIncluded: (dough: DoughBatch) => boolean) =>
    sumBy(sources, ({dough, remainingPieces}) =>
      isIncluded(dough) ? remainingPieces : 0,
    );
  const totalQty = sumBy(sources, source => source.remainingPieces);
  const usedTodayQty = Math.min(
    todayQty,
    countPieces(dough => isReadyBeforeClosing(dough, today)),
  );
  return Math.min(
    countPieces(dough => !isOverdueAt(dough, bakeAt)),
    totalQty - usedTodayQty,
  );
}

function calculateMixFlourG(recipe: Recipe, pieceCount: number): number {
  const stepCount = Math.ceil(
    calculateFlourG(recipe, pieceCount) / FLOUR_STEP_G,
  );
  return stepCount === 0 ? 0 : Math.max(MIN_FLOUR_G, stepCount * FLOUR_STEP_G);
}

function buildMixRow(recipe: Recipe, sources: MixSheetSources): MixRow {
  const {date, openingTimes, today, forecastsByItemId} = sources;
  const outlooks = sources.outlooks.filter(
    ({row}) => row.item.recipeId === recipe.id,
  );
  const items = outlooks.map(({row}) => row.item);
  const bakeAt = addMilliseconds(
    openingTimes.opensAt,
    -FIRST_BAKE_MINUTES_BEFORE_OPENING * MINUTE_MS,
  );
  const walkInQty = openingTimes.isOpen
    ? sumBy(items, item =>
        suggestDayQty(item, forecastsByItemId.get(item.id), date),
      )
    : 0;
  const scheduledQty = sumBy(
    items,
    item => sources.scheduledQtyByItemId.get(item.id) ?? 0,
  );
  const spareQty = countSparePieces(
    sources.bakeSources.filter(({dough}) => dough.recipeId === recipe.id),
    today,
    sumBy(outlooks, outlook => countPiecesToBakeToday(outlook, today)),
    bakeAt,
  );
  const toMixQty = Math.max(0, walkInQty + scheduledQty - spareQty);
  return {
    recipe,
    walkInQty,
    hasForecast: items.some(item =>
      findDayForecast(forecastsByItemId.get(item.id), date),
    ),
    scheduledQty,
    spareQty,
    toMixQty,
    flourG: calculateMixFlourG(recipe, toMixQty),
    mixBy: addMilliseconds(
      bakeAt,
      -(recipe.minRetardH * 60 + BENCH_MINUTES) * MINUTE_MS,
    ),
  };
}

function getNeededQty({walkInQty, scheduledQty}: MixRow): number {
  return walkInQty + scheduledQty;
}

export function buildMixSheet(sources: MixSheetSources): MixSheet {
  const rows = sources.recipes
    .map(recipe => buildMixRow(recipe, sources))
    .filter(row => getNeededQty(row) > 0)
    .sort((a, b) => b.toMixQty - a.toMixQty);
  return {
    date: sources.date,
    rows,
    neededQty: sumBy(rows, getNeededQty),
    toMixQty: sumBy(rows, row => row.toMixQty),
    itemsWithoutRecipe: sources.outlooks
      .map(({row}) => row.item)
      .filter(item => item.recipeId === null),
  };
}
