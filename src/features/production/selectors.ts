import {sortBy} from '../../domain/collections';
import {isBakeUnfinished} from '../../domain/production/bake';
import {isDoughUnfinished} from '../../domain/production/dough';
import {normalizeText} from '../../domain/text';
import {createSelector} from '../createSelector';
import {createListSelector} from '../records/selectors';

export const selectRecipes = createSelector(
  [createListSelector('recipe')],
  recipes =>
    sortBy(
      recipes.filter(recipe => recipe.deletedAt === null),
      recipe => normalizeText(recipe.name),
    ),
);

export const selectDoughBatches = createListSelector('doughBatch');
export const selectBakeBatches = createListSelector('bakeBatch');

/** Oldest first. */
export const selectUnfinishedDough = createSelector(
  [selectDoughBatches],
  batches => sortBy(batches.filter(isDoughUnfinished), batch => batch.mixedAt),
);

/** Oldest first. */
export const selectUnfinishedBakes = createSelector(
  [selectBakeBatches],
  batches => sortBy(batches.filter(isBakeUnfinished), batch => batch.createdAt),
);
