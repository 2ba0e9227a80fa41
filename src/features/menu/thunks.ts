import {setIncluded} from '../../domain/collections';
import {mergeFields} from '../../domain/edits';
import type {ItemEdit} from '../../domain/menu/itemForm';
import {createCategory, createMenuItem} from '../../domain/menu/records';
import {
  getNextSortOrder,
  listReorderedRecords,
} from '../../domain/menu/sortOrders';
import {buildStarterMenu} from '../../domain/menu/starterMenu';
import {tagRecords} from '../../domain/tagRecords';
import type {MenuItem, ModifierGroup, TypedRecord} from '../../domain/types';
import {selectRecipes} from '../production/selectors';
import {selectRequiredRecord, selectTable} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk, RootState} from '../reduxStore';
import {
  selectCategories,
  selectHasLocalOrders,
  selectMenuItems,
  selectModifierGroups,
} from './selectors';

export type MenuRecordType =
  'category' | 'menuItem' | 'modifierGroup' | 'discountPreset';

export type TypedMenuRecord = Extract<TypedRecord, {type: MenuRecordType}>;

function selectNextSortOrder(state: RootState, type: MenuRecordType): number {
  return getNextSortOrder([...selectTable(state, type).values()]);
}

/** Saves nothing if the menu has items, as when another device has just loaded it. */
export function loadStarterMenu(): AppThunk {
  return saveRecords(state =>
    selectMenuItems(state).length > 0
      ? []
      : buildStarterMenu({
          categories: selectCategories(state),
          recipes: selectRecipes(state),
          groups: selectModifierGroups(state),
        }),
  );
}

/** Saves a new record after all others of its type. */
export function appendMenuRecord({type, record}: TypedMenuRecord): AppThunk {
  return saveRecords(state =>
    tagRecords(type, [
      {...record, sortOrder: selectNextSortOrder(state, type)},
    ]),
  );
}

/** Deactivates an item that has local orders. The server does the same for older orders. */
export function deleteMenuRecord(type: MenuRecordType, id: string): AppThunk {
  return saveRecords((state, {now}) => {
    const isSoldItem = type === 'menuItem' && selectHasLocalOrders(state, id);
    const fields = isSoldItem ? {active: false} : {deletedAt: now};
    return tagRecords(type, [
      {...selectRequiredRecord(state, type, id), ...fields},
    ]);
  });
}

export function reorderMenuRecords(
  type: MenuRecordType,
  orderedIds: string[],
): AppThunk {
  return saveRecords(state =>
    tagRecords(
      type,
      listReorderedRecords(
        orderedIds.map(id => selectRequiredRecord(state, type, id)),
      ),
    ),
  );
}

/** Returns the next version of each group that is in only one of the two id lists. */
function relinkGroups(
  groups: ModifierGroup[],
  itemId: string,
  originalIds: string[],
  editedIds: string[],
): ModifierGroup[] {
  return groups
    .filter(({id}) => originalIds.includes(id) !== editedIds.includes(id))
    .map(group => ({
      ...group,
      itemIds: setIncluded(
        group.itemIds,
        [itemId],
        editedIds.includes(group.id),
      ),
    }));
}

/** Saves an item with its new category and its group links. `original` is undefined for a new item. */
export function saveItem(
  original: MenuItem | undefined,
  originalGroupIds: string[],
  {newCategoryName, groupIds, baking, ...details}: ItemEdit,
): AppThunk {
  return saveRecords(state => {
    const newCategories = newCategoryName
      ? [
          createCategory({
            name: newCategoryName,
            sortOrder: selectNextSortOrder(state, 'category'),
          }),
        ]
      : [];
    const categoryId = newCategories[0]?.id ?? details.categoryId;
    const sortOrder =
      categoryId === original?.categoryId
        ? original.sortOrder
        : selectNextSortOrder(state, 'menuItem');
    const fields = {...details, ...baking, categoryId, sortOrder};
    const item = original
      ? mergeFields(
          selectRequiredRecord(state, 'menuItem', original.id),
          original,
          fields,
        )
      : createMenuItem(fields);
    const groups = relinkGroups(
      selectModifierGroups(state),
      item.id,
      originalGroupIds,
      groupIds,
    );
    return [
      ...tagRecords('category', newCategories),
      {type: 'menuItem', record: item},
      ...tagRecords('modifierGroup', groups),
    ];
  });
}
