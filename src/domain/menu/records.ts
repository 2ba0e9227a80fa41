import {createId} from '../ids';
import {normalizeText} from '../text';
import type {
  Category,
  MenuItem,
  ModifierGroup,
  ModifierOption,
  RecordOf,
  RecordType,
  TypedRecord,
} from '../types';

export const DEFAULT_TAX_CLASS = 'taxable';

type Fields<Record, Required extends keyof Record> = Pick<Record, Required> &
  Partial<Record>;

export function createCategory(fields: Fields<Category, 'name'>): Category {
  return {id: createId(), sortOrder: 0, deletedAt: null, ...fields};
}

export function createMenuItem(
  fields: Fields<MenuItem, 'name' | 'categoryId' | 'priceCents'>,
): MenuItem {
  return {
    id: createId(),
    sortOrder: 0,
    active: true,
    bakedProduct: false,
    illustration: 'bagel-plain',
    photoKey: null,
    taxClass: DEFAULT_TAX_CLASS,
    allergens: [],
    madeToOrder: true,
    parLevel: 0,
    weekdayPars: null,
    boilSeconds: 60,
    ovenMinutes: null,
    recipeId: null,
    deletedAt: null,
    ...fields,
  };
}

export function createModifierOption(
  fields: Fields<ModifierOption, 'name'>,
): ModifierOption {
  return {
    id: createId(),
    priceDeltaCents: 0,
    isDefault: false,
    isPreparation: false,
    stockItemId: null,
    allergens: [],
    ...fields,
  };
}

export function createModifierGroup(
  fields: Fields<ModifierGroup, 'name' | 'options'>,
): ModifierGroup {
  return {
    id: createId(),
    itemIds: [],
    sortOrder: 0,
    minSelect: 0,
    maxSelect: 1,
    allowRepeats: false,
    deletedAt: null,
    ...fields,
  };
}

interface MenuRecord {
  id: string;
  sortOrder: number;
  deletedAt: string | null;
}

/** Drops deleted records and sorts the rest. The id breaks ties, so all devices agree. */
export function listInMenuOrder<Record extends MenuRecord>(
  records: Record[],
): Record[] {
  return records
    .filter(record => record.deletedAt === null)
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** The sort order that puts a new record after all of `records`. */
export function getNextSortOrder(records: {sortOrder: number}[]): number {
  return records.reduce(
    (next, {sortOrder}) => Math.max(next, sortOrder + 1),
    0,
  );
}

/** Ignores case, accents and spacing. */
export function findByName<Record extends {name: string}>(
  records: Record[],
  name: string,
): Record | undefined {
  const normalizedName = normalizeText(name);
  return records.find(record => normalizeText(record.name) === normalizedName);
}

export function tagRecords<Type extends RecordType>(
  type: Type,
  records: RecordOf<Type>[],
): TypedRecord[] {
  return records.map(record => ({type, record}) as TypedRecord);
}

const SUMMARY_NAME_COUNT = 3;

/** Lists the first names and counts the rest: "Plain, Sesame, Poppy and 9 more". */
export function summarizeNames(records: {name: string}[]): string {
  const names = records
    .slice(0, SUMMARY_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  const remainingCount = records.length - SUMMARY_NAME_COUNT;
  return remainingCount > 0 ? `${names} and ${remainingCount} more` : names;
}
