import {CATEGORY, SPREAD_GROUP} from '../../../test/builders';
import {findByName} from '../names';
import type {RecordOf, RecordType, TypedRecord} from '../types';
import {buildGroupSchema, getGroupFormValues} from './groupForm';
import {createModifierOption} from './records';
import {buildStarterMenu} from './starterMenu';

function listRecords<Type extends RecordType>(menu: TypedRecord[], type: Type) {
  return menu
    .filter(entry => entry.type === type)
    .map(entry => entry.record as RecordOf<Type>);
}

const MENU = buildStarterMenu();
const ITEMS = listRecords(MENU, 'menuItem');
const GROUPS = listRecords(MENU, 'modifierGroup');

test('each record precedes those that refer to it', () => {
  expect([...new Set(MENU.map(entry => entry.type))]).toEqual([
    'recipe',
    'category',
    'menuItem',
    'modifierGroup',
  ]);
});

test('12 of its 40 items are baked, each with a par and a recipe', () => {
  expect(ITEMS).toHaveLength(40);
  expect(
    ITEMS.filter(item => item.bakedProduct).map(
      item => item.parLevel > 0 && item.recipeId !== null,
    ),
  ).toEqual(Array(12).fill(true));
});

test('each option of the mixed dozen uses the stock of its bagel', () => {
  const {options} = findByName(GROUPS, 'Dozen mix')!;

  expect(
    options.map(
      option => ITEMS.find(item => item.id === option.stockItemId)?.name,
    ),
  ).toEqual(options.map(option => option.name));
});

test.each(GROUPS)('the editor accepts the group $name unchanged', group => {
  const edit = buildGroupSchema(group, GROUPS, 'USD').parse(
    getGroupFormValues(group, 'USD'),
  );

  expect(group).toMatchObject(edit);
});

test('reuses a recipe with the same name', () => {
  const recipe = {...listRecords(MENU, 'recipe')[0], name: 'classic  DOUGH'};

  const menu = buildStarterMenu({recipes: [recipe]});

  expect(listRecords(menu, 'recipe')).toHaveLength(5);
  expect(listRecords(menu, 'menuItem')[0].recipeId).toBe(recipe.id);
});

test('its categories follow the existing ones', () => {
  const menu = buildStarterMenu({categories: [{...CATEGORY, sortOrder: 4}]});

  expect(listRecords(menu, 'category')[0].sortOrder).toBe(5);
});

test('a group with the same name keeps its prices and links to the new items', () => {
  const options = [createModifierOption({name: 'Plain', priceDeltaCents: 10})];

  const menu = buildStarterMenu({
    groups: [{...SPREAD_GROUP, name: 'Dozen mix', options}],
  });

  const groups = listRecords(menu, 'modifierGroup');
  expect(groups).toHaveLength(8);
  expect(findByName(groups, 'Dozen mix')).toMatchObject({
    id: SPREAD_GROUP.id,
    options: [
      {priceDeltaCents: 10, stockItemId: listRecords(menu, 'menuItem')[0].id},
    ],
  });
});
