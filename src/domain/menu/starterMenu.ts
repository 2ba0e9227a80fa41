import {createId} from '../ids';
import type {MenuItem, ModifierGroup, TypedRecord} from '../types';
import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from './records';
import {STARTER_CATEGORIES} from './starter/categories';
import {STARTER_GROUPS, type StarterGroup} from './starter/groups';
import {STARTER_RECIPES} from './starter/recipes';

interface ItemEntry {
  item: MenuItem;
  groupKeys: string[];
}

function buildGroups(entries: ItemEntry[]): ModifierGroup[] {
  return Object.entries<StarterGroup>(STARTER_GROUPS).map(
    ([key, group], sortOrder) =>
      createModifierGroup({
        ...group,
        sortOrder,
        itemIds: entries
          .filter(({groupKeys}) => groupKeys.includes(key))
          .map(({item}) => item.id),
        options: group.options.map(({stockItemName, ...fields}) =>
          createModifierOption({
            ...fields,
            stockItemId:
              entries.find(({item}) => item.name === stockItemName)?.item.id ??
              null,
          }),
        ),
      }),
  );
}

/** Builds the chain's menu and recipes with new ids. Each record precedes those that refer to it. */
export function buildStarterMenu(): TypedRecord[] {
  const recipesByKey = Object.fromEntries(
    Object.entries(STARTER_RECIPES).map(([key, formula]) => [
      key,
      {id: createId(), ...formula, deletedAt: null},
    ]),
  );
  const categories = STARTER_CATEGORIES.map(({name}, sortOrder) =>
    createCategory({name, sortOrder}),
  );
  const entries = STARTER_CATEGORIES.flatMap(({items}, categoryIndex) =>
    items.map(({groupKeys = [], recipeKey, ...fields}, sortOrder) => ({
      groupKeys,
      item: createMenuItem({
        ...fields,
        sortOrder,
        categoryId: categories[categoryIndex].id,
        recipeId: recipeKey ? recipesByKey[recipeKey].id : null,
      }),
    })),
  );
  return [
    ...Object.values(recipesByKey).map(record => ({
      type: 'recipe' as const,
      record,
    })),
    ...categories.map(record => ({type: 'category' as const, record})),
    ...entries.map(({item}) => ({type: 'menuItem' as const, record: item})),
    ...buildGroups(entries).map(record => ({
      type: 'modifierGroup' as const,
      record,
    })),
  ];
}
