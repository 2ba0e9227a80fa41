import type {TypedRecord} from '../types';
import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from './records';
import {STARTER_CATEGORIES, STARTER_GROUPS} from './starterMenuData';

/** Builds the chain's menu with new ids. Each record precedes those that refer to it. */
export function buildStarterMenu(): TypedRecord[] {
  const categories = STARTER_CATEGORIES.map(({name}, sortOrder) =>
    createCategory({name, sortOrder}),
  );
  const entries = STARTER_CATEGORIES.flatMap(({items}, categoryIndex) =>
    items.map(({groupKeys = [], ...fields}, sortOrder) => ({
      groupKeys: new Set<string>(groupKeys),
      item: createMenuItem({
        ...fields,
        sortOrder,
        categoryId: categories[categoryIndex].id,
      }),
    })),
  );
  const groups = Object.entries(STARTER_GROUPS).map(([key, group], sortOrder) =>
    createModifierGroup({
      ...group,
      sortOrder,
      options: group.options.map(createModifierOption),
      itemIds: entries
        .filter(({groupKeys}) => groupKeys.has(key))
        .map(({item}) => item.id),
    }),
  );
  return [
    ...categories.map(record => ({type: 'category' as const, record})),
    ...entries.map(({item}) => ({type: 'menuItem' as const, record: item})),
    ...groups.map(record => ({type: 'modifierGroup' as const, record})),
  ];
}
