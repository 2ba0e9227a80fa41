/** Dough weights are integer milligrams, so that no piece is lost to floating-point error. */
import {sumBy} from '../collections';
import {divideRoundingHalfUp} from '../decimal';
import {createId} from '../ids';
import {
  convertToMilliPct,
  formatMilliPct,
  HUNDRED_PERCENT_MILLI_PCT,
} from '../percent';
import {normalizeText} from '../text';
import type {Formula, Ingredient, Recipe} from '../types';

export const MIN_FLOUR_G = 500;
export const MAX_FLOUR_G = 100_000;

interface ScaledIngredient extends Ingredient {
  weightMg: number;
}

const FLOUR_WORD_PATTERN = /\b(flours?|semolina|farine|farina|harina)\b/;
const GRAIN_NAME_PATTERN =
  /^((whole|dark|light|white)[ -]?)?(wheat|meal|rye|spelt|durum|high[ -]gluten|all[ -]purpose)$/;

export function createRecipe(formula: Formula): Recipe {
  return {id: createId(), ...formula, deletedAt: null};
}

/**
 * Whether the ingredient is a share of the 100% of flour, rather than an addition to it.
 * Its name decides until a manager sets `isFlour`.
 */
export function isFlour(ingredient: Omit<Ingredient, 'bakersPct'>): boolean {
  const text = normalizeText(ingredient.name);
  return (
    ingredient.isFlour ??
    (FLOUR_WORD_PATTERN.test(text) || GRAIN_NAME_PATTERN.test(text))
  );
}

/** Whether the ingredient restates the implicit flour. */
export function isBaseFlour({name}: Ingredient): boolean {
  return normalizeText(name) === 'flour';
}

export function isWater({name}: Ingredient): boolean {
  return /\bwater\b/.test(normalizeText(name));
}

export function sumMilliPct(ingredients: Ingredient[]): number {
  return sumBy(ingredients, ({bakersPct}) => convertToMilliPct(bakersPct));
}

/** Returns the flours that make up the 100%. The implicit flour has the share that the others leave. */
export function listFlours(ingredients: Ingredient[]): Ingredient[] {
  const namedFlours = ingredients.filter(
    ingredient => isFlour(ingredient) && !isBaseFlour(ingredient),
  );
  const baseMilliPct = HUNDRED_PERCENT_MILLI_PCT - sumMilliPct(namedFlours);
  return baseMilliPct > 0
    ? [{name: 'Flour', bakersPct: formatMilliPct(baseMilliPct)}, ...namedFlours]
    : namedFlours;
}

function listAdditions(ingredients: Ingredient[]): Ingredient[] {
  return ingredients.filter(ingredient => !isFlour(ingredient));
}

/** Returns the weights for `flourG` of flour, with the flour itself first. */
export function scaleIngredients(
  {ingredients}: Formula,
  flourG: number,
): ScaledIngredient[] {
  return [...listFlours(ingredients), ...listAdditions(ingredients)].map(
    ingredient => ({
      ...ingredient,
      weightMg: divideRoundingHalfUp(
        flourG * 1000 * convertToMilliPct(ingredient.bakersPct),
        HUNDRED_PERCENT_MILLI_PCT,
      ),
    }),
  );
}

function calculateTotalMilliPct({
  ingredients,
}: Pick<Formula, 'ingredients'>): number {
  return HUNDRED_PERCENT_MILLI_PCT + sumMilliPct(listAdditions(ingredients));
}

export function calculateHydrationPct(ingredients: Ingredient[]): string {
  return formatMilliPct(sumMilliPct(ingredients.filter(isWater)));
}

export function calculateExpectedPieces(
  formula: Pick<Formula, 'ingredients' | 'pieceWeightG'>,
  flourG: number,
): number {
  return Math.floor(
    (flourG * calculateTotalMilliPct(formula)) /
      (formula.pieceWeightG * HUNDRED_PERCENT_MILLI_PCT),
  );
}

/** Returns the least flour, in whole grams, that yields `pieceCount` pieces. */
export function calculateFlourG(formula: Formula, pieceCount: number): number {
  return Math.ceil(
    (pieceCount * formula.pieceWeightG * HUNDRED_PERCENT_MILLI_PCT) /
      calculateTotalMilliPct(formula),
  );
}

/** Formats as kilograms to the gram from 100 g, and as grams to three digits below that. */
export function formatWeight(weightMg: number): string {
  return weightMg >= 100_000
    ? `${divideRoundingHalfUp(weightMg, 1000) / 1000} kg`
    : `${Number((weightMg / 1000).toPrecision(3))} g`;
}

/** Formats as "12–36 h", with non-breaking characters that keep the range on one line. */
export function formatRetardHours({minRetardH, maxRetardH}: Formula): string {
  return minRetardH === maxRetardH
    ? `${maxRetardH} h`
    : `${minRetardH}–\u2060${maxRetardH}\u00a0h`;
}
