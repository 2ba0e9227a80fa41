import fc from 'fast-check';
import Papa from 'papaparse';
import {applyRecords, EMPTY_MENU, importCsv} from '../../../../test/menuImport';
import {groupItemsByCategory} from '../categories';
import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from '../records';
import {buildStarterMenu} from '../starterMenu';
import {formatMenuCsv} from './exportMenu';
import type {Menu} from './types';

/** A menu in which every record is called `name`. */
function buildMenu(name: string): Menu {
  const category = createCategory({name});
  const item = createMenuItem({
    name,
    categoryId: category.id,
    priceCents: 123456,
    active: false,
    allergens: ['tree_nut', 'wheat'],
    weekdayPars: [0, 1, 2, 3, 4, 5, 9999],
  });
  const option = createModifierOption({
    name,
    priceDeltaCents: -50,
    stockItemId: item.id,
  });
  return {
    categories: [
      createCategory({name: 'Without items', sortOrder: -1}),
      category,
    ],
    items: [item],
    groups: [
      createModifierGroup({name, options: [option], itemIds: [item.id]}),
    ],
    recipes: [],
  };
}

/** Replaces ids with names, and sort orders with array order. */
function normalizeMenu({categories, items, groups, recipes}: Menu): unknown {
  const namesById = new Map(
    [...categories, ...items, ...recipes].map(({id, name}) => [id, name]),
  );
  return JSON.parse(
    JSON.stringify([groupItemsByCategory(categories, items), groups, recipes]),
    (key, value) =>
      key === 'id' || key === 'sortOrder'
        ? undefined
        : (namesById.get(value) ?? value),
  );
}

const STARTER_MENU = applyRecords(EMPTY_MENU, buildStarterMenu());

test('an export changes nothing in the store that it came from', () => {
  const {records, entries, notes} = importCsv(
    formatMenuCsv(STARTER_MENU, 'USD'),
    STARTER_MENU,
  );

  expect([records, notes]).toEqual([[], []]);
  expect(new Set(entries.map(entry => entry.outcome))).toEqual(
    new Set(['unchanged']),
  );
});

test('an export keeps which ingredients are flour', () => {
  const ingredients = [
    {name: 'Sir Lancelot', bakersPct: '100', isFlour: true},
    {name: 'Malt flour', bakersPct: '2', isFlour: false},
    {name: 'Water', bakersPct: '57'},
  ];
  const recipes = STARTER_MENU.recipes.map(recipe => ({
    ...recipe,
    ingredients,
  }));

  const {menu} = importCsv(formatMenuCsv({...STARTER_MENU, recipes}, 'USD'));

  expect(menu.recipes[0].ingredients).toStrictEqual(ingredients);
});

test('an export gives an empty store the same menu', () => {
  const {menu} = importCsv(formatMenuCsv(STARTER_MENU, 'USD'));

  expect(normalizeMenu(menu)).toEqual(normalizeMenu(STARTER_MENU));
});

test('any name survives an export and import', () => {
  const nameArbitrary = fc
    .string({unit: fc.constantFrom(...'=+-@\'",;| 1aé€🥯')})
    .map(name => name.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(nameArbitrary, name => {
      const menu = buildMenu(name);

      expect(normalizeMenu(importCsv(formatMenuCsv(menu, 'USD')).menu)).toEqual(
        normalizeMenu(menu),
      );
    }),
    {seed: 1, numRuns: 200},
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+ Lox', "'+ Lox"],
  ['-1+1', "'-1+1"],
  ['@home', "'@home"],
  ['Café €', 'Café €'],
])('writes the name %s as the text %s', (name, expectedCell) => {
  const [, , itemRow] = Papa.parse<string[]>(
    formatMenuCsv(buildMenu(name), 'USD'),
    {delimiter: ','},
  ).data;

  expect(itemRow.slice(0, 5)).toEqual([
    expectedCell,
    expectedCell,
    '1234.56',
    'Item',
    expectedCell,
  ]);
});

test('starts with a byte order mark', () => {
  expect(formatMenuCsv(EMPTY_MENU, 'USD')).toMatch(
    /^\uFEFFName,Category,Price,/,
  );
});
