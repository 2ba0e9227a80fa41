/** The columns of Poppyseed's own format, shared by import and export. */
import {parseDecimal} from '../../decimal';
import {WEEKDAY_NAMES} from '../../openingHours';
import type {
  MenuItem,
  ModifierGroup,
  ModifierOption,
  TaxClass,
} from '../../types';
import {ALLERGEN_LABELS, ALLERGENS, formatAllergens} from '../allergens';
import {MAX_SELECTION_COUNT} from '../groupForm';
import {ILLUSTRATION_LABELS} from '../illustrations';
import {MAX_BOIL_SECONDS, MAX_OVEN_MINUTES, MAX_PAR_LEVEL} from '../itemForm';
import {parseFlag, parseLabel, quoteCell, RowError} from './cells';
import type {RowType} from './types';

interface Column<Value> {
  header: string;
  /** Completes the sentence "Use …" after an invalid cell. */
  hint: string;
  /** Returns null if `text` is invalid. */
  parseCell(text: string): Value | null;
  formatCell(value: Value): string;
}

type Columns<Fields> = {
  [Key in keyof Fields]?: Column<NonNullable<Fields[Key]>>;
};

/** A row's text, keyed by header. */
export type Cells = Record<string, string>;

/** The columns that hold names, references and amounts. */
export const HEADERS = {
  name: 'Name',
  category: 'Category',
  price: 'Price',
  groups: 'Modifier groups',
  recipe: 'Recipe',
  stockItem: 'Stock item',
  stockCategory: 'Stock item category',
};

export const RECIPE_HEADERS = {
  ingredients: 'Ingredients',
  pieceWeightG: 'Piece grams',
  minRetardH: 'Min cooler hours',
  maxRetardH: 'Max cooler hours',
};

export function defineFlagColumn(header: string): Column<boolean> {
  return {
    header,
    hint: 'Y or N',
    parseCell: parseFlag,
    formatCell: value => (value ? 'Y' : 'N'),
  };
}

function defineIntegerColumn(
  header: string,
  min: number,
  max: number,
): Column<number> {
  return {
    header,
    hint: `a whole number from ${min} to ${max}`,
    parseCell(text) {
      // A spreadsheet may add zero decimals and a thousands separator.
      const value = parseDecimal(
        text.replace(/[.,]00?$/, '').replace(/^([1-9])[.,\s](\d{3})$/, '$1$2'),
        0,
      );
      return value !== null && value >= min && value <= max ? value : null;
    },
    formatCell: String,
  };
}

function defineLabelColumn<Value extends string>(
  header: string,
  labels: Record<Value, string>,
  hint = `one of: ${Object.values(labels).join(', ')}`,
): Column<Value> {
  return {
    header,
    hint,
    parseCell: text => parseLabel(text, labels),
    formatCell: value => labels[value],
  };
}

/** Returns null if any entry is invalid. */
function parseEntries<Value>(
  text: string,
  separator: RegExp,
  parseEntry: (entry: string) => Value | null,
): Value[] | null {
  const values = text.split(separator).filter(Boolean).map(parseEntry);
  return values.every(value => value !== null) ? values : null;
}

export function getTaxClass(isTaxed: boolean): TaxClass {
  return isTaxed ? 'taxable' : 'exempt';
}

export const ROW_TYPE_COLUMN = defineLabelColumn<RowType>('Row type', {
  item: 'Item',
  category: 'Category',
  group: 'Modifier group',
  option: 'Modifier option',
  recipe: 'Recipe',
});

const TAX_CLASS_COLUMN = defineLabelColumn<TaxClass>('Tax class', {
  taxable: 'Taxable',
  taxable_if_prepared: 'Taxable if prepared',
  exempt: 'Exempt',
});
const PAR_COLUMN = defineIntegerColumn('Par', 0, MAX_PAR_LEVEL);

export const ITEM_COLUMNS = {
  taxClass: {
    ...TAX_CLASS_COLUMN,
    parseCell(text) {
      const isTaxed = parseFlag(text);
      return isTaxed === null
        ? TAX_CLASS_COLUMN.parseCell(text)
        : getTaxClass(isTaxed);
    },
  },
  active: defineFlagColumn('Active'),
  madeToOrder: defineFlagColumn('Made to order'),
  illustration: defineLabelColumn(
    'Illustration',
    ILLUSTRATION_LABELS,
    'the name of a picture in the item editor',
  ),
  allergens: {
    header: 'Allergens',
    hint: `any of: ${formatAllergens(ALLERGENS)}`,
    parseCell(text) {
      const allergens = parseEntries(text, /[,;]/, entry =>
        parseLabel(entry.replace(/s$/i, ''), ALLERGEN_LABELS),
      );
      return allergens && [...new Set(allergens)];
    },
    formatCell: formatAllergens,
  },
  bakedProduct: defineFlagColumn('Baked'),
  parLevel: PAR_COLUMN,
  weekdayPars: {
    header: 'Weekday pars',
    hint: 'seven whole numbers, Monday first',
    parseCell(text) {
      const pars = parseEntries(text, /[\s,;/]+/, PAR_COLUMN.parseCell);
      return pars?.length === WEEKDAY_NAMES.length ? pars : null;
    },
    formatCell: pars => pars.join(' / '),
  },
  boilSeconds: defineIntegerColumn('Boil seconds', 0, MAX_BOIL_SECONDS),
  ovenMinutes: defineIntegerColumn('Oven minutes', 1, MAX_OVEN_MINUTES),
} satisfies Columns<MenuItem>;

export const GROUP_COLUMNS: Columns<ModifierGroup> = {
  minSelect: defineIntegerColumn('At least', 0, MAX_SELECTION_COUNT),
  maxSelect: defineIntegerColumn('At most', 1, MAX_SELECTION_COUNT),
  allowRepeats: defineFlagColumn('Allow repeats'),
};

export const OPTION_COLUMNS: Columns<ModifierOption> = {
  isDefault: defineFlagColumn('Preselected'),
  isPreparation: defineFlagColumn('Preparation'),
  allergens: ITEM_COLUMNS.allergens,
};

function listColumns<Fields>(columns: Columns<Fields>) {
  return Object.entries(columns) as [keyof Fields, Column<unknown>][];
}

function listHeaders<Fields>(columns: Columns<Fields>): string[] {
  return listColumns(columns).map(([, {header}]) => header);
}

export const ALL_HEADERS = [
  ...new Set([
    HEADERS.name,
    HEADERS.category,
    HEADERS.price,
    ROW_TYPE_COLUMN.header,
    HEADERS.groups,
    ...listHeaders<MenuItem>(ITEM_COLUMNS),
    HEADERS.recipe,
    ...listHeaders(GROUP_COLUMNS),
    ...listHeaders(OPTION_COLUMNS),
    HEADERS.stockItem,
    HEADERS.stockCategory,
    ...Object.values(RECIPE_HEADERS),
  ]),
];

export function readCell<Value>(column: Column<Value>, text: string): Value {
  const value = column.parseCell(text);
  if (value === null) {
    throw new RowError(
      `${column.header} can’t be ${quoteCell(text)}. Use ${column.hint}.`,
    );
  }
  return value;
}

/** Omits the field of each empty cell. */
export function readFields<Fields>(
  columns: Columns<Fields>,
  cells: Cells,
): Partial<Fields> {
  const entries = listColumns(columns)
    .filter(([, {header}]) => cells[header])
    .map(([key, column]) => [key, readCell(column, cells[column.header])]);
  return Object.fromEntries(entries);
}

export function formatFields<Fields>(
  columns: Columns<NoInfer<Fields>>,
  record: Fields,
): Cells {
  return Object.fromEntries(
    listColumns<Fields>(columns).map(([key, column]) => [
      column.header,
      record[key] === null ? '' : column.formatCell(record[key]),
    ]),
  );
}
