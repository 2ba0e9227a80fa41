import {type Control, useWatch} from 'react-hook-form';
import {
  parseBakersPct,
  type RecipeInput,
} from '../../../domain/production/recipeSchema';
import type {Formula, Ingredient} from '../../../domain/types';

export interface RecipeControlProps {
  control: Control<RecipeInput, unknown, Formula>;
}

/** Returns the ingredients typed so far, without those whose percentage is invalid. */
export function useParsedIngredients(
  control: RecipeControlProps['control'],
): Ingredient[] {
  return useWatch({control, name: 'ingredients'}).flatMap(ingredient => {
    const bakersPct = parseBakersPct(ingredient.bakersPct);
    return bakersPct === null ? [] : [{...ingredient, bakersPct}];
  });
}
