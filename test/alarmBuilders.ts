import {
  createBakeBatch,
  moveToOven,
  startBoil,
} from '../src/domain/production/bake';
import {createDoughBatch, moveDough} from '../src/domain/production/dough';
import type {BakeBatch, DoughBatch} from '../src/domain/types';
import {BAGEL, buildContext, getTimeMinutesAgo} from './builders';

function buildBake(): BakeBatch {
  return createBakeBatch(
    BAGEL,
    {qty: 24, boilSeconds: 30, ovenMinutes: 1},
    buildContext(),
  );
}

/** "24 Bagel", whose boil ends in 30 seconds. */
export function buildBoilingBake() {
  return {
    type: 'bakeBatch',
    record: startBoil(buildBake(), buildContext()),
  } as const;
}

/** "24 Bagel", whose oven timer ends in 60 seconds. */
export function buildOvenBake() {
  return {
    type: 'bakeBatch',
    record: moveToOven(buildBake(), buildContext()),
  } as const;
}

/** "Classic #1", with a retard window of 60 to 120 minutes. */
export function buildRetardingDough(elapsedMinutes: number): {
  type: 'doughBatch';
  record: DoughBatch;
} {
  const context = buildContext({now: getTimeMinutesAgo(elapsedMinutes)});
  const recipe = {
    id: 'classic',
    name: 'Classic',
    ingredients: [],
    pieceWeightG: 115,
    minRetardH: 1,
    maxRetardH: 2,
    deletedAt: null,
  };
  const dough = createDoughBatch(
    {recipe, flourG: 10_000, knownBatches: []},
    context,
  );
  return {
    type: 'doughBatch',
    record: moveDough(dough, 'retarding', context, {expectedPieces: 140}),
  };
}
