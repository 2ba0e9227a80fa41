import fc from 'fast-check';
import {applyRecords, EMPTY_MENU, importCsv} from '../../../../test/menuImport';
import {findByName} from '../../names';
import {buildStarterMenu} from '../starterMenu';

const STARTER_MENU = applyRecords(EMPTY_MENU, buildStarterMenu());

test('sorts rows into added, changed, unchanged and skipped', () => {
  const {menu} = importCsv('Name,Category,Price\nTea,Drinks,2\nCafé,Drinks,3');

  const {entries} = importCsv(
    'Name,Category,Price\nLox,Deli,9\nTEA,drinks,2.25\nCafe,Drinks,3\nlox,Deli,8',
    menu,
  );

  expect(entries.map(Object.values)).toEqual([
    [2, 'Lox', 'added', 'Deli · $9.00 · Taxable'],
    [3, 'TEA', 'changed', 'Price: $2.00 → $2.25'],
    [4, 'Cafe', 'unchanged', 'Drinks · $3.00 · Taxable'],
    [5, 'lox', 'skipped', 'It repeats row 2.'],
  ]);
});

test('keeps the fields whose columns are missing or empty', () => {
  const {records} = importCsv(
    'Name,Price,Allergens\nSesame,9.99,',
    STARTER_MENU,
  );

  expect(records).toEqual([
    {
      type: 'menuItem',
      record: {...findByName(STARTER_MENU.items, 'Sesame'), priceCents: 999},
    },
  ]);
});

test('a name in two categories is two items, and a row without a category matches neither', () => {
  const {menu} = importCsv(
    'Name,Category,Price\nPlain,Bagels,2\nPlain,Spreads,5',
  );

  expect(menu.items.map(item => item.illustration)).toEqual([
    'bagel-plain',
    'spread',
  ]);
  expect(importCsv('Name,Price\nPlain,3', menu).entries).toMatchObject([
    {
      outcome: 'skipped',
      detail: 'Several items have this name. Give the row a category.',
    },
  ]);
});

test('importing any file a second time saves nothing', () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('Plain', 'PLAIN', 'Size', 'Rugelach'),
    fc.constantFrom('', 'Bagels', 'Deli', 'Uncategorized'),
    fc.constantFrom('', '1', '2'),
    fc.constantFrom(
      '',
      'Item',
      'Category',
      'Modifier group',
      'Modifier option',
    ),
    fc.constantFrom('', 'Size', 'Plain'),
  );
  fc.assert(
    fc.property(fc.array(rowArbitrary), rows => {
      const text = [
        'Name,Category,Price,Row type,Modifier groups',
        ...rows,
      ].join('\n');

      expect(
        importCsv(text, importCsv(text, STARTER_MENU).menu).records,
      ).toEqual([]);
    }),
    {seed: 1},
  );
});

test('skips every row of a modifier group whose rule cannot be met', () => {
  const {records, entries} = importCsv(
    'Name,Price,Row type,Modifier groups,At least,At most\nSize,,Modifier group,,2,2\nLarge,1,Modifier option,Size',
  );

  expect(records).toEqual([]);
  expect(entries.map(entry => entry.outcome)).toEqual(['skipped', 'skipped']);
  expect(entries[0].detail).toContain('Check “At least” for the group “Size”.');
});

test('skips the options beyond a group’s hundredth', () => {
  const rows = Array.from(
    {length: 101},
    (_, index) => `Flavor ${index},0,Modifier option,Flavor`,
  );

  const {menu, entries} = importCsv(
    ['Name,Price,Row type,Modifier groups', ...rows].join('\n'),
  );

  expect(menu.groups[0].options).toHaveLength(100);
  expect(entries[100].detail).toBe(
    'A modifier group can have up to 100 options.',
  );
});

test('adds an item without the recipe and groups that do not exist, and says so', () => {
  const {menu, notes} = importCsv(
    'Name,Price,Recipe,Modifier groups\nRye,3,Rye dough,"Size, Milk"',
  );

  expect(menu.items).toMatchObject([{name: 'Rye', recipeId: null}]);
  expect(notes).toEqual([
    'Recipes left out because they weren’t found: Rye dough.',
    'Modifier groups left out because they weren’t found or are full: Size, Milk.',
  ]);
});

test('never changes an existing recipe', () => {
  const text = `Name,Price,Row type,Ingredients,Piece grams,Min cooler hours,Max cooler hours
Classic dough,,Recipe,Water 99%,50,1,2`;

  expect(importCsv(text, STARTER_MENU)).toMatchObject({
    records: [],
    entries: [{outcome: 'skipped'}],
  });
});
