import {BAGEL, buildCart, COFFEE, CREAM_CHEESE} from '../../../test/builders';
import {createLineModifier} from '../menu/modifiers';
import {
  addLine,
  createCart,
  createLine,
  findExceededLimit,
  isCartBlank,
  isCustomerMissing,
  removeLine,
} from './cart';
import {createCustomDiscount} from './discounts';

test('raises the quantity of a line for the same product', () => {
  expect(
    addLine(buildCart(), createLine(COFFEE, {qty: 2})).lines,
  ).toMatchObject([{qty: 3}]);
});

test.each([
  ['note', {note: 'No lid'}],
  ['price', {unitPriceCents: 350}],
  ['modifier', {modifiers: [createLineModifier(CREAM_CHEESE)]}],
  [
    'discount',
    {discount: createCustomDiscount({kind: 'amount', value: 50}, 'manager-id')},
  ],
])('keeps a line with a different %s separate', (_name, fields) => {
  expect(
    addLine(buildCart(), {...createLine(COFFEE), ...fields}).lines,
  ).toHaveLength(2);
});

test('starts a new line once a quantity reaches 999', () => {
  const cart = buildCart({lines: [createLine(COFFEE, {qty: 999})]});

  expect(addLine(cart, createLine(COFFEE)).lines).toMatchObject([
    {qty: 999},
    {qty: 1},
  ]);
});

test('removes only the given line', () => {
  const cart = addLine(buildCart(), createLine(BAGEL));

  expect(removeLine(cart, cart.lines[0].id).lines).toMatchObject([
    {nameSnapshot: 'Bagel'},
  ]);
});

test('requires a name for phone and scheduled pickups only', () => {
  expect(isCustomerMissing(buildCart({type: 'phone_pickup'}))).toBe(true);
  expect(
    isCustomerMissing(buildCart({dueAt: '2026-01-17T14:00:00.000Z'})),
  ).toBe(true);
  expect(isCustomerMissing(buildCart())).toBe(false);
});

test('a cart with only an allergy is not blank', () => {
  expect(isCartBlank(createCart())).toBe(true);
  expect(isCartBlank({...createCart(), allergies: ['egg']})).toBe(false);
});

test('names the limit that a cart exceeds', () => {
  const lines = Array.from({length: 201}, () => createLine(COFFEE));

  expect(
    findExceededLimit(buildCart({lines}), {
      subtotalCents: 100,
      totalCents: 100,
    }),
  ).toMatch('up to 200 lines');
  expect(
    findExceededLimit(buildCart(), {
      subtotalCents: 99_000_000,
      totalCents: 100_000_000,
    }),
  ).toMatch('total is too large');
  expect(
    findExceededLimit(buildCart(), {
      subtotalCents: 99_999_999,
      totalCents: 99_999_999,
    }),
  ).toBeNull();
});

test('a discount does not hide a subtotal over the limit', () => {
  expect(
    findExceededLimit(buildCart(), {subtotalCents: 100_000_000, totalCents: 0}),
  ).toMatch('total is too large');
});

test.each([
  [500, null],
  [501, 'One line can have up to 500 choices. Split Bagel over two lines.'],
])('a line with %i choices gets the message %j', (length, expected) => {
  const modifiers = Array.from({length}, () =>
    createLineModifier(CREAM_CHEESE),
  );
  const cart = buildCart({lines: [createLine(BAGEL, {modifiers})]});

  expect(findExceededLimit(cart, {subtotalCents: 100, totalCents: 100})).toBe(
    expected,
  );
});
