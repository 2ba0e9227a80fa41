import {isEqual, setIncluded} from './collections';

test('including a value twice adds it once', () => {
  expect(setIncluded(['a'], ['a', 'b'], true)).toEqual(['a', 'b']);
});

test.each([
  [{a: 1, b: [2]}, {b: [2], a: 1}, true],
  [[1, 2], [2, 1], false],
  [[1], [1, 2], false],
  [{a: null}, {a: {}}, false],
])('isEqual(%j, %j) is %s', (first, second, expected) => {
  expect(isEqual(first, second)).toBe(expected);
});
