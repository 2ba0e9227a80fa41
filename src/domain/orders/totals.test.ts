import fc from 'fast-check';
import {buildCart, COFFEE} from '../../../test/builders';
import {sumBy} from '../collections';
import {createLineModifier} from '../menu/modifiers';
import {createModifierOption} from '../menu/records';
import type {Discount, OrderLine} from '../types';
import {type Cart, createLine} from './cart';
import {createCustomDiscount} from './discounts';
import {
  calculateLineTotalCents,
  calculateTaxableCents,
  calculateTotals,
} from './totals';

const TOASTED = createLineModifier(
  createModifierOption({name: 'Toasted', isPreparation: true}),
);

function buildLine(unitPriceCents: number, fields: Partial<OrderLine> = {}) {
  return {...createLine(COFFEE), unitPriceCents, ...fields};
}

function buildDiscount(kind: Discount['kind'], value: number) {
  return createCustomDiscount({kind, value}, 'manager-id');
}

function calculateCartTotals(fields: Partial<Cart>) {
  return calculateTotals(buildCart(fields), '8.875');
}

const DOZEN_AND_TOASTED_BAGEL = [
  buildLine(2400, {taxClass: 'taxable_if_prepared'}),
  buildLine(400, {taxClass: 'taxable_if_prepared', modifiers: [TOASTED]}),
];

test('multiplies the price with its modifiers by the quantity', () => {
  const modifiers = [{...TOASTED, priceDeltaCents: 150}];

  expect(calculateLineTotalCents(buildLine(250, {qty: 2, modifiers}))).toBe(
    800,
  );
});

test('taxes a toasted bagel but not a dozen to go', () => {
  const totals = calculateCartTotals({lines: DOZEN_AND_TOASTED_BAGEL});

  expect(totals).toMatchObject({
    taxCents: 36,
    totalCents: 2836,
    lines: [{taxCents: 0}, {taxCents: 36}],
  });
  expect(calculateTaxableCents(totals)).toBe(400);
});

test('taxes unprepared items in a dine-in order, but not exempt ones', () => {
  const lines = [
    ...DOZEN_AND_TOASTED_BAGEL,
    buildLine(1000, {taxClass: 'exempt'}),
  ];

  expect(calculateCartTotals({type: 'dine_in', lines}).taxCents).toBe(249);
});

test('takes a discount off before tax', () => {
  expect(
    calculateCartTotals({
      lines: [buildLine(800)],
      discount: buildDiscount('percent', 10_000),
    }),
  ).toMatchObject({discountCents: 80, taxCents: 64, totalCents: 784});
});

test('applies the order discount to what the line discounts leave', () => {
  expect(
    calculateCartTotals({
      lines: [
        buildLine(1000, {discount: buildDiscount('amount', 400)}),
        buildLine(400),
      ],
      discount: buildDiscount('percent', 50_000),
    }),
  ).toMatchObject({
    discountCents: 900,
    lines: [{discountCents: 700}, {discountCents: 200}],
  });
});

test('caps an amount discount at the subtotal', () => {
  expect(
    calculateCartTotals({
      lines: [buildLine(300)],
      discount: buildDiscount('amount', 500),
    }),
  ).toMatchObject({discountCents: 300, totalCents: 0});
});

const discountArbitrary = fc.option(
  fc.oneof(
    fc
      .integer({min: 1, max: 100_000})
      .map(value => buildDiscount('percent', value)),
    fc
      .integer({min: 1, max: 20_000})
      .map(value => buildDiscount('amount', value)),
  ),
);
const lineArbitrary = fc
  .record({
    unitPriceCents: fc.nat(5000),
    qty: fc.integer({min: 1, max: 24}),
    taxClass: fc.constantFrom('taxable', 'taxable_if_prepared', 'exempt'),
    modifiers: fc.subarray([TOASTED]),
    discount: discountArbitrary,
  })
  .map(fields => buildLine(fields.unitPriceCents, fields));
const cartArbitrary = fc.record({
  type: fc.constantFrom('dine_in', 'takeout'),
  lines: fc.array(lineArbitrary, {minLength: 1, maxLength: 12}),
  discount: discountArbitrary,
});

test('line shares add up to the order discount, tax and total', () => {
  fc.assert(
    fc.property(cartArbitrary, cart => {
      const {lines, discountCents, taxCents, totalCents} =
        calculateCartTotals(cart);
      const getNetCents = (line: OrderLine) =>
        calculateLineTotalCents(line) - line.discountCents;

      expect(sumBy(lines, line => line.discountCents)).toBe(discountCents);
      expect(sumBy(lines, line => line.taxCents)).toBe(taxCents);
      expect(sumBy(lines, getNetCents) + taxCents).toBe(totalCents);
      expect(Math.min(...lines.map(getNetCents))).toBeGreaterThanOrEqual(0);
    }),
    {seed: 4, numRuns: 500},
  );
});

test('line shares of an amount discount add up to exactly that amount', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 100, max: 5000}), {minLength: 1}),
      fc.integer({min: 1, max: 100}),
      (prices, value) => {
        const {lines} = calculateCartTotals({
          lines: prices.map(price => buildLine(price)),
          discount: buildDiscount('amount', value),
        });

        expect(sumBy(lines, line => line.discountCents)).toBe(value);
      },
    ),
    {seed: 4},
  );
});
