import {
  type CsvRow,
  type CsvTable,
  findColumnIndex,
  normalizeName,
  parseCsvTable,
} from '../../csv';
import {parseMoney} from '../../money';
import type {Currency} from '../../types';
import {getSkipReason, RowError} from './cells';
import {HEADERS} from './columns';
import {createOwnRowReader, listOwnNotes} from './ownFormat';
import type {ColumnIndexes, MenuFile, MenuFormat} from './types';
import {
  createVendorRowReader,
  findVendorPriceIndex,
  listVendorNotes,
} from './vendorFormats';

export const MAX_MENU_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB. Split it into smaller files.';
const MAX_ROW_COUNT = 5000;

const NAME_HEADERS = ['Item name', HEADERS.name];
const CATEGORY_HEADERS = ['Reporting category', HEADERS.category, 'Categories'];
const KNOWN_HEADERS = [
  ...NAME_HEADERS,
  ...CATEGORY_HEADERS,
  HEADERS.price,
  'Handle',
  'Token',
];

export interface MenuTable extends CsvTable {
  format: MenuFormat;
  detectedColumns: ColumnIndexes;
}

function detectFormat(header: string[]): MenuFormat {
  const hasColumn = (name: string) => findColumnIndex(header, name) >= 0;
  if (hasColumn('Token') || hasColumn('Variation name')) {
    return 'square';
  }
  return hasColumn('Handle') ? 'loyverse' : 'poppyseed';
}

/** Returns the index of the first of `columnNames` that `header` has exactly once, or -1. */
function findUniqueColumnIndex(
  header: string[],
  columnNames: string[],
): number {
  const names = header.map(normalizeName);
  const indexes = columnNames.map(name => findColumnIndex(header, name));
  return (
    indexes.find(
      index => index >= 0 && names.lastIndexOf(names[index]) === index,
    ) ?? -1
  );
}

/** Throws CsvError if the file as a whole cannot be read. */
export function parseMenuTable(text: string): MenuTable {
  const table = parseCsvTable(text, KNOWN_HEADERS, {
    allowsUnknownHeader: true,
    maxRowCount: MAX_ROW_COUNT,
  });
  const {header} = table;
  const format = detectFormat(header);
  const detectedColumns = {
    name: findUniqueColumnIndex(header, NAME_HEADERS),
    price:
      format === 'poppyseed'
        ? findUniqueColumnIndex(header, [HEADERS.price])
        : findVendorPriceIndex(table),
    category: findUniqueColumnIndex(header, CATEGORY_HEADERS),
  };
  return {...table, format, detectedColumns};
}

/** Lists the columns that the user must pick. The category alone never requires picking. */
export function listColumnsToPick(
  columns: ColumnIndexes,
): (keyof ColumnIndexes)[] {
  const keys = Object.keys(columns) as (keyof ColumnIndexes)[];
  return columns.name >= 0 && columns.price >= 0
    ? []
    : keys.filter(key => columns[key] < 0);
}

/** A price in the header row means that the file has no header, and starts with an item. */
function listDataRows(
  {header, headerRowNumber, rows}: CsvTable,
  priceIndex: number,
  currency: Currency,
): CsvRow[] {
  return parseMoney(header[priceIndex], currency) === null
    ? rows
    : [{rowNumber: headerRowNumber, cells: header}, ...rows];
}

function checkCellCount({cells}: CsvRow, header: string[]): void {
  if (cells.slice(header.length).some(Boolean)) {
    throw new RowError(
      'It has more cells than the header. Put quotation marks around any name or price with a comma.',
    );
  }
}

export function readMenuFile(
  table: MenuTable,
  columns: ColumnIndexes,
  currency: Currency,
): MenuFile {
  const isOwnFormat = table.format === 'poppyseed';
  const readRow = isOwnFormat
    ? createOwnRowReader(table.header, columns, currency)
    : createVendorRowReader(table, columns, currency);
  const file: MenuFile = {
    rows: [],
    skipped: [],
    notes: isOwnFormat
      ? listOwnNotes(table.header, columns)
      : listVendorNotes(table),
  };
  for (const row of listDataRows(table, columns.price, currency)) {
    try {
      checkCellCount(row, table.header);
      file.rows.push(readRow(row));
    } catch (error) {
      file.skipped.push({
        rowNumber: row.rowNumber,
        name: row.cells[columns.name],
        reason: getSkipReason(error),
      });
    }
  }
  return file;
}
