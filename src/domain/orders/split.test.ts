import {getNextPart, splitByAmount, splitEvenly} from './split';

test('gives the odd cents of an even split to the first parts', () => {
  expect(splitEvenly(871, 4)).toEqual([218, 218, 218, 217]);
});

test('splits an amount off from the rest', () => {
  expect(splitByAmount(871, 500)).toEqual([500, 371]);
});

test.each([
  [1000, {amountCents: 334, number: 1, count: 3}],
  [666, {amountCents: 333, number: 2, count: 3}],
  [400, {amountCents: 67, number: 2, count: 3}],
  [333, {amountCents: 333, number: 3, count: 3}],
])('finds the next part with %i cents due', (dueCents, expected) => {
  expect(getNextPart([334, 333, 333], dueCents)).toEqual(expected);
});

test('charges everything that is due without a split', () => {
  expect(getNextPart([], 871)).toEqual({amountCents: 871, number: 1, count: 1});
});
