import {BAGEL, CATEGORY} from '../../../test/builders';
import {
  buildItemSchema,
  getItemFormValues,
  type ItemFormValues,
  NEW_CATEGORY_ID,
} from './itemForm';

const VALUES = getItemFormValues(BAGEL, [], 'USD');

function parseForm(values: Partial<ItemFormValues>, items = [BAGEL]) {
  return buildItemSchema({
    item: BAGEL,
    items,
    categories: [CATEGORY],
    currency: 'USD',
  }).safeParse({...VALUES, ...values});
}

test.each(['8.71', '8,71', '$8.71'])('parses the price %j', priceCents => {
  expect(parseForm({priceCents}).data?.priceCents).toBe(871);
});

test.each([
  [{priceCents: ''}, 'Enter a price such as 2.50.'],
  [{priceCents: '2.505'}, 'Enter a price such as 2.50.'],
  [{priceCents: '-1'}, 'A price can’t be negative.'],
  [{priceCents: '100000'}, 'The limit is $99,999.99.'],
  [{categoryId: NEW_CATEGORY_ID}, 'Enter a name.'],
  [
    {categoryId: NEW_CATEGORY_ID, newCategoryName: 'counter'},
    'This name is already in use.',
  ],
  [
    {bakedProduct: true, baking: {...VALUES.baking, ovenMinutes: '0'}},
    'Enter a whole number from 1 to 240.',
  ],
])('refuses %j', (values, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([{message}]);
});

test('ignores the baking fields of an item that is not baked', () => {
  expect(
    parseForm({baking: {...VALUES.baking, parLevel: 'x'}}).data?.baking,
  ).toBeNull();
});

test('an empty weekday uses the par, and a zero stays zero', () => {
  const baking = {
    ...VALUES.baking,
    parLevel: '60',
    weekdayPars: ['0', '', '', '', '', '90', ' '],
  };

  expect(
    parseForm({bakedProduct: true, hasWeekdayPars: true, baking}).data?.baking
      ?.weekdayPars,
  ).toEqual([0, 60, 60, 60, 60, 90, 60]);
});

test('an item stays editable if another device added one with its name', () => {
  expect(parseForm({}, [BAGEL, {...BAGEL, id: 'duplicate'}]).success).toBe(
    true,
  );
});
