import {groupBy} from '../collections';
import {matchesQuery} from '../text';
import type {Category, MenuItem} from '../types';
import {listInMenuOrder} from './sortOrders';

export interface CategoryWithItems extends Category {
  items: MenuItem[];
}

/** A deleted category is included while it has items, as after another device added one. */
export function groupItemsByCategory(
  categories: Category[],
  items: MenuItem[],
): CategoryWithItems[] {
  const itemsByCategoryId = groupBy(items, item => item.categoryId);
  return listInMenuOrder(
    categories.map(category => ({
      ...category,
      deletedAt: itemsByCategoryId.has(category.id) ? null : category.deletedAt,
      items: itemsByCategoryId.get(category.id) ?? [],
    })),
  );
}

/** Keeps the items whose name or category matches `query`, and drops empty categories. */
export function searchCategories(
  categories: CategoryWithItems[],
  query: string,
): CategoryWithItems[] {
  return categories
    .map(category => ({
      ...category,
      items: category.items.filter(
        item => !query || matchesQuery(`${item.name} ${category.name}`, query),
      ),
    }))
    .filter(category => category.items.length > 0);
}
