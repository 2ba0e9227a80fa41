import {PLAIN} from '../../../test/bakeBuilders';
import {formatPieces, formatProductName} from './labels';

test.each([
  ['Whole wheat', 'Whole wheat bagel'],
  ['Whole wheat bagel', 'Whole wheat bagel'],
  ['Bialy', 'Bialy'],
])('%s is named %s in an alert', (name, expected) => {
  expect(
    formatProductName({...PLAIN, name, illustration: 'bagel-whole-wheat'}),
  ).toBe(expected);
});

test('a piece count groups its thousands', () => {
  expect([1, 1040].map(formatPieces)).toEqual(['1 piece', '1,040 pieces']);
});
