import {sumBy} from '../collections';
import {formatMoney} from '../money';
import type {Currency} from '../types';

export const MAX_PIECE_COUNT = 999;

/** The bills and coins in everyday use, in cents. */
export const DENOMINATION_CENTS: Record<Currency, number[]> = {
  USD: [10000, 5000, 2000, 1000, 500, 100, 25, 10, 5, 1],
  CAD: [10000, 5000, 2000, 1000, 500, 200, 100, 25, 10, 5],
  MXN: [100000, 50000, 20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50],
  GBP: [5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  EUR: [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  CHF: [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  ILS: [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 10],
  AUD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  NZD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10],
  JPY: [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1],
};

/** The number of bills or coins, by their denomination in cents. */
export type PieceCounts = Partial<Record<number, number>>;

export function sumPieceCounts(pieceCounts: PieceCounts): number {
  return sumBy(
    Object.entries(pieceCounts),
    ([cents, count = 0]) => Number(cents) * count,
  );
}

/** `varianceCents` is the counted cash less the expected cash. */
export function describeVariance(
  varianceCents: number,
  currency: Currency,
): string {
  if (varianceCents === 0) {
    return 'Balanced';
  }
  return `${formatMoney(Math.abs(varianceCents), currency)} ${varianceCents > 0 ? 'over' : 'short'}`;
}
