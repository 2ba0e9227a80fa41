import {createId} from '../ids';
import type {Category, MenuItem, ModifierGroup, ModifierOption} from '../types';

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
    taxClass: 'taxable',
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
