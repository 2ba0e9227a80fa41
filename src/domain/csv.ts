import Papa from 'papaparse';
import {groupBy, sortBy} from './collections';
import {formatQty} from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_COLUMN_COUNT = 1000;
const ZIP_SIGNATURE = 'PK\x03\x04';

export const NOT_UTF8_MESSAGE =
  'This file isn’t UTF-8 text, so its letters can’t be read reliably. Open it in your spreadsheet app and save it as “CSV UTF-8”.';

export interface CsvRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed, and at least as many as the header has. */
  cells: string[];
}

export interface CsvTable {
  header: string[];
  headerRowNumber: number;
  rows: CsvRow[];
}

interface CsvOptions {
  /** Locates the header by the table's shape if no row has two known column names. */
  allowsUnknownHeader?: boolean;
  maxRowCount?: number;
}

interface Sample {
  delimiter: string;
  rows: string[][];
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  score: number;
}

/** `message` is written for the user. */
export class CsvError extends Error {
  name = 'CsvError';
}

/** Returns -1 if `header` lacks the column. Ignores case, spaces, hyphens and underscores. */
export function findColumnIndex(header: string[], columnName: string): number {
  return header.map(normalizeName).indexOf(normalizeName(columnName));
}

/**
 * Splits `text` into its header row and its data rows. The header is the first row
 * with the most of `knownColumnNames`. Rows above it, repeats of it and empty rows
 * are dropped. Throws CsvError if `text` is not a well-formed table within the limits.
 */
export function parseCsvTable(
  text: string,
  knownColumnNames: string[],
  {allowsUnknownHeader = false, maxRowCount = Infinity}: CsvOptions = {},
): CsvTable {
  checkIsText(text);
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const {delimiter, rowIndex} = locateHeader(
    normalizedText,
    knownColumnNames,
    allowsUnknownHeader,
  );
  const table: CsvTable = {header: [], headerRowNumber: rowIndex + 1, rows: []};
  let headerKey = '';
  let rowNumber = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    step({data, errors}) {
      rowNumber++;
      if (errors.length > 0) {
        throw new CsvError(`Row ${rowNumber} has an unmatched quotation mark.`);
      }
      if (rowNumber < table.headerRowNumber || countFilledCells(data) === 0) {
        return;
      }
      const cells = trimCells(data, table.header.length);
      const rowKey = normalizeName(cells.join());
      if (rowNumber === table.headerRowNumber) {
        table.header = cells;
        headerKey = rowKey;
      } else if (rowKey !== headerKey) {
        table.rows.push({rowNumber, cells});
        checkCount(table.rows.length, maxRowCount, 'rows');
      }
    },
  });
  return table;
}

function checkIsText(text: string): void {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new CsvError(
      'This is an Excel or other workbook, not a CSV file. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    );
  }
  // A decoder turns invalid UTF-8 into U+FFFD, and UTF-16 into text with NUL characters.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new CsvError(NOT_UTF8_MESSAGE);
  }
}

function checkCount(count: number, maxCount: number, noun: string): void {
  if (count > maxCount) {
    throw new CsvError(
      `This file has more than ${formatQty(maxCount)} ${noun}. Split it into smaller files.`,
    );
  }
}

// Papa Parse guesses the delimiter from field counts, which a title row distorts.
function locateHeader(
  text: string,
  knownColumnNames: string[],
  allowsUnknownHeader: boolean,
): HeaderCandidate {
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
      fastMode: false,
    }).data,
  }));
  for (const cells of samples.flatMap(({rows}) => rows)) {
    checkCount(cells.length, MAX_COLUMN_COUNT, 'columns');
  }
  const namedHeader = findBestCandidate(
    samples.flatMap(sample => scoreByNames(sample, knownColumnNames)),
  );
  // Reversed so that the comma loses a tie: decimal commas split rows evenly too.
  const shapeHeader = findBestCandidate(
    [...samples].reverse().flatMap(scoreByShape),
  );
  const header =
    allowsUnknownHeader && (namedHeader?.score ?? 0) < 2
      ? shapeHeader
      : namedHeader;
  if (!header) {
    const cause = allowsUnknownHeader
      ? 'is empty or has only one column'
      : `has none of the columns ${knownColumnNames.join(', ')}`;
    throw new CsvError(
      `The file ${cause}. Save it as CSV (UTF-8) with a header row.`,
    );
  }
  return header;
}

function scoreByNames(
  {delimiter, rows}: Sample,
  knownColumnNames: string[],
): HeaderCandidate[] {
  const knownNames = knownColumnNames.map(normalizeName);
  return rows.map((cells, rowIndex) => {
    const names = new Set(cells.map(normalizeName));
    return {
      delimiter,
      rowIndex,
      score: knownNames.filter(name => names.has(name)).length,
    };
  });
}

/** Scores the first well-filled row of each width by the number of rows that have that width. */
function scoreByShape({delimiter, rows}: Sample): HeaderCandidate[] {
  const tableRows = rows.filter(cells => countFilledCells(cells) > 1);
  return [...groupBy(tableRows, cells => cells.length).values()].map(group => {
    const maxFilledCount = Math.max(...group.map(countFilledCells));
    const rowIndex = rows.findIndex(
      cells =>
        group.includes(cells) &&
        countFilledCells(cells) > (maxFilledCount * 2) / 3,
    );
    return {delimiter, rowIndex, score: group.length};
  });
}

function findBestCandidate(
  candidates: HeaderCandidate[],
): HeaderCandidate | undefined {
  return sortBy(candidates, ({score}) => -score).find(({score}) => score > 0);
}

function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function trimCells(cells: string[], minCellCount: number): string[] {
  return Array.from(
    {length: Math.max(cells.length, minCellCount)},
    (_, index) => cells[index]?.trim() ?? '',
  );
}

/** Folds case, spaces, hyphens and underscores. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}
