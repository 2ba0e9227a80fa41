/** Reads Poppyseed's own format, and any other table whose columns the user has picked. */
import {findColumnIndex} from '../../csv';
import {summarizeNames} from '../../names';
import {
  buildRecipeSchema,
  MAX_INGREDIENT_COUNT,
} from '../../production/recipeSchema';
import type {Currency, MenuItem} from '../../types';
import {MAX_ITEM_NAME_LENGTH, MAX_NAME_LENGTH} from '../fieldSchemas';
import {
  checkIsNotTotal,
  parseIngredient,
  parseList,
  readAmount,
  readName,
  readPrice,
  readText,
  RowError,
  unescapeFormula,
} from './cells';
import {
  ALL_HEADERS,
  type Cells,
  GROUP_COLUMNS,
  HEADERS,
  ITEM_COLUMNS,
  OPTION_COLUMNS,
  readCell,
  readFields,
  RECIPE_HEADERS,
  ROW_TYPE_COLUMN,
} from './columns';
import type {ColumnIndexes, MenuRow, RowReader} from './types';

const TAX_HEADERS = [ITEM_COLUMNS.taxClass.header, 'Taxable', 'Tax'];
const recipeSchema = buildRecipeSchema([]);

function mapHeadersToIndexes(
  header: string[],
  columns: ColumnIndexes,
): Record<string, number> {
  const taxIndexes = TAX_HEADERS.map(name => findColumnIndex(header, name));
  const detectedIndexes = {
    ...Object.fromEntries(
      ALL_HEADERS.map(name => [name, findColumnIndex(header, name)]),
    ),
    [ITEM_COLUMNS.taxClass.header]: taxIndexes.find(index => index >= 0) ?? -1,
  };
  return {
    ...detectedIndexes,
    [HEADERS.name]: columns.name,
    [HEADERS.price]: columns.price,
    [HEADERS.category]: columns.category,
  };
}

function readItem(cells: Cells, currency: Currency) {
  checkIsNotTotal(cells[HEADERS.name], cells[HEADERS.category]);
  return {
    fields: {
      priceCents: readPrice(cells[HEADERS.price], currency),
      ...readFields<MenuItem>(ITEM_COLUMNS, cells),
    },
    categoryName: readText(
      cells[HEADERS.category],
      'category',
      MAX_NAME_LENGTH,
    ),
    recipeName: cells[HEADERS.recipe],
    groupNames: parseList(cells[HEADERS.groups]),
  };
}

function readOption(cells: Cells, currency: Currency) {
  const groupName = readText(
    cells[HEADERS.groups],
    'modifier group',
    MAX_NAME_LENGTH,
  );
  if (!groupName) {
    throw new RowError('It names no modifier group.');
  }
  const fields = readFields(OPTION_COLUMNS, cells);
  if (cells[HEADERS.price]) {
    fields.priceDeltaCents = readAmount(cells[HEADERS.price], currency);
  }
  return {
    fields,
    groupName,
    stockItemName: cells[HEADERS.stockItem],
    stockCategoryName: cells[HEADERS.stockCategory],
  };
}

function readRecipe(cells: Cells) {
  const ingredients = parseList(cells[RECIPE_HEADERS.ingredients]).map(
    parseIngredient,
  );
  if (ingredients.length > MAX_INGREDIENT_COUNT) {
    throw new RowError(`It has more than ${MAX_INGREDIENT_COUNT} ingredients.`);
  }
  const {data: fields, error} = recipeSchema.safeParse({
    name: cells[HEADERS.name],
    ingredients,
    pieceWeightG: cells[RECIPE_HEADERS.pieceWeightG],
    minRetardH: cells[RECIPE_HEADERS.minRetardH],
    maxRetardH: cells[RECIPE_HEADERS.maxRetardH],
  });
  if (error) {
    const [{path, message}] = error.issues;
    throw new RowError(
      `${RECIPE_HEADERS[path[0] as keyof typeof RECIPE_HEADERS]}: ${message}`,
    );
  }
  return {fields};
}

function readRow(rowNumber: number, cells: Cells, currency: Currency): MenuRow {
  const type = readCell(
    ROW_TYPE_COLUMN,
    cells[ROW_TYPE_COLUMN.header] || 'item',
  );
  const name = readName(
    cells[HEADERS.name],
    type === 'item' ? MAX_ITEM_NAME_LENGTH : MAX_NAME_LENGTH,
  );
  switch (type) {
    case 'item':
      return {rowNumber, type, name, ...readItem(cells, currency)};
    case 'category':
      return {rowNumber, type, name};
    case 'group':
      return {rowNumber, type, name, fields: readFields(GROUP_COLUMNS, cells)};
    case 'option':
      return {rowNumber, type, name, ...readOption(cells, currency)};
    case 'recipe':
      return {rowNumber, type, name, ...readRecipe(cells)};
  }
}

export function createOwnRowReader(
  header: string[],
  columns: ColumnIndexes,
  currency: Currency,
): RowReader {
  const indexEntries = Object.entries(mapHeadersToIndexes(header, columns));
  return ({rowNumber, cells}) => {
    const cellEntries = indexEntries.map(([name, index]) => [
      name,
      unescapeFormula(cells[index] ?? ''),
    ]);
    return readRow(rowNumber, Object.fromEntries(cellEntries), currency);
  };
}

export function listOwnNotes(
  header: string[],
  columns: ColumnIndexes,
): string[] {
  const usedIndexes = Object.values(mapHeadersToIndexes(header, columns));
  const unusedColumns = header
    .filter((name, index) => name && !usedIndexes.includes(index))
    .map(name => ({name}));
  return unusedColumns.length > 0
    ? [`Columns left out: ${summarizeNames(unusedColumns)}.`]
    : [];
}
