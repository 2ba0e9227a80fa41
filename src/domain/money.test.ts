import fc from 'fast-check';
import {
  formatCompactMoney,
  formatMoney,
  formatMoneyInput,
  formatSignedMoney,
  MAX_PRICE_CENTS,
  parseMoney,
} from './money';

test.each([
  ['8.71', 871],
  ['8,71', 871],
  ['$8.71', 871],
  [' $ 8.71 ', 871],
  ['8', 800],
  ['8.5', 850],
  ['.5', 50],
  ['19.99', 1999],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ["1'234.50", 123450],
  ['-0.50', -50],
  ['+1.50', 150],
  ['-0', 0],
])('parses the price %j as %i cents', (text, expectedCents) => {
  expect(parseMoney(text, 'USD')).toBe(expectedCents);
});

test.each(['', '$', 'free', '8.715', '1,234', '8.7.1', '1e3', '--1', '€8.71'])(
  'refuses the price %j',
  text => {
    expect(parseMoney(text, 'USD')).toBeNull();
  },
);

test.each([
  ['¥1,234', 1234],
  ['500', 500],
  ['5.5', null],
])('parses %j in a currency without decimals as %j', (text, expected) => {
  expect(parseMoney(text, 'JPY')).toBe(expected);
});

test.each([
  [871, 'USD', '$8.71'],
  [5, 'USD', '$0.05'],
  [0, 'EUR', '€0.00'],
  [-129, 'USD', '−$1.29'],
  [123456789, 'GBP', '£1,234,567.89'],
  [1500, 'JPY', '¥1,500'],
] as const)('formats %i in %s as %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

test('formats an input without symbol or grouping', () => {
  expect(formatMoneyInput(123450, 'USD')).toBe('1234.50');
});

test.each([
  [2000, '$20'],
  [2050, '$20.50'],
])('formats %i compactly as %s', (cents, expected) => {
  expect(formatCompactMoney(cents, 'USD')).toBe(expected);
});

test.each([
  [150, '+$1.50'],
  [0, '$0.00'],
  [-50, '−$0.50'],
])('formats %i with its sign as %s', (cents, expected) => {
  expect(formatSignedMoney(cents, 'USD')).toBe(expected);
});

test('parses every formatted amount back to its value', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -MAX_PRICE_CENTS, max: MAX_PRICE_CENTS}),
      fc.constantFrom('USD', 'CHF', 'JPY'),
      (cents, currency) => {
        expect(parseMoney(formatMoney(cents, currency), currency)).toBe(cents);
      },
    ),
    {seed: 1},
  );
});
