import {parseDecimal} from '../decimal';
import type {Formula} from '../types';
import {
  calculateExpectedPieces,
  calculateFlourG,
  MAX_FLOUR_G,
  MIN_FLOUR_G,
} from './recipe';

export type BatchUnit = 'kg' | 'pieces';

/** The size of a dough batch as typed: a flour weight or a piece count. */
export interface BatchSize {
  unit: BatchUnit;
  text: string;
}

/** An amount is an integer: grams of flour, or pieces. */
const UNITS = {
  kg: {fractionDigits: 3, stepAmount: 1000},
  pieces: {fractionDigits: 0, stepAmount: 12},
};

export function createBatchSize(unit: BatchUnit, amount: number): BatchSize {
  return {unit, text: String(amount / 10 ** UNITS[unit].fractionDigits)};
}

function parseAmount({unit, text}: BatchSize): number | null {
  return parseDecimal(
    text.toLowerCase().replace(unit, ''),
    UNITS[unit].fractionDigits,
  );
}

function getAmountRange(
  formula: Formula,
  unit: BatchUnit,
): {min: number; max: number} {
  return unit === 'kg'
    ? {min: MIN_FLOUR_G, max: MAX_FLOUR_G}
    : {
        min: calculateExpectedPieces(formula, MIN_FLOUR_G - 1) + 1,
        max: calculateExpectedPieces(formula, MAX_FLOUR_G),
      };
}

function createClampedSize(
  formula: Formula,
  unit: BatchUnit,
  amount: number,
): BatchSize {
  const {min, max} = getAmountRange(formula, unit);
  return createBatchSize(unit, Math.min(max, Math.max(min, amount)));
}

/** Returns null if `size` is malformed or outside the flour limits. */
export function parseFlourG(formula: Formula, size: BatchSize): number | null {
  const amount = parseAmount(size);
  const {min, max} = getAmountRange(formula, size.unit);
  if (amount === null || amount < min || amount > max) {
    return null;
  }
  return size.unit === 'kg' ? amount : calculateFlourG(formula, amount);
}

export function describeSizeLimits(formula: Formula, unit: BatchUnit): string {
  const flourRange = `${MIN_FLOUR_G / 1000} to ${MAX_FLOUR_G / 1000} kg of flour`;
  const {min, max} = getAmountRange(formula, unit);
  return unit === 'kg'
    ? `Enter ${flourRange}, to the nearest gram.`
    : `Enter ${min} to ${max} pieces, in digits only. A batch takes ${flourRange}.`;
}

/** Steps by a kilogram or a dozen pieces, within the limits. */
export function stepBatchSize(
  formula: Formula,
  size: BatchSize,
  direction: 1 | -1,
): BatchSize {
  const amount =
    (parseAmount(size) ?? 0) + direction * UNITS[size.unit].stepAmount;
  return createClampedSize(formula, size.unit, amount);
}

export function convertBatchSize(
  formula: Formula,
  size: BatchSize,
  unit: BatchUnit,
): BatchSize {
  if (unit === size.unit) {
    return size;
  }
  const flourG = parseFlourG(formula, size) ?? MIN_FLOUR_G;
  return createClampedSize(
    formula,
    unit,
    unit === 'kg' ? flourG : calculateExpectedPieces(formula, flourG),
  );
}
