/** Prints the items that the app's importer reads from a menu file, as JSON. */
import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {CURRENCIES} from '../../src/domain/currencies';
import {DEFAULT_TAX_CLASS} from '../../src/domain/menu/records';
import {DEFAULT_CATEGORY_NAME} from '../../src/domain/menu/transfer/applyItemRows';
import {
  FILE_TOO_LARGE_MESSAGE,
  listColumnsToPick,
  MAX_MENU_FILE_BYTES,
  parseMenuTable,
  readMenuFile,
} from '../../src/domain/menu/transfer/parseMenuFile';
import type {Currency} from '../../src/domain/types';
import {runScript} from './runScript';

function readArguments(): {filePath: string; currency: Currency} {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {currency: {type: 'string', default: 'USD'}},
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run -s parse:menu -- FILE [--currency USD]');
  }
  const currencies = Object.keys(CURRENCIES) as Currency[];
  const currency = currencies.find(
    code => code === values.currency.toUpperCase(),
  );
  if (!currency) {
    throw new Error(
      `--currency must be one of ${currencies.join(', ')}, not "${values.currency}".`,
    );
  }
  return {filePath: positionals[0], currency};
}

async function readMenuText(filePath: string): Promise<string> {
  if ((await stat(filePath)).size > MAX_MENU_FILE_BYTES) {
    throw new Error(FILE_TOO_LARGE_MESSAGE);
  }
  return readFile(filePath, 'utf8');
}

runScript(async () => {
  const {filePath, currency} = readArguments();
  const text = await readMenuText(filePath).catch((error: Error) => {
    throw new Error(`Cannot read ${filePath}: ${error.message}`);
  });
  const table = parseMenuTable(text);
  const columnsToPick = listColumnsToPick(table.detectedColumns);
  if (columnsToPick.length > 0) {
    throw new Error(
      `These columns must be picked: ${columnsToPick.join(', ')}. The file has: ${table.header.join(', ')}. Rename them, or pick them in the app.`,
    );
  }
  const file = readMenuFile(table, table.detectedColumns, currency);
  const rows = file.rows
    .filter(row => row.type === 'item')
    .map(({name, categoryName, fields}) => ({
      name,
      category: categoryName || DEFAULT_CATEGORY_NAME,
      priceCents: fields.priceCents,
      taxClass: fields.taxClass ?? DEFAULT_TAX_CLASS,
    }));
  const skipped = file.skipped.map(({rowNumber, reason}) => ({
    rowNumber,
    reason,
  }));
  console.log(JSON.stringify({rows, skipped}));
});
