import {groupBy, setIncluded} from '../../collections';
import {findByName} from '../../names';
import {normalizeText} from '../../text';
import type {ModifierGroup, ModifierOption} from '../../types';
import {
  findRuleViolation,
  MAX_ITEM_COUNT,
  MAX_OPTION_COUNT,
} from '../groupForm';
import {createModifierGroup, createModifierOption} from '../records';
import {listMatchingItems} from './applyItemRows';
import {quoteCell, RowError} from './cells';
import {GROUP_COLUMNS} from './columns';
import type {MenuDraft} from './MenuDraft';
import type {MenuRow} from './types';

type ModifierRow = MenuRow<'group' | 'option'>;

function getGroupName(row: ModifierRow): string {
  return row.type === 'group' ? row.name : row.groupName;
}

function findStockItemId(
  draft: MenuDraft,
  {stockItemName, stockCategoryName}: MenuRow<'option'>,
): string {
  const items = listMatchingItems(draft, stockItemName, stockCategoryName);
  if (items.length !== 1) {
    throw new RowError(
      `Its stock item ${quoteCell(stockItemName)} must match exactly one item on the menu.`,
    );
  }
  return items[0].id;
}

/** Adds or replaces the row's option in `options`. */
function applyOption(
  draft: MenuDraft,
  options: ModifierOption[],
  row: MenuRow<'option'>,
): ModifierOption {
  const existing = findByName(options, row.name);
  if (!existing && options.length >= MAX_OPTION_COUNT) {
    throw new RowError(
      `A modifier group can have up to ${MAX_OPTION_COUNT} options.`,
    );
  }
  const option = {
    ...(existing ?? createModifierOption({name: row.name})),
    ...row.fields,
  };
  if (row.stockItemName) {
    option.stockItemId = findStockItemId(draft, row);
  }
  options[existing ? options.indexOf(existing) : options.length] = option;
  return option;
}

function findGroupError(group: ModifierGroup): string | null {
  if (group.options.length === 0) {
    return 'The modifier group has no options.';
  }
  const violation = findRuleViolation(group);
  return (
    violation &&
    `Check “${GROUP_COLUMNS[violation.path[0]]?.header}” for the group ${quoteCell(group.name)}. ${violation.message}`
  );
}

/** Applies the rows of one group, or skips them all if the register could not use the result. */
function applyGroup(draft: MenuDraft, rows: ModifierRow[]): void {
  const name = getGroupName(rows[0]);
  const original =
    draft.groups.listByName(name)[0] ??
    createModifierGroup({
      name,
      options: [],
      sortOrder: draft.allocateSortOrder(),
    });
  const group = {...original, options: [...original.options]};
  const rowsByName = groupBy(
    rows,
    row => `${row.type}:${normalizeText(row.name)}`,
  );
  for (const [row, ...repeats] of rowsByName.values()) {
    draft.applyRow(row, () =>
      row.type === 'group'
        ? Object.assign(group, row.fields)
        : applyOption(draft, group.options, row),
    );
    draft.skipRows(repeats, `It repeats row ${row.rowNumber}.`);
  }
  const error = findGroupError(group);
  if (error) {
    draft.skipRows(
      rows.filter(row => draft.recordIdsByRow.has(row)),
      error,
    );
  } else {
    draft.groups.putRecord(group);
  }
}

/** Applies the modifier group and option rows. The items must be applied first. */
export function applyGroupRows(draft: MenuDraft, rows: MenuRow[]): void {
  const modifierRows = rows.filter(
    row => row.type === 'group' || row.type === 'option',
  );
  for (const groupRows of groupBy(modifierRows, row =>
    normalizeText(getGroupName(row)),
  ).values()) {
    applyGroup(draft, groupRows);
  }
}

/** Adds each applied item to the groups that its row names. Returns the groups that are missing or full. */
export function linkItemsToGroups(
  draft: MenuDraft,
  rows: MenuRow<'item'>[],
): {name: string}[] {
  const links = rows.flatMap(row => {
    const itemId = draft.recordIdsByRow.get(row);
    return itemId && row.groupNames
      ? row.groupNames.map(name => ({name, itemId}))
      : [];
  });
  const unlinkedGroups = [];
  for (const [name, groupLinks] of groupBy(links, link =>
    normalizeText(link.name),
  )) {
    const [group] = draft.groups.listByName(name);
    const itemIds = setIncluded(
      group?.itemIds ?? [],
      groupLinks.map(link => link.itemId),
      true,
    );
    if (group && itemIds.length <= MAX_ITEM_COUNT) {
      draft.groups.putRecord({...group, itemIds});
    } else {
      unlinkedGroups.push(groupLinks[0]);
    }
  }
  return unlinkedGroups;
}
