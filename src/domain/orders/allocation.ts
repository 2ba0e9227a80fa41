import {sortBy, sumBy, sumNumbers} from '../collections';

/** Splits `cents` in proportion to `weights` by largest remainder; the earlier wins a tie. */
export function allocateCents(cents: number, weights: number[]): number[] {
  const totalWeight = BigInt(sumNumbers(weights));
  if (cents === 0 || totalWeight === 0n) {
    return weights.map(() => 0);
  }
  const parts = weights.map(weight => {
    // The product can exceed Number.MAX_SAFE_INTEGER.
    const product = BigInt(cents) * BigInt(weight);
    return {
      share: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const leftoverCents = cents - sumBy(parts, part => part.share);
  for (const part of sortBy(parts, ({remainder}) => -remainder).slice(
    0,
    leftoverCents,
  )) {
    part.share += 1;
  }
  return parts.map(part => part.share);
}
