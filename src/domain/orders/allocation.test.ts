import {allocateCents} from './allocation';

test('gives leftover cents to the largest remainders', () => {
  expect(allocateCents(10, [100, 200, 400])).toEqual([1, 3, 6]);
});

test('gives a tied cent to the earlier weight', () => {
  expect(allocateCents(71, [400, 400])).toEqual([36, 35]);
});

test('gives nothing to a weight of zero', () => {
  expect(allocateCents(1, [0, 5, 5])).toEqual([0, 1, 0]);
  expect(allocateCents(0, [0, 0])).toEqual([0, 0]);
});

test('stays exact when cents times weight exceeds the safe integer range', () => {
  expect(allocateCents(99_999_998, [99_999_997, 2])).toEqual([99_999_996, 2]);
});
