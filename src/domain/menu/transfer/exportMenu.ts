import Papa from 'papaparse';
import {formatMoneyInput} from '../../money';
import type {Currency} from '../../types';
import {groupItemsByCategory} from '../categories';
import {escapeFormula} from './cells';
import {ALL_HEADERS, type Cells, HEADERS, ROW_TYPE_COLUMN} from './columns';
import {formatRecipe, MenuFormatter} from './MenuFormatter';
import type {Menu, RowType} from './types';

function buildRow(type: RowType, name: string, cells: Cells = {}): string[] {
  const row = {
    ...cells,
    [HEADERS.name]: name,
    [ROW_TYPE_COLUMN.header]: ROW_TYPE_COLUMN.formatCell(type),
  };
  return ALL_HEADERS.map(header => escapeFormula(row[header] ?? ''));
}

/** Returns `menu` as CSV, with the recipes that its items use. */
export function formatMenuCsv(menu: Menu, currency: Currency): string {
  const formatter = new MenuFormatter(menu, cents =>
    formatMoneyInput(cents, currency),
  );
  const itemRows = groupItemsByCategory(menu.categories, menu.items).flatMap(
    ({name, items}) =>
      items.length === 0
        ? [buildRow('category', name)]
        : items.map(item =>
            buildRow('item', item.name, formatter.formatItem(item)),
          ),
  );
  const groupRows = menu.groups.flatMap(group => [
    buildRow('group', group.name, formatter.formatGroup(group)),
    ...group.options.map(option =>
      buildRow('option', option.name, {
        ...formatter.formatOption(option),
        [HEADERS.groups]: group.name,
      }),
    ),
  ]);
  const recipeRows = menu.recipes
    .filter(({id}) => menu.items.some(item => item.recipeId === id))
    .map(recipe => buildRow('recipe', recipe.name, formatRecipe(recipe)));
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([ALL_HEADERS, ...itemRows, ...groupRows, ...recipeRows])}\r\n`;
}
