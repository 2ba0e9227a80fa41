/** Dough weights are integer milligrams, so that no piece is lost to floating-point error. */
import {sumBy} from '../collections';
import {divideRoundingHalfUp} from '../decimal';
import {convertToMilliPct, HUNDRED_PERCENT_MILLI_PCT} from '../tax';
import type {Formula, Ingredient} from '../types';

export const MIN_FLOUR_G = 500;
export const MAX_FLOUR_G = 100_000;

export interface ScaledIngredient extends Ingredient {
  weightMg: number;
}

/** Returns the weights for `flourG` of flour, with the flour itself first. */
export function scaleIngredients(
  formula: Formula,
  flourG: number,
): ScaledIngredient[] {
  return [{name: 'Flour', bakersPct: '100'}, ...formula.ingredients].map(
    ingredient => ({
      ...ingredient,
      weightMg: divideRoundingHalfUp(
        flourG * 1000 * convertToMilliPct(ingredient.bakersPct),
        HUNDRED_PERCENT_MILLI_PCT,
      ),
    }),
  );
}

export function calculateTotalMilliPct(formula: Formula): number {
  return (
    HUNDRED_PERCENT_MILLI_PCT +
    sumBy(formula.ingredients, ({bakersPct}) => convertToMilliPct(bakersPct))
  );
}

export function calculateExpectedPieces(
  formula: Formula,
  flourG: number,
): number {
  return Math.floor(
    (flourG * calculateTotalMilliPct(formula)) /
      (formula.pieceWeightG * HUNDRED_PERCENT_MILLI_PCT),
  );
}
