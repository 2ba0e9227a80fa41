import {sumBy} from '../collections';
import {formatDecimal} from '../decimal';
import {createId} from '../ids';
import {addMilliseconds, HOUR_MS} from '../time';
import type {
  ActionContext,
  BakeBatch,
  DoughBatch,
  DoughState,
  Recipe,
} from '../types';
import {calculateExpectedPieces} from './recipe';

/** Each state's time field, in merge order. */
const TIME_FIELDS = {
  mixed: 'mixedAt',
  bulk_proof: 'bulkProofAt',
  shaped: 'shapedAt',
  retarding: 'retardStartAt',
  ready: 'readyAt',
  discarded: 'discardedAt',
  used: 'usedAt',
} as const satisfies Record<DoughState, keyof DoughBatch>;
const DOUGH_STATES = Object.keys(TIME_FIELDS) as DoughState[];

export function isDoughUnfinished({state}: DoughBatch): boolean {
  return state !== 'used' && state !== 'discarded';
}

export function formatDoughName(dough: DoughBatch): string {
  return `${dough.recipeSnapshot.name} #${dough.batchNumber}`;
}

/** Its number is the lowest that no unfinished or same-day batch of the recipe has. */
export function createDoughBatch(
  {
    recipe,
    flourG,
    knownBatches,
  }: {recipe: Recipe; flourG: number; knownBatches: DoughBatch[]},
  context: ActionContext,
): DoughBatch {
  const {name, ingredients, pieceWeightG, minRetardH, maxRetardH} = recipe;
  const takenNumbers = knownBatches
    .filter(batch => batch.recipeId === recipe.id)
    .filter(
      batch =>
        isDoughUnfinished(batch) || batch.businessDate === context.businessDate,
    )
    .map(batch => batch.batchNumber);
  return {
    id: createId(),
    recipeId: recipe.id,
    recipeSnapshot: {name, ingredients, pieceWeightG, minRetardH, maxRetardH},
    batchNumber: findLowestFreeNumber(takenNumbers),
    flourKg: formatDecimal(flourG, 3),
    expectedPieces: calculateExpectedPieces(recipe, flourG),
    state: 'mixed',
    businessDate: context.businessDate,
    staffId: context.staffId,
    approvedById: null,
    mixedAt: context.now,
    bulkProofAt: null,
    shapedAt: null,
    retardStartAt: null,
    readyAt: null,
    usedAt: null,
    discardedAt: null,
    discardReason: null,
  };
}

function findLowestFreeNumber(takenNumbers: number[]): number {
  let batchNumber = 1;
  while (takenNumbers.includes(batchNumber)) {
    batchNumber += 1;
  }
  return batchNumber;
}

/** Moves the batch forward, with the `details` of that step. Returns `dough` itself if it is not forward. */
export function moveDough(
  dough: DoughBatch,
  toState: DoughState,
  {now}: ActionContext,
  details: Partial<
    Pick<DoughBatch, 'expectedPieces' | 'approvedById' | 'discardReason'>
  > = {},
): DoughBatch {
  return DOUGH_STATES.indexOf(toState) > DOUGH_STATES.indexOf(dough.state)
    ? {...dough, ...details, state: toState, [TIME_FIELDS[toState]]: now}
    : dough;
}

interface DoughStep {
  state: DoughState;
  at: string;
}

/** Returns the states that the batch has entered, in order. */
export function listDoughSteps(dough: DoughBatch): DoughStep[] {
  return DOUGH_STATES.flatMap(state => {
    const at = dough[TIME_FIELDS[state]];
    return at === null ? [] : [{state, at}];
  });
}

/** Returns when the batch entered its current state. */
export function getStateStart(dough: DoughBatch): string {
  return dough[TIME_FIELDS[dough.state]] ?? dough.mixedAt;
}

interface RetardWindow {
  readyAt: string;
  overdueAt: string;
}

/** Returns null unless the batch is in the cooler. */
export function getRetardWindow({
  state,
  retardStartAt,
  recipeSnapshot,
}: DoughBatch): RetardWindow | null {
  if (state !== 'retarding' || retardStartAt === null) {
    return null;
  }
  return {
    readyAt: addMilliseconds(
      retardStartAt,
      recipeSnapshot.minRetardH * HOUR_MS,
    ),
    overdueAt: addMilliseconds(
      retardStartAt,
      recipeSnapshot.maxRetardH * HOUR_MS,
    ),
  };
}

export type RetardPhase = 'early' | 'inWindow' | 'overdue';

/** Returns null unless the batch is in the cooler. Both ends of the window are inside it. */
export function getRetardPhase(
  dough: DoughBatch,
  now: string,
): RetardPhase | null {
  const retardWindow = getRetardWindow(dough);
  if (!retardWindow) {
    return null;
  }
  if (now < retardWindow.readyAt) {
    return 'early';
  }
  return now > retardWindow.overdueAt ? 'overdue' : 'inWindow';
}

export function countRemainingPieces(
  dough: DoughBatch,
  bakes: BakeBatch[],
): number {
  const ownBakes = bakes.filter(
    bake => bake.doughBatchId === dough.id && bake.state !== 'cancelled',
  );
  return Math.max(0, dough.expectedPieces - sumBy(ownBakes, bake => bake.qty));
}

export function isBeforeRetard({state}: DoughBatch): boolean {
  return DOUGH_STATES.indexOf(state) < DOUGH_STATES.indexOf('retarding');
}
