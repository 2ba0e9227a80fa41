import {createDoughBatch, moveDough} from '../../src/domain/production/dough';
import type {
  ActionContext,
  DoughBatch,
  DoughState,
  Recipe,
} from '../../src/domain/types';

export type GetPastContext = (minutesAgo: number) => ActionContext;

export interface DoughPlan {
  recipeName: string;
  flourG: number;
  mixedHoursAgo: number;
  state: DoughState;
}

const STEPS: {state: DoughState; minutesAfterMix: number}[] = [
  {state: 'mixed', minutesAfterMix: 0},
  {state: 'bulk_proof', minutesAfterMix: 15},
  {state: 'shaped', minutesAfterMix: 70},
  {state: 'retarding', minutesAfterMix: 90},
  {state: 'ready', minutesAfterMix: 15 * 60},
];

/** No retard timer ends within an hour, so the demo opens without an alarm. */
export const UNFINISHED_DOUGH_PLANS: DoughPlan[] = (
  [
    ['Classic dough', 14_000, 19, 'ready'],
    ['Whole wheat dough', 2500, 18.5, 'ready'],
    ['Cinnamon raisin dough', 3000, 18, 'ready'],
    ['Pumpernickel dough', 2000, 12, 'retarding'],
    ['Classic dough', 12_000, 5, 'retarding'],
    ['Blueberry dough', 2500, 4, 'retarding'],
    ['Egg dough', 2000, 1.3, 'shaped'],
    ['Classic dough', 10_000, 0.7, 'bulk_proof'],
    ['Whole wheat dough', 4000, 0.1, 'mixed'],
  ] as const
).map(([recipeName, flourG, mixedHoursAgo, state]) => ({
  recipeName,
  flourG,
  mixedHoursAgo,
  state,
}));

/** Builds a batch that went through each step up to `plan.state`, which is `ready` at most. */
export function buildDough(
  plan: DoughPlan,
  recipe: Recipe,
  knownBatches: DoughBatch[],
  getPastContext: GetPastContext,
): DoughBatch {
  const mixedMinutesAgo = plan.mixedHoursAgo * 60;
  return STEPS.slice(
    0,
    STEPS.findIndex(({state}) => state === plan.state) + 1,
  ).reduce(
    (dough, {state, minutesAfterMix}) =>
      moveDough(
        dough,
        state,
        getPastContext(mixedMinutesAgo - minutesAfterMix),
      ),
    createDoughBatch(
      {recipe, flourG: plan.flourG, knownBatches},
      getPastContext(mixedMinutesAgo),
    ),
  );
}
