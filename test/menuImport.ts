import {listInMenuOrder} from '../src/domain/menu/sortOrders';
import {
  parseMenuTable,
  readMenuFile,
} from '../src/domain/menu/transfer/parseMenuFile';
import {planImport} from '../src/domain/menu/transfer/planImport';
import type {ColumnIndexes, Menu} from '../src/domain/menu/transfer/types';
import type {RecordOf, RecordType, TypedRecord} from '../src/domain/types';

export const EMPTY_MENU: Menu = {
  categories: [],
  items: [],
  groups: [],
  recipes: [],
};

export function readCsv(
  text: string,
  pickedColumns: Partial<ColumnIndexes> = {},
) {
  const table = parseMenuTable(text);
  return readMenuFile(
    table,
    {...table.detectedColumns, ...pickedColumns},
    'USD',
  );
}

/** Returns each item row as one flat object. */
export function readItems(
  text: string,
  pickedColumns?: Partial<ColumnIndexes>,
) {
  return readCsv(text, pickedColumns)
    .rows.filter(row => row.type === 'item')
    .map(({name, categoryName, fields}) => ({name, categoryName, ...fields}));
}

export function applyRecords(menu: Menu, records: TypedRecord[]): Menu {
  function mergeRecords<Type extends RecordType>(
    type: Type,
    existing: RecordOf<Type>[],
  ) {
    const saved = records
      .filter(entry => entry.type === type)
      .map(({record}) => record as RecordOf<Type>);
    return [
      ...new Map(
        [...existing, ...saved].map(record => [record.id, record]),
      ).values(),
    ];
  }
  return {
    categories: listInMenuOrder(mergeRecords('category', menu.categories)),
    items: listInMenuOrder(mergeRecords('menuItem', menu.items)),
    groups: listInMenuOrder(mergeRecords('modifierGroup', menu.groups)),
    recipes: mergeRecords('recipe', menu.recipes),
  };
}

/** Returns the plan, and the menu that results from it. */
export function importCsv(text: string, menu = EMPTY_MENU) {
  const plan = planImport(readCsv(text), menu, 'USD');
  return {...plan, menu: applyRecords(menu, plan.records)};
}
