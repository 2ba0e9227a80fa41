import {sortBy} from '../../collections';
import {formatMoney} from '../../money';
import {summarizeNames} from '../../names';
import {joinDetails} from '../../text';
import type {Currency} from '../../types';
import {applyGroupRows, linkItemsToGroups} from './applyGroupRows';
import {applyItemRows} from './applyItemRows';
import {type Cells, HEADERS, ITEM_COLUMNS, ROW_TYPE_COLUMN} from './columns';
import {MenuDraft} from './MenuDraft';
import {MenuFormatter} from './MenuFormatter';
import type {ImportEntry, ImportPlan, Menu, MenuFile, MenuRow} from './types';

/** Maps the id of every record and option in `menu` to its cells. */
function formatRecords(menu: Menu, currency: Currency): Map<string, Cells> {
  const formatter = new MenuFormatter(menu, cents =>
    formatMoney(cents, currency),
  );
  return new Map([
    ...[...menu.categories, ...menu.recipes].map(({id}) => [id, {}] as const),
    ...menu.items.map(item => [item.id, formatter.formatItem(item)] as const),
    ...menu.groups.map(
      group => [group.id, formatter.formatGroup(group)] as const,
    ),
    ...menu.groups
      .flatMap(group => group.options)
      .map(option => [option.id, formatter.formatOption(option)] as const),
  ]);
}

function summarizeRow(row: MenuRow, cells: Cells): string {
  switch (row.type) {
    case 'item':
      return joinDetails(
        cells[HEADERS.category],
        cells[HEADERS.price],
        cells[ITEM_COLUMNS.taxClass.header],
        row.fields.active === false && 'Inactive',
      );
    case 'option':
      return joinDetails(`Option of ${row.groupName}`, cells[HEADERS.price]);
    default:
      return ROW_TYPE_COLUMN.formatCell(row.type);
  }
}

function compareCells(
  row: MenuRow,
  before: Cells | undefined,
  after: Cells = {},
): Pick<ImportEntry, 'outcome' | 'detail'> {
  if (!before) {
    return {outcome: 'added', detail: summarizeRow(row, after)};
  }
  const changes = Object.keys(after)
    .filter(header => before[header] !== after[header])
    .map(header => `${header}: ${before[header] || 'none'} → ${after[header]}`);
  return changes.length > 0
    ? {outcome: 'changed', detail: joinDetails(...changes)}
    : {outcome: 'unchanged', detail: summarizeRow(row, after)};
}

function listMissingRecipes(
  draft: MenuDraft,
  rows: MenuRow<'item'>[],
): {name: string}[] {
  return [...new Set(rows.flatMap(row => row.recipeName || []))]
    .filter(name => draft.recipes.listByName(name).length === 0)
    .map(name => ({name}));
}

function buildNotes(label: string, records: {name: string}[]): string[] {
  return records.length > 0 ? [`${label}: ${summarizeNames(records)}.`] : [];
}

/** Computes the records that importing `file` into `menu` saves. It never removes anything. */
export function planImport(
  file: MenuFile,
  menu: Menu,
  currency: Currency,
): ImportPlan {
  const draft = new MenuDraft(menu);
  const itemRows = file.rows.filter(row => row.type === 'item');
  applyItemRows(draft, file.rows);
  applyGroupRows(draft, file.rows);
  const unlinkedGroups = linkItemsToGroups(draft, itemRows);

  const cellsBefore = formatRecords(menu, currency);
  const cellsAfter = formatRecords(draft.getMenu(), currency);
  const appliedEntries = [...draft.recordIdsByRow].map(([row, id]) => ({
    rowNumber: row.rowNumber,
    name: row.name,
    ...compareCells(row, cellsBefore.get(id), cellsAfter.get(id)),
  }));
  const skippedEntries = [...file.skipped, ...draft.skipped].map(
    ({rowNumber, name, reason}): ImportEntry => ({
      rowNumber,
      name,
      outcome: 'skipped',
      detail: reason,
    }),
  );
  return {
    records: draft.listModifiedRecords(),
    entries: sortBy(
      [...appliedEntries, ...skippedEntries],
      entry => entry.rowNumber,
    ),
    notes: [
      ...file.notes,
      ...buildNotes(
        'Recipes left out because they weren’t found',
        listMissingRecipes(draft, itemRows),
      ),
      ...buildNotes(
        'Modifier groups left out because they weren’t found or are full',
        unlinkedGroups,
      ),
    ],
  };
}
