import {createDoughBatch, moveDough} from '../../domain/production/dough';
import {createRecipe} from '../../domain/production/recipe';
import {mergeRecipeEdit} from '../../domain/production/recipeSchema';
import type {DoughState, Formula, Recipe} from '../../domain/types';
import {selectDoughBatches} from '../production/selectors';
import {saveRecords, updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

export function startDoughBatch(recipe: Recipe, flourG: number): AppThunk {
  return saveRecords((state, context) => [
    {
      type: 'doughBatch',
      record: createDoughBatch(
        {recipe, flourG, knownBatches: selectDoughBatches(state)},
        context,
      ),
    },
  ]);
}

export function advanceDough(
  doughId: string,
  toState: DoughState,
  details: Parameters<typeof moveDough>[3] = {},
): AppThunk {
  return updateRecord(
    'doughBatch',
    doughId,
    (dough, context) => moveDough(dough, toState, context, details),
    {approvedById: details.approvedById},
  );
}

export function addRecipe(formula: Formula): AppThunk {
  return saveRecords(() => [{type: 'recipe', record: createRecipe(formula)}]);
}

export function editRecipe(original: Recipe, formula: Formula): AppThunk {
  return updateRecord('recipe', original.id, latest =>
    mergeRecipeEdit(latest, original, formula),
  );
}

export function deleteRecipe(recipeId: string): AppThunk {
  return updateRecord('recipe', recipeId, (recipe, {now}) => ({
    ...recipe,
    deletedAt: now,
  }));
}
