/** Parsers and formatters for single cells. */
import Papa from 'papaparse';
import {normalizeName} from '../../csv';
import {
  formatMoney,
  formatMoneyInput,
  MAX_PRICE_CENTS,
  parseMoney,
} from '../../money';
import {cleanText} from '../../text';
import type {Currency, Ingredient} from '../../types';

const MAX_QUOTED_LENGTH = 40;
const TRUE_WORDS = ['y', 'yes', 'true', '1'];
const FALSE_WORDS = ['n', 'no', 'false', '0'];
const TOTAL_ROW_PATTERN = /^(grand |sub)?total:?$/i;
const FLOUR_MARKER_PATTERN = /\[(not )?flour\]$/i;

/** Includes text that only looks escaped, so that unescaping restores it. Excludes negative numbers. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** `message` tells the user why a row is skipped. */
export class RowError extends Error {
  name = 'RowError';
}

/** Rethrows any `error` that is not a RowError. */
export function getSkipReason(error: unknown): string {
  if (error instanceof RowError) {
    return error.message;
  }
  throw error;
}

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

export function parseFlag(text: string): boolean | null {
  const word = text.toLowerCase();
  return (
    TRUE_WORDS.includes(word) || (FALSE_WORDS.includes(word) ? false : null)
  );
}

/** Accepts a key of `labels` or its label. */
export function parseLabel<Value extends string>(
  text: string,
  labels: Record<Value, string>,
): Value | null {
  const name = normalizeName(text);
  const values = Object.keys(labels) as Value[];
  return (
    values.find(value =>
      [value, labels[value]].map(normalizeName).includes(name),
    ) ?? null
  );
}

/** A list is a CSV row within a cell, so its entries may contain commas. */
export function formatList(entries: string[]): string {
  return Papa.unparse([entries]);
}

export function parseList(text: string): string[] {
  const rows = text ? Papa.parse<string[]>(text, {delimiter: ','}).data : [];
  return rows.flat().map(cleanText).filter(Boolean);
}

/** Returns "Water 57%", or "Sir Lancelot 80% [flour]" if `isFlour` is set. */
export function formatIngredient({
  name,
  bakersPct,
  isFlour,
}: Ingredient): string {
  const text = `${name} ${bakersPct}%`;
  return isFlour === undefined
    ? text
    : `${text} [${isFlour ? 'flour' : 'not flour'}]`;
}

/** The result is not validated. */
export function parseIngredient(text: string): Ingredient {
  const marker = FLOUR_MARKER_PATTERN.exec(text);
  const words = text.slice(0, marker?.index).trim().split(' ');
  return {
    name: words.slice(0, -1).join(' '),
    bakersPct: words[words.length - 1],
    ...(marker && {isFlour: !marker[1]}),
  };
}

/** `label` names the cell in the error message. */
export function readText(
  text: string,
  label: string,
  maxLength: number,
): string {
  const cleanedText = cleanText(text);
  if (cleanedText.length > maxLength) {
    throw new RowError(`The ${label} is longer than ${maxLength} characters.`);
  }
  return cleanedText;
}

export function readName(text: string, maxLength: number): string {
  const name = readText(text, 'name', maxLength);
  if (!name) {
    throw new RowError('It has no name.');
  }
  return name;
}

export function checkIsNotTotal(itemName: string, categoryName: string): void {
  if (TOTAL_ROW_PATTERN.test(itemName) && !categoryName) {
    throw new RowError(
      'It looks like a total. If it’s an item, give it a category.',
    );
  }
}

/** Reads a signed amount as a spreadsheet saves it, such as "2.5000" or "2,50 EUR". */
export function readAmount(text: string, currency: Currency): number {
  const amount = text
    .replace(currency, '')
    .trim()
    .replace(/^(\d+[.,]\d\d)00+$/, '$1');
  // parseMoney would join "2 50" or "2$50" into 250.
  const hasGap = /\d[^\d.,]+(?!\d{3}\b)\d/.test(amount);
  const cents = hasGap ? null : parseMoney(amount, currency);
  if (cents === null) {
    const cause = /\d[.,]\d{3}\b/.test(amount)
      ? 'can be read in more than one way'
      : `isn’t an amount in ${currency}`;
    throw new RowError(
      `The price ${quoteCell(text)} ${cause}. Write it like ${formatMoneyInput(1250, currency)}.`,
    );
  }
  if (Math.abs(cents) > MAX_PRICE_CENTS) {
    throw new RowError(
      `The price is over the limit of ${formatMoney(MAX_PRICE_CENTS, currency)}.`,
    );
  }
  return cents;
}

export function readPrice(text: string, currency: Currency): number {
  if (!text) {
    throw new RowError('It has no price.');
  }
  if (text.toLowerCase() === 'variable') {
    throw new RowError('Its price is variable. Give it a fixed price.');
  }
  const cents = readAmount(text, currency);
  if (cents < 0) {
    throw new RowError('A price can’t be negative.');
  }
  return cents;
}
