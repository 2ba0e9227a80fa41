import {buildIngredients, CLASSIC_RECIPE} from '../../../test/doughBuilders';
import {
  calculateExpectedPieces,
  calculateHydrationPct,
  formatWeight,
  isFlour,
  scaleIngredients,
} from './recipe';

function buildFormula(bakersPctByName: Record<string, string>) {
  return {
    ...CLASSIC_RECIPE,
    pieceWeightG: 100,
    ingredients: buildIngredients(bakersPctByName),
  };
}

test('2.5 kg of flour with 57% water, 2% salt and 1% yeast yields 40 pieces of 100 g', () => {
  expect(
    calculateExpectedPieces(
      buildFormula({Water: '57', Salt: '2', Yeast: '1'}),
      2500,
    ),
  ).toBe(40);
});

test.each<[Record<string, string>, string[]]>([
  [{}, ['Flour 10 kg']],
  [{' FLOUR ': '100'}, ['Flour 10 kg']],
  [{'High-gluten flour': '100'}, ['High-gluten flour 10 kg']],
  [
    {'Bread flour': '70', 'Whole wheat': '30'},
    ['Bread flour 7 kg', 'Whole wheat 3 kg'],
  ],
  [{'Rye flour': '20'}, ['Flour 8 kg', 'Rye flour 2 kg']],
  [{Flour: '80', Rye: '20'}, ['Flour 8 kg', 'Rye 2 kg']],
])(
  'counts flour once when the ingredients include %j',
  (flours, expectedRows) => {
    const formula = buildFormula({Water: '60', ...flours});

    const rows = scaleIngredients(formula, 10_000).map(
      ({name, weightMg}) => `${name} ${formatWeight(weightMg)}`,
    );

    expect(rows).toEqual([...expectedRows, 'Water 6 kg']);
    expect(calculateExpectedPieces(formula, 10_000)).toBe(160);
  },
);

test.each([
  'Vital wheat gluten',
  'Wheat germ',
  'Sunflower seeds',
  'Rye starter',
])('%s is not flour', name => {
  expect(isFlour({name})).toBe(false);
});

test('hydration is the sum of the water ingredients', () => {
  expect(
    calculateHydrationPct(
      buildIngredients({'Ice water': '50.1', Water: '7.2', Watermelon: '5'}),
    ),
  ).toBe('57.3');
});

test.each([
  [1_425_000, '1.425 kg'],
  [100_000, '0.1 kg'],
  [25_000, '25 g'],
  [7_500, '7.5 g'],
  [5, '0.005 g'],
])('formats %i mg as %s', (weightMg, expected) => {
  expect(formatWeight(weightMg)).toBe(expected);
});
