import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface CsvRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed, and at least as many as the header has. */
  cells: string[];
}

export interface CsvTable {
  header: string[];
  rows: CsvRow[];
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
 * are dropped. Throws CsvError if there is no header or a quotation mark is unmatched.
 */
export function parseCsvTable(
  text: string,
  knownColumnNames: string[],
): CsvTable {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const {delimiter, rowIndex} = locateHeader(normalizedText, knownColumnNames);
  const {data, errors} = Papa.parse<string[]>(normalizedText, {delimiter});
  if (errors.length > 0) {
    throw new CsvError(
      `Row ${(errors[0].row ?? 0) + 1} has an unmatched quotation mark.`,
    );
  }
  const header = trimCells(data[rowIndex], 0);
  const headerKey = normalizeName(header.join());
  const rows = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: trimCells(cells, header.length),
    }))
    .slice(rowIndex + 1)
    .filter(
      ({cells}) =>
        cells.some(cell => cell !== '') &&
        normalizeName(cells.join()) !== headerKey,
    );
  return {header, rows};
}

// Papa Parse guesses the delimiter from field counts, which a title row distorts.
function locateHeader(
  text: string,
  knownColumnNames: string[],
): {delimiter: string; rowIndex: number} {
  let best = {delimiter: '', rowIndex: 0, matchCount: 0};
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const matchCount = knownColumnNames.filter(
        columnName => findColumnIndex(cells, columnName) >= 0,
      ).length;
      if (matchCount > best.matchCount) {
        best = {delimiter, rowIndex, matchCount};
      }
    }
  }
  if (best.matchCount === 0) {
    throw new CsvError(
      `The file has none of the columns ${knownColumnNames.join(', ')}. Save it as CSV (UTF-8) with a header row.`,
    );
  }
  return best;
}

function trimCells(cells: string[], minCellCount: number): string[] {
  return Array.from(
    {length: Math.max(cells.length, minCellCount)},
    (_, index) => cells[index]?.trim() ?? '',
  );
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}
