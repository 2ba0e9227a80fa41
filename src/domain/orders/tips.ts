import {divideRoundingHalfUp} from '../decimal';
import {MAX_PRICE_CENTS} from '../money';
import type {Order} from '../types';
import {allocateCents} from './allocation';

export const MAX_TIP_CENTS = MAX_PRICE_CENTS;

export type Tip =
  {kind: 'percent'; percent: number} | {kind: 'amount'; cents: number};

export const NO_TIP: Tip = {kind: 'amount', cents: 0};
export const PERCENT_TIPS = [10, 15, 20].map(
  percent => ({kind: 'percent', percent}) satisfies Tip,
);

/** Returns `amountCents` without its share of the order's tax, on which nobody tips. */
export function calculateTipBaseCents(
  {totalCents, taxCents}: Pick<Order, 'totalCents' | 'taxCents'>,
  amountCents: number,
): number {
  return allocateCents(amountCents, [totalCents - taxCents, taxCents])[0];
}

export function calculateTipCents(tip: Tip, baseCents: number): number {
  return tip.kind === 'amount'
    ? tip.cents
    : Math.min(
        MAX_TIP_CENTS,
        divideRoundingHalfUp(baseCents * tip.percent, 100),
      );
}
