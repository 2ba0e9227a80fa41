import type {ModifierOption} from '../../domain/types';
import {createSelector} from '../createSelector';
import {
  selectModifierGroups,
  selectSellableCategories,
} from '../menu/selectors';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';

/** A menu item or a modifier option. */
export type Sellable = Pick<ModifierOption, 'id' | 'name'> &
  Partial<Pick<ModifierOption, 'stockItemId'>>;

/** An option that uses a stock item shares that item's flag, so the two sell out together. */
export function getSoldOutFlagId({id, stockItemId}: Sellable): string {
  return stockItemId ?? id;
}

export function selectIsSoldOut(
  state: RootState,
  sellable: Sellable,
  businessDate: string,
): boolean {
  return (
    selectRecord(state, 'soldOutFlag', getSoldOutFlagId(sellable))
      ?.soldOutDate === businessDate
  );
}

/** The items and options that have their own flag, each with its category's or group's name. */
export const selectSellables = createSelector(
  [selectSellableCategories, selectModifierGroups],
  (categories, groups): (Sellable & {groupName: string})[] => [
    ...categories.flatMap(category =>
      category.items.map(({id, name}) => ({
        id,
        name,
        groupName: category.name,
      })),
    ),
    ...groups.flatMap(group =>
      group.options
        .filter(option => option.stockItemId === null)
        .map(({id, name}) => ({id, name, groupName: group.name})),
    ),
  ],
);
