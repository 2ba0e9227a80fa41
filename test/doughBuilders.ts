import {createId} from '../src/domain/ids';
import {createDoughBatch, moveDough} from '../src/domain/production/dough';
import {tagRecords} from '../src/domain/tagRecords';
import type {
  DoughBatch,
  DoughState,
  Ingredient,
  Recipe,
  TypedRecord,
} from '../src/domain/types';
import {buildContext, getTimeMinutesAgo} from './builders';

export function buildIngredients(
  bakersPctByName: Record<string, string>,
): Ingredient[] {
  return Object.entries(bakersPctByName).map(([name, bakersPct]) => ({
    name,
    bakersPct,
  }));
}

/** 10 kg of flour yields 148 pieces. */
export const CLASSIC_RECIPE: Recipe = {
  id: createId(),
  name: 'Classic',
  ingredients: buildIngredients({Water: '60', Salt: '2', Yeast: '1'}),
  pieceWeightG: 110,
  minRetardH: 12,
  maxRetardH: 36,
  deletedAt: null,
};

/** "Classic #1", which entered `state` `minutesAgo` minutes ago and was mixed an hour before that. */
export function buildDough(
  state: DoughState,
  minutesAgo = 0,
  fields: Partial<DoughBatch> = {},
): DoughBatch {
  const dough = createDoughBatch(
    {recipe: CLASSIC_RECIPE, flourG: 10_000, knownBatches: []},
    buildContext({now: getTimeMinutesAgo(minutesAgo + 60)}),
  );
  return {
    ...moveDough(
      dough,
      state,
      buildContext({now: getTimeMinutesAgo(minutesAgo)}),
    ),
    ...fields,
  };
}

export function buildDoughRecords(...batches: DoughBatch[]): TypedRecord[] {
  return [
    {type: 'recipe', record: CLASSIC_RECIPE},
    ...tagRecords('doughBatch', batches),
  ];
}
