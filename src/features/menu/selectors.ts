import {groupBy} from '../../domain/collections';
import {listInMenuOrder} from '../../domain/menu/records';
import type {ModifierGroup} from '../../domain/types';
import {createSelector} from '../createSelector';
import {createListSelector} from '../records/selectors';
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

/**
 * The categories that have something to sell, each with its active items. A deleted
 * category is included if another device added an item to it in the meantime.
 */
export const selectSellableCategories = createSelector(
  [createListSelector('category'), selectActiveItems],
  (categories, items) => {
    const itemsByCategoryId = groupBy(items, item => item.categoryId);
    return listInMenuOrder(
      categories
        .map(category => ({
          ...category,
          deletedAt: null,
          items: itemsByCategoryId.get(category.id) ?? [],
        }))
        .filter(category => category.items.length > 0),
    );
  },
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
