/** Reads Square's and Loyverse's item exports. Both have one row per variation. */
import {groupBy, sortBy} from '../../collections';
import {type CsvRow, type CsvTable, normalizeName} from '../../csv';
import {formatCount, normalizeText} from '../../text';
import type {Currency, MenuItem} from '../../types';
import {MAX_ITEM_NAME_LENGTH, MAX_NAME_LENGTH} from '../fieldSchemas';
import {
  checkIsNotTotal,
  parseFlag,
  readName,
  readPrice,
  readText,
  RowError,
} from './cells';
import {defineFlagColumn, getTaxClass, readCell} from './columns';
import type {ColumnIndexes, RowReader} from './types';

/** Square gives this name to the only variation of an item. */
const DEFAULT_VARIATION_NAME = 'regular';

/** An account has one column of some kinds per location, tax or modifier set. */
function indexVendorColumns(header: string[]) {
  const names = header.map(normalizeName);
  const findIndexes = (pattern: RegExp) =>
    names.flatMap((name, index) => (pattern.test(name) ? [index] : []));
  return {
    handle: findIndexes(/^handle$/),
    variation: findIndexes(/^variationname$/),
    optionValues: sortBy(
      findIndexes(/^option(\dvalue|value\d)$/),
      index => names[index],
    ),
    categoryList: findIndexes(/^categories$/),
    basePrice: findIndexes(/^(default)?price$/),
    locationPrices: findIndexes(/^price./),
    availability: findIndexes(/^(enabled|availableforsale)/),
    archived: findIndexes(/^archived$/),
    sellable: findIndexes(/^sellable$/),
    taxes: findIndexes(/^tax/),
    modifiers: findIndexes(/^modifier/),
    unit: findIndexes(/^(unitandprecision|soldbyweight)$/),
  };
}

type VendorColumns = ReturnType<typeof indexVendorColumns>;

function listFilledCells(cells: string[], indexes: number[]): string[] {
  return indexes.map(index => cells[index]).filter(Boolean);
}

function listDistinctCells(cells: string[], indexes: number[]): string[] {
  return [...new Set(listFilledCells(cells, indexes))];
}

/** Returns -1 if the file has no base price and its locations' prices differ. */
export function findVendorPriceIndex({header, rows}: CsvTable): number {
  const {basePrice, locationPrices} = indexVendorColumns(header);
  const hasUniformPrices = rows.every(
    ({cells}) => listDistinctCells(cells, locationPrices).length <= 1,
  );
  return [...basePrice, ...(hasUniformPrices ? locationPrices : [])][0] ?? -1;
}

/** A location's price replaces the base price if it is the picked column, or if all locations have it. */
function getPriceText(
  cells: string[],
  priceIndex: number,
  {basePrice, locationPrices}: VendorColumns,
): string {
  const overrides = listDistinctCells(cells, locationPrices);
  const isOverridden =
    basePrice.includes(priceIndex) &&
    overrides.length === 1 &&
    locationPrices.every(index => cells[index]);
  const [priceText] = listFilledCells(cells, [priceIndex, ...basePrice]);
  if (priceText && !isOverridden) {
    return priceText;
  }
  if (overrides.length > 1) {
    throw new RowError(
      'Its price differs by location. Choose your location’s price column.',
    );
  }
  return overrides[0] ?? '';
}

function readFlagFields(
  header: string[],
  cells: string[],
  vendorColumns: VendorColumns,
): Partial<MenuItem> {
  /** Returns null if all of the cells are empty. */
  function readAnyFlag(indexes: number[]): boolean | null {
    const flags = indexes
      .filter(index => cells[index])
      .map(index => readCell(defineFlagColumn(header[index]), cells[index]));
    return flags.length > 0 ? flags.includes(true) : null;
  }

  const isTaxed = readAnyFlag(vendorColumns.taxes);
  const isArchived = readAnyFlag(vendorColumns.archived);
  const activeFlags = [
    isArchived === null ? null : !isArchived,
    readAnyFlag(vendorColumns.sellable),
    readAnyFlag(vendorColumns.availability),
  ].filter(flag => flag !== null);
  return {
    ...(isTaxed !== null && {taxClass: getTaxClass(isTaxed)}),
    ...(activeFlags.length > 0 && {active: !activeFlags.includes(false)}),
  };
}

function readVariationName(
  itemName: string,
  cells: string[],
  variationCount: number,
  {variation, optionValues}: VendorColumns,
): string {
  const suffix =
    listFilledCells(cells, variation)[0] ??
    listFilledCells(cells, optionValues).join(', ');
  const isDefault =
    variationCount === 1 && suffix.toLowerCase() === DEFAULT_VARIATION_NAME;
  return readName(
    itemName && suffix && !isDefault ? `${itemName} (${suffix})` : itemName,
    MAX_ITEM_NAME_LENGTH,
  );
}

/** Square's Categories column lists all of an item's categories, of which the first is used. */
function readCategoryName(
  cells: string[],
  categoryIndex: number,
  {categoryList}: VendorColumns,
): string {
  if (categoryIndex < 0) {
    return '';
  }
  const index =
    [categoryIndex, ...categoryList].find(candidate => cells[candidate]) ??
    categoryIndex;
  const text = categoryList.includes(index)
    ? cells[index].split(',')[0]
    : cells[index];
  return readText(text, 'category', MAX_NAME_LENGTH);
}

export function createVendorRowReader(
  {header, rows}: CsvTable,
  columns: ColumnIndexes,
  currency: Currency,
): RowReader {
  const vendorColumns = indexVendorColumns(header);
  const getItemKey = ({cells}: CsvRow) =>
    normalizeText(
      listFilledCells(cells, [...vendorColumns.handle, columns.name])[0] ?? '',
    );
  const rowsByItemKey = groupBy(rows, getItemKey);
  const inheritedIndexes = [
    columns.name,
    columns.category,
    ...vendorColumns.taxes,
  ];
  return row => {
    const itemRows = rowsByItemKey.get(getItemKey(row)) ?? [row];
    // Loyverse writes an item's name, category and taxes only on its first row.
    const cells = row.cells[columns.name]
      ? row.cells
      : row.cells.map((cell, index) =>
          !cell && inheritedIndexes.includes(index)
            ? itemRows[0].cells[index]
            : cell,
        );
    const categoryName = readCategoryName(
      cells,
      columns.category,
      vendorColumns,
    );
    checkIsNotTotal(cells[columns.name], categoryName);
    return {
      rowNumber: row.rowNumber,
      type: 'item',
      name: readVariationName(
        cells[columns.name],
        cells,
        itemRows.length,
        vendorColumns,
      ),
      categoryName,
      fields: {
        priceCents: readPrice(
          getPriceText(cells, columns.price, vendorColumns),
          currency,
        ),
        ...readFlagFields(header, cells, vendorColumns),
      },
    };
  };
}

export function listVendorNotes({header, rows}: CsvTable): string[] {
  const {modifiers, unit} = indexVendorColumns(header);
  const countRowsUsing = (indexes: number[]) =>
    rows.filter(({cells}) =>
      listFilledCells(cells, indexes).some(cell => parseFlag(cell) !== false),
    ).length;
  const notes = [];
  if (countRowsUsing(modifiers) > 0) {
    notes.push(
      'The file names modifiers but not their choices. Add them under Modifiers afterwards.',
    );
  }
  const measuredCount = countRowsUsing(unit);
  if (measuredCount > 0) {
    notes.push(
      `${formatCount(measuredCount, 'item')} sold by weight will be sold in whole units.`,
    );
  }
  return notes;
}
