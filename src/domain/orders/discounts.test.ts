import {formatDiscountValue, parseDiscountValue} from './discounts';

test.each([
  ['10', 'percent', 10_000],
  [' 12,5 % ', 'percent', 12_500],
  ['100%', 'percent', 100_000],
  ['100.001', 'percent', null],
  ['0', 'percent', null],
  ['$2', 'amount', 200],
  ['1,50', 'amount', 150],
  ['-1', 'amount', null],
  ['5%', 'amount', null],
  ['', 'amount', null],
] as const)('parses "%s" as %s to %s', (text, kind, expected) => {
  expect(parseDiscountValue(text, kind, 'USD')).toBe(expected);
});

test('formats a percent without trailing zeros, and an amount as money', () => {
  expect(formatDiscountValue({kind: 'percent', value: 12_500}, 'USD')).toBe(
    '12.5%',
  );
  expect(formatDiscountValue({kind: 'amount', value: 200}, 'USD')).toBe(
    '$2.00',
  );
});
