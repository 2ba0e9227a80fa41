import {type Control, type UseFormReturn, useWatch} from 'react-hook-form';
import {useZodForm} from '../../../components/form/useZodForm';
import {
  buildRecipeSchema,
  parseBakersPct,
  type RecipeInput,
} from '../../../domain/production/recipeSchema';
import type {Formula, Ingredient, Recipe} from '../../../domain/types';
import {selectRecipes} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';

export type RecipeForm = UseFormReturn<RecipeInput, unknown, Formula>;

export interface RecipeControlProps {
  control: Control<RecipeInput, unknown, Formula>;
}

const NEW_RECIPE_INPUT: RecipeInput = {
  name: '',
  ingredients: ['Water', 'Salt', 'Yeast'].map(name => ({name, bakersPct: ''})),
  pieceWeightG: '110',
  minRetardH: '12',
  maxRetardH: '36',
};

function convertToInput(recipe: Recipe): RecipeInput {
  return {
    name: recipe.name,
    ingredients: recipe.ingredients,
    pieceWeightG: String(recipe.pieceWeightG),
    minRetardH: String(recipe.minRetardH),
    maxRetardH: String(recipe.maxRetardH),
  };
}

/** Without `recipe`, the form is for a new one. */
export function useRecipeForm(recipe?: Recipe): RecipeForm {
  const otherRecipes = useAppSelector(selectRecipes).filter(
    ({id}) => id !== recipe?.id,
  );
  return useZodForm(
    buildRecipeSchema(otherRecipes),
    recipe ? convertToInput(recipe) : NEW_RECIPE_INPUT,
  );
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
