import fc from 'fast-check';
import {createId} from '../../src/domain/ids';
import {
  type Cart,
  createCart,
  MAX_LINE_QTY,
} from '../../src/domain/orders/cart';
import {calculateLineTotalCents} from '../../src/domain/orders/totals';
import type {Discount, OrderLine} from '../../src/domain/types';

/** Multiples of `step` produce exact halves and tied remainders, which uniform values rarely do. */
export function buildAmountArbitrary(
  step: number,
  max: number,
): fc.Arbitrary<number> {
  return fc.oneof(
    fc.nat(20).map(count => count * step),
    fc.nat(max),
  );
}

const discountArbitrary: fc.Arbitrary<Discount | null> = fc.option(
  fc
    .oneof(
      fc.record({
        kind: fc.constant('percent'),
        value: buildAmountArbitrary(5_000, 100_000),
      }),
      fc.record({
        kind: fc.constant('amount'),
        value: buildAmountArbitrary(50, 20_000),
      }),
    )
    .filter(({value}) => value > 0)
    .map(amount => ({
      ...amount,
      name: 'Promotion',
      presetId: createId(),
      approvedById: null,
    })),
  {freq: 2},
);

const modifierArbitrary = fc
  .record({
    priceDeltaCents: fc.integer({min: -100, max: 500}),
    isPreparation: fc.boolean(),
  })
  .map(fields => ({
    ...fields,
    optionId: createId(),
    name: 'Option',
    stockItemId: null,
  }));

const lineArbitrary: fc.Arbitrary<OrderLine> = fc
  .record({
    unitPriceCents: buildAmountArbitrary(50, 100_000),
    qty: fc.oneof(
      fc.integer({min: 1, max: 2}),
      fc.integer({min: 1, max: MAX_LINE_QTY}),
    ),
    modifiers: fc.array(modifierArbitrary, {maxLength: 2}),
    taxClass: fc.constantFrom('taxable', 'taxable_if_prepared', 'exempt'),
    discount: discountArbitrary,
  })
  .map(fields => ({
    ...fields,
    id: createId(),
    itemId: createId(),
    nameSnapshot: 'Item',
    note: null,
    discountCents: 0,
    taxCents: 0,
  }))
  .filter(line => calculateLineTotalCents(line) >= 0);

/** A line and its copy always tie for an odd cent. */
const linesArbitrary = fc
  .array(fc.tuple(lineArbitrary, fc.boolean()), {minLength: 1, maxLength: 4})
  .map(entries =>
    entries.flatMap(([line, isRepeated]) =>
      isRepeated ? [line, {...line, id: createId()}] : [line],
    ),
  );

export const cartArbitrary: fc.Arbitrary<Cart> = fc
  .record({
    type: fc.constantFrom('dine_in', 'takeout', 'phone_pickup'),
    lines: linesArbitrary,
    discount: discountArbitrary,
  })
  .map(fields => ({...createCart(), ...fields}));
