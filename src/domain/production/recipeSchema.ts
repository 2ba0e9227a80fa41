import {z} from 'zod';
import {mergeFields} from '../edits';
import {findByName} from '../names';
import {
  formatMilliPct,
  HUNDRED_PERCENT_MILLI_PCT,
  MILLI_PCT_PER_PERCENT,
  parseMilliPct,
} from '../percent';
import type {Formula, Ingredient, Recipe} from '../types';
import {
  buildIntegerSchema,
  buildParsedTextSchema,
  buildRequiredTextSchema,
} from '../validation';
import {isBaseFlour, isFlour, isWater, sumMilliPct} from './recipe';

export const MAX_INGREDIENT_COUNT = 30;
const MAX_BAKERS_PCT = 200;
const MAX_RETARD_HOURS = 168;

/** Parses a typed percentage such as "1,8" or "1.80%" into the API's "1.8". */
export function parseBakersPct(text: string): string | null {
  const milliPct = parseMilliPct(text);
  return milliPct && milliPct <= MAX_BAKERS_PCT * MILLI_PCT_PER_PERCENT
    ? formatMilliPct(milliPct)
    : null;
}

function findPercentageError(
  ingredient: Ingredient,
  flours: Ingredient[],
): string | null {
  if (!isFlour(ingredient)) {
    // Catches a flour typed by its brand name, which would be counted twice.
    return Number(ingredient.bakersPct) >= 100 && !isWater(ingredient)
      ? 'Flour is already the 100%. If this is your flour, turn on “Part of the flour”.'
      : null;
  }
  const flourMilliPct = sumMilliPct(flours);
  const isValidBlend = flours.some(isBaseFlour)
    ? flourMilliPct === HUNDRED_PERCENT_MILLI_PCT
    : flourMilliPct <= HUNDRED_PERCENT_MILLI_PCT;
  return !isValidBlend && ingredient === flours.at(-1)
    ? `The flours add up to ${formatMilliPct(flourMilliPct)}%. Together they must make 100%.`
    : null;
}

const ingredientsSchema = z
  .array(
    z
      .object({
        name: buildRequiredTextSchema(
          60,
          'Name this ingredient, or remove it.',
        ),
        bakersPct: buildParsedTextSchema(
          parseBakersPct,
          `Enter a percentage from 0.001 to ${MAX_BAKERS_PCT}.`,
        ),
        isFlour: z.boolean().optional(),
      })
      // An untouched switch must not make the ingredient differ from its saved version.
      .transform(({isFlour: flag, ...fields}): Ingredient =>
        flag === undefined ? fields : {...fields, isFlour: flag},
      ),
  )
  .superRefine((ingredients, context) => {
    const flours = ingredients.filter(isFlour);
    ingredients.forEach((ingredient, index) => {
      if (findByName(ingredients.slice(0, index), ingredient.name)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'name'],
          message: 'This ingredient is already listed.',
        });
      }
      const message = findPercentageError(ingredient, flours);
      if (message) {
        context.addIssue({code: 'custom', path: [index, 'bakersPct'], message});
      }
    });
  });

export const pieceWeightSchema = buildIntegerSchema(1, 5000);

export function buildRecipeSchema(otherRecipes: {name: string}[]) {
  return z
    .object({
      name: buildRequiredTextSchema(80, 'Enter a name for the recipe.').refine(
        name => !findByName(otherRecipes, name),
        'Another recipe already has this name.',
      ),
      ingredients: ingredientsSchema,
      pieceWeightG: pieceWeightSchema,
      minRetardH: buildIntegerSchema(0, MAX_RETARD_HOURS),
      maxRetardH: buildIntegerSchema(0, MAX_RETARD_HOURS),
    })
    .refine(({minRetardH, maxRetardH}) => minRetardH <= maxRetardH, {
      path: ['maxRetardH'],
      message: 'This can’t be less than the shortest time.',
    });
}

export type RecipeInput = z.input<ReturnType<typeof buildRecipeSchema>>;

/** The retard hours limit each other, so the two merge as one field. */
export function mergeRecipeEdit(
  latest: Recipe,
  original: Recipe,
  edit: Formula,
): Recipe {
  const isRetardUnchanged =
    edit.minRetardH === original.minRetardH &&
    edit.maxRetardH === original.maxRetardH;
  const {minRetardH, maxRetardH} = isRetardUnchanged ? latest : edit;
  return {...mergeFields(latest, original, edit), minRetardH, maxRetardH};
}
