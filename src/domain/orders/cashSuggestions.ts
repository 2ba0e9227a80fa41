import {sortBy} from '../collections';
import {CURRENCIES} from '../currencies';
import type {Currency} from '../types';

const SUGGESTION_COUNT = 3;

/** Returns the round amounts above `totalCents` that a customer is likely to hand over. */
export function suggestCashAmounts(
  totalCents: number,
  currency: Currency,
): number[] {
  const {denominations, fractionDigits} = CURRENCIES[currency];
  const amounts = denominations
    .map(denomination => denomination * 10 ** fractionDigits)
    .map(stepCents => Math.ceil(totalCents / stepCents) * stepCents)
    .filter(amountCents => amountCents > totalCents);
  return sortBy([...new Set(amounts)], amountCents => amountCents).slice(
    0,
    SUGGESTION_COUNT,
  );
}
