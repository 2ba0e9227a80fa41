import {sortBy, sumBy} from '../../domain/collections';
import {
  countRemainingPieces,
  getRetardWindow,
  getStateStart,
  isDoughUnfinished,
} from '../../domain/production/dough';
import {getBusinessDate} from '../../domain/time';
import type {DoughBatch} from '../../domain/types';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectMenuItems} from '../menu/selectors';
import {
  selectBakeBatches,
  selectDoughBatches,
  selectUnfinishedDough,
} from '../production/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

/** In the order in which they become overdue. */
export const selectRetardingDough = createSelector(
  [selectUnfinishedDough],
  batches =>
    sortBy(
      batches.filter(dough => dough.state === 'retarding'),
      dough => getRetardWindow(dough)?.overdueAt ?? dough.mixedAt,
    ),
);

/** The batches that were used or discarded on `businessDate`, latest first. */
export const selectFinishedDough = createSelector(
  [selectDoughBatches, selectStore, selectDateArgument],
  (batches, store, businessDate) =>
    sortBy(
      batches.filter(
        dough =>
          !isDoughUnfinished(dough) &&
          getBusinessDate(getStateStart(dough), store) === businessDate,
      ),
      getStateStart,
    ).reverse(),
);

export function selectRemainingPieces(
  state: RootState,
  dough: DoughBatch,
): number {
  return countRemainingPieces(dough, selectBakeBatches(state));
}

export const selectReadyPieceCount = createSelector(
  [selectUnfinishedDough, selectBakeBatches],
  (batches, bakes) =>
    sumBy(
      batches.filter(dough => dough.state === 'ready'),
      dough => countRemainingPieces(dough, bakes),
    ),
);

/** The menu items and unfinished batches that prevent deleting the recipe. */
export const selectRecipeUsage = createSelector(
  [
    selectMenuItems,
    selectUnfinishedDough,
    (_state: RootState, recipeId: string) => recipeId,
  ],
  (items, batches, recipeId) => ({
    items: items.filter(item => item.recipeId === recipeId),
    batches: batches.filter(dough => dough.recipeId === recipeId),
  }),
);
