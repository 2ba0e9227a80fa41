import {CLASSIC_RECIPE} from '../../../test/doughBuilders';
import {
  convertBatchSize,
  createBatchSize,
  parseFlourG,
  stepBatchSize,
} from './batchSize';
import {calculateExpectedPieces} from './recipe';

test.each([
  ['0.5', 500],
  ['2,5', 2500],
  [' 12 KG', 12_000],
  ['100', 100_000],
  ['0.499', null],
  ['100.001', null],
  ['-1', null],
  ['', null],
])('parses the flour weight %j as %j g', (text, expected) => {
  expect(parseFlourG(CLASSIC_RECIPE, {unit: 'kg', text})).toBe(expected);
});

test('every piece count within the limits scales to exactly that yield', () => {
  for (let pieceCount = 8; pieceCount <= 1481; pieceCount++) {
    const flourG = parseFlourG(
      CLASSIC_RECIPE,
      createBatchSize('pieces', pieceCount),
    );
    expect(calculateExpectedPieces(CLASSIC_RECIPE, flourG!)).toBe(pieceCount);
  }
});

test.each(['7', '1482', '12.5'])('rejects the piece count %s', text => {
  expect(parseFlourG(CLASSIC_RECIPE, {unit: 'pieces', text})).toBeNull();
});

test.each([
  ['2,5', 1, '3.5'],
  ['1', -1, '0.5'],
  ['99.5', 1, '100'],
  ['', 1, '1'],
] as const)('steps %j kg by %i to %s', (text, direction, expected) => {
  expect(
    stepBatchSize(CLASSIC_RECIPE, {unit: 'kg', text}, direction).text,
  ).toBe(expected);
});

test('converts a flour weight to its piece count', () => {
  expect(
    convertBatchSize(CLASSIC_RECIPE, {unit: 'kg', text: '10'}, 'pieces'),
  ).toEqual({unit: 'pieces', text: '148'});
});
