import {groupBy} from '../../src/domain/collections';
import {
  type CsvTable,
  findColumnIndex,
  parseCsvTable,
} from '../../src/domain/csv';
import {parseDateColumn} from './dates';

/** One item name per unit sold. */
export type Ticket = string[];

/** Returns the column's cell of each row. Throws if the column is missing or a cell is empty. */
function readColumn({header, rows}: CsvTable, columnName: string): string[] {
  const columnIndex = findColumnIndex(header, columnName);
  if (columnIndex < 0) {
    throw new Error(`The file has no "${columnName}" column.`);
  }
  return rows.map(({rowNumber, cells}) => {
    if (cells[columnIndex] === '') {
      throw new Error(`Row ${rowNumber}: the "${columnName}" cell is empty.`);
    }
    return cells[columnIndex].normalize('NFKC');
  });
}

/** Returns the tickets of `date` in file order. `csvText` has one row per unit sold. */
export function parseTickets(csvText: string, date: string): Ticket[] {
  const table = parseCsvTable(csvText, ['date', 'ticket', 'item']);
  const dates = parseDateColumn(
    readColumn(table, 'date').map((text, index) => ({
      text,
      rowNumber: table.rows[index].rowNumber,
    })),
  );
  const tableOfDate = {
    ...table,
    rows: table.rows.filter((_row, index) => dates[index] === date),
  };
  const ticketIds = readColumn(tableOfDate, 'ticket');
  const units = readColumn(tableOfDate, 'item').map((itemName, index) => ({
    itemName,
    ticketId: ticketIds[index],
  }));
  if (units.length === 0) {
    throw new Error(`The file has no tickets dated ${date}.`);
  }
  return [...groupBy(units, unit => unit.ticketId).values()].map(ticketUnits =>
    ticketUnits.map(unit => unit.itemName),
  );
}
