import {calculateTipBaseCents, calculateTipCents} from './tips';

test.each([
  [871, 800],
  [436, 400],
])(
  'excludes the tax in a payment of %i from the tip base',
  (amountCents, expected) => {
    expect(
      calculateTipBaseCents({totalCents: 871, taxCents: 71}, amountCents),
    ).toBe(expected);
  },
);

test('rounds half a cent of a percent tip up', () => {
  expect(calculateTipCents({kind: 'percent', percent: 15}, 250)).toBe(38);
});

test('caps a percent tip at the largest that the server accepts', () => {
  expect(calculateTipCents({kind: 'percent', percent: 20}, 99_000_000)).toBe(
    9_999_999,
  );
});
