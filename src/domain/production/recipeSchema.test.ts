import {buildIngredients} from '../../../test/doughBuilders';
import {
  buildRecipeSchema,
  parseBakersPct,
  type RecipeInput,
} from './recipeSchema';

function listErrors(fields: Partial<RecipeInput>) {
  const {error} = buildRecipeSchema([{name: 'Égg dough'}]).safeParse({
    name: 'Classic',
    ingredients: [],
    pieceWeightG: '110',
    minRetardH: '12',
    maxRetardH: '36',
    ...fields,
  });
  return error?.issues.map(
    ({path, message}) => `${path.join('.')}: ${message}`,
  );
}

test.each([
  ['1,8', '1.8'],
  ['1.80 %', '1.8'],
  ['.5', '0.5'],
  ['0', null],
  ['570', null],
  ['1.2345', null],
])('parses the percentage %j as %j', (text, expected) => {
  expect(parseBakersPct(text)).toBe(expected);
});

test.each<[Record<string, string>, string]>([
  [
    {'Bread flour': '100', 'Rye flour': '20'},
    'ingredients.1.bakersPct: The flours add up to 120%. Together they must make 100%.',
  ],
  [
    {Flour: '80'},
    'ingredients.0.bakersPct: The flours add up to 80%. Together they must make 100%.',
  ],
  [
    {'Mill No. 1': '100'},
    'ingredients.0.bakersPct: Flour is already the 100%. If this is your flour, turn on “Part of the flour”.',
  ],
  [
    {Salt: '2', 'salt ': '1'},
    'ingredients.1.name: This ingredient is already listed.',
  ],
])('rejects the ingredients %j', (bakersPctByName, expected) => {
  expect(listErrors({ingredients: buildIngredients(bakersPctByName)})).toEqual([
    expected,
  ]);
});

test('rejects a name that differs from another only by case or accents', () => {
  expect(listErrors({name: 'egg dough'})).toEqual([
    'name: Another recipe already has this name.',
  ]);
});

test('rejects a maximum retard below the minimum', () => {
  expect(listErrors({maxRetardH: '11'})).toEqual([
    'maxRetardH: This can’t be less than the shortest time.',
  ]);
});
