import {groupItemsByCategory} from '../../domain/menu/categories';
import {listInMenuOrder} from '../../domain/menu/sortOrders';
import type {ModifierGroup} from '../../domain/types';
import {createSelector} from '../createSelector';
import {createListSelector, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';

export const selectCategories = createSelector(
  [createListSelector('category')],
  categories => listInMenuOrder(categories),
);

export const selectMenuItems = createSelector(
  [createListSelector('menuItem')],
  items => listInMenuOrder(items),
);

export const selectModifierGroups = createSelector(
  [createListSelector('modifierGroup')],
  groups => listInMenuOrder(groups),
);

export const selectActiveItems = createSelector([selectMenuItems], items =>
  items.filter(item => item.active),
);

/** Every category with all of its items, inactive ones included. */
export const selectCategoriesWithItems = createSelector(
  [createListSelector('category'), selectMenuItems],
  groupItemsByCategory,
);

/** The categories that have something to sell, each with its active items. */
export const selectSellableCategories = createSelector(
  [createListSelector('category'), selectActiveItems],
  (categories, items) =>
    groupItemsByCategory(categories, items).filter(
      category => category.items.length > 0,
    ),
);

export function selectItemModifierGroups(
  state: RootState,
  itemId: string,
): ModifierGroup[] {
  return selectModifierGroups(state).filter(group =>
    group.itemIds.includes(itemId),
  );
}

export const selectBakedItems = createSelector([selectActiveItems], items =>
  items.filter(item => item.bakedProduct),
);

export const selectDiscountPresets = createSelector(
  [createListSelector('discountPreset')],
  presets => listInMenuOrder(presets),
);

/** The device holds only recent orders, so false does not mean that the item was never sold. */
export function selectHasLocalOrders(
  state: RootState,
  itemId: string,
): boolean {
  return [...selectTable(state, 'order').values()].some(order =>
    order.lines.some(line => line.itemId === itemId),
  );
}
