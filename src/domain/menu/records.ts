import {createId} from '../ids';
import type {Category, MenuItem, ModifierGroup, ModifierOption} from '../types';

export const DEFAULT_TAX_CLASS = 'taxable';

type Fields<Entry, Key extends keyof Entry> = Pick<Entry, Key> & Partial<Entry>;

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
