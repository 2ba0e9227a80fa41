import {
  divideRoundingHalfUp,
  formatDecimal,
  parseDecimal,
  scaleDecimal,
} from './decimal';

test.each([
  ['2.5', 3, 2500],
  ['2,5', 3, 2500],
  [' 7 ', 0, 7],
  ['7.', 2, 700],
  ['007', 0, 7],
  ['1.005', 3, 1005],
])('parses %j with %i decimals as %i', (text, fractionDigits, expected) => {
  expect(parseDecimal(text, fractionDigits)).toBe(expected);
});

test.each(['', '.', '-1', '1.234', '1 2', '0x10', 'Infinity', '1234567890'])(
  'refuses %j with 2 decimals',
  text => {
    expect(parseDecimal(text, 2)).toBeNull();
  },
);

test('formats a value with all of its decimals', () => {
  expect(formatDecimal(8250, 3)).toBe('8.250');
});

test('scales a decimal that has no exact binary form', () => {
  expect(scaleDecimal('1.005', 3)).toBe(1005);
});

test.each([
  [14, 1],
  [15, 2],
  [25, 3],
  [0, 0],
])('rounds %i tenths to %i', (dividend, expected) => {
  expect(divideRoundingHalfUp(dividend, 10)).toBe(expected);
});
