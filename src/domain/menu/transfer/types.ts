import type {CsvRow} from '../../csv';
import type {
  Category,
  Formula,
  MenuItem,
  ModifierGroup,
  ModifierOption,
  Recipe,
  TypedRecord,
} from '../../types';

/** A store's records that are not deleted, in menu order. */
export interface Menu {
  categories: Category[];
  items: MenuItem[];
  groups: ModifierGroup[];
  recipes: Recipe[];
}

export type MenuFormat = 'poppyseed' | 'square' | 'loyverse';

/** -1 stands for no column. */
export type ColumnIndexes = Record<'name' | 'price' | 'category', number>;

/** `fields` omits what the file leaves empty, and an empty name refers to nothing. */
interface RowContents {
  item: {
    fields: Partial<MenuItem> & Pick<MenuItem, 'priceCents'>;
    categoryName: string;
    recipeName?: string;
    groupNames?: string[];
  };
  category: object;
  group: {fields: Partial<ModifierGroup>};
  option: {
    fields: Partial<ModifierOption>;
    groupName: string;
    stockItemName: string;
    stockCategoryName: string;
  };
  recipe: {fields: Formula};
}

export type RowType = keyof RowContents;

interface NamedRow {
  rowNumber: number;
  name: string;
}

export type MenuRow<Type extends RowType = RowType> = {
  [Key in Type]: NamedRow & {type: Key} & RowContents[Key];
}[Type];

/** Throws RowError if the row must be skipped. */
export type RowReader = (row: CsvRow) => MenuRow;

export interface SkippedRow extends NamedRow {
  reason: string;
}

export interface MenuFile {
  rows: MenuRow[];
  skipped: SkippedRow[];
  /** Sentences that tell the user what the import leaves out. */
  notes: string[];
}

export type Outcome = 'added' | 'changed' | 'unchanged' | 'skipped';

/** What an import does with one row. `detail` is written for the user. */
export interface ImportEntry extends NamedRow {
  outcome: Outcome;
  detail: string;
}

export interface ImportPlan {
  /** Each record precedes those that refer to it. */
  records: TypedRecord[];
  entries: ImportEntry[];
  notes: string[];
}
