import {suggestCashAmounts} from './cashSuggestions';

test('suggests the next three distinct round amounts', () => {
  expect(suggestCashAmounts(871, 'USD')).toEqual([900, 1000, 2000]);
});

test('does not suggest the exact total', () => {
  expect(suggestCashAmounts(2000, 'USD')).toEqual([5000, 10000]);
});

test('sorts amounts when a larger denomination gives a smaller one', () => {
  expect(suggestCashAmounts(4500, 'USD')).toEqual([5000, 6000, 10000]);
});

test('uses the denominations of the currency', () => {
  expect(suggestCashAmounts(871, 'JPY')).toEqual([900, 1000, 5000]);
});

test('suggests nothing for a total of zero', () => {
  expect(suggestCashAmounts(0, 'USD')).toEqual([]);
});
