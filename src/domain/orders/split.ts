import {sumNumbers} from '../collections';
import {allocateCents} from './allocation';

/** The amounts of the planned payments, in order. They add up to what was due when planned. */
export type Split = number[];

export interface SplitPart {
  amountCents: number;
  /** Starts at 1. */
  number: number;
  count: number;
}

/** The earlier parts take the odd cents. */
export function splitEvenly(dueCents: number, partCount: number): Split {
  return allocateCents(dueCents, Array(partCount).fill(1));
}

export function splitByAmount(dueCents: number, amountCents: number): Split {
  return [amountCents, dueCents - amountCents];
}

/** Returns the part to pay next. It derives progress from `dueCents`, so any payment counts. */
export function getNextPart(split: Split, dueCents: number): SplitPart {
  for (let number = 1; number <= split.length; number++) {
    const amountCents = dueCents - sumNumbers(split.slice(number));
    if (amountCents > 0) {
      return {amountCents, number, count: split.length};
    }
  }
  return {amountCents: dueCents, number: 1, count: 1};
}
