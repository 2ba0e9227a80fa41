import {z} from 'zod';
import {listIds} from '../collections';
import {formatMoneyInput} from '../money';
import {findByName} from '../names';
import {WEEKDAY_NAMES} from '../openingHours';
import type {
  Allergen,
  Category,
  Currency,
  IllustrationName,
  MenuItem,
  ModifierGroup,
  TaxClass,
} from '../types';
import {buildIntegerSchema, buildRequiredTextSchema} from '../validation';
import {
  buildPriceSchema,
  buildUniqueNameSchema,
  MAX_ITEM_NAME_LENGTH,
  MAX_NAME_LENGTH,
} from './fieldSchemas';
import {createMenuItem} from './records';

/** The `categoryId` of a form that creates its category from `newCategoryName`. */
export const NEW_CATEGORY_ID = 'new';

export function getItemFormValues(
  item: MenuItem,
  groups: ModifierGroup[],
  currency: Currency,
) {
  return {
    name: item.name,
    priceCents: formatMoneyInput(item.priceCents, currency),
    categoryId: item.categoryId,
    newCategoryName: '',
    illustration: item.illustration,
    // An item that an earlier release stored has no photoKey.
    photoKey: item.photoKey ?? null,
    active: item.active,
    taxClass: item.taxClass,
    allergens: item.allergens,
    madeToOrder: item.madeToOrder,
    groupIds: listIds(groups.filter(group => group.itemIds.includes(item.id))),
    bakedProduct: item.bakedProduct,
    hasWeekdayPars: item.weekdayPars !== null,
    baking: {
      parLevel: String(item.parLevel),
      weekdayPars: WEEKDAY_NAMES.map((_, dayIndex) => {
        const par = item.weekdayPars?.[dayIndex] ?? item.parLevel;
        return par === item.parLevel ? '' : String(par);
      }),
      boilSeconds: String(item.boilSeconds),
      ovenMinutes: String(item.ovenMinutes ?? ''),
      recipeId: item.recipeId ?? '',
    },
  };
}

export type ItemFormValues = ReturnType<typeof getItemFormValues>;

export function getNewItemFormValues(
  categoryId: string,
  currency: Currency,
): ItemFormValues {
  const item = createMenuItem({name: '', priceCents: 0, categoryId});
  return {...getItemFormValues(item, [], currency), priceCents: ''};
}

/** Empty text parses to null. */
function buildOptionalIntegerSchema(min: number, max: number) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(buildIntegerSchema(min, max).nullable());
}

export const MAX_PAR_LEVEL = 9999;
export const MAX_BOIL_SECONDS = 3600;
export const MAX_OVEN_MINUTES = 240;

const bakingSchema = z
  .object({
    parLevel: buildIntegerSchema(0, MAX_PAR_LEVEL),
    weekdayPars: z
      .array(buildOptionalIntegerSchema(0, MAX_PAR_LEVEL))
      .nullable(),
    boilSeconds: buildIntegerSchema(0, MAX_BOIL_SECONDS),
    ovenMinutes: buildOptionalIntegerSchema(1, MAX_OVEN_MINUTES),
    recipeId: z.string().transform(id => id || null),
  })
  .transform(baking => ({
    ...baking,
    weekdayPars: baking.weekdayPars?.map(par => par ?? baking.parLevel) ?? null,
  }));

/** A hidden field is neither validated nor saved. */
function clearHiddenFields({
  baking,
  hasWeekdayPars,
  ...values
}: ItemFormValues) {
  const weekdayPars = hasWeekdayPars ? baking.weekdayPars : null;
  return {
    ...values,
    newCategoryName:
      values.categoryId === NEW_CATEGORY_ID ? values.newCategoryName : null,
    baking: values.bakedProduct ? {...baking, weekdayPars} : null,
  };
}

interface ItemSchemaContext {
  /** Undefined for a new item. */
  item?: MenuItem;
  items: MenuItem[];
  categories: Category[];
  currency: Currency;
}

export function buildItemSchema({
  item,
  items,
  categories,
  currency,
}: ItemSchemaContext) {
  function isNameAvailable({
    name,
    categoryId,
  }: Pick<MenuItem, 'name' | 'categoryId'>): boolean {
    const isUnchanged = name === item?.name && categoryId === item.categoryId;
    const siblings = items.filter(
      other => other.categoryId === categoryId && other.id !== item?.id,
    );
    return isUnchanged || !findByName(siblings, name);
  }

  const visibleFieldsSchema = z
    .object({
      name: buildRequiredTextSchema(MAX_ITEM_NAME_LENGTH, 'Enter a name.'),
      priceCents: buildPriceSchema(currency),
      categoryId: z.string(),
      newCategoryName: buildUniqueNameSchema(
        MAX_NAME_LENGTH,
        categories,
      ).nullable(),
      illustration: z.custom<IllustrationName>(),
      photoKey: z.string().nullable(),
      active: z.boolean(),
      taxClass: z.custom<TaxClass>(),
      allergens: z.custom<Allergen[]>(),
      madeToOrder: z.boolean(),
      groupIds: z.array(z.string()),
      bakedProduct: z.boolean(),
      baking: bakingSchema.nullable(),
    })
    .refine(isNameAvailable, {
      path: ['name'],
      message: 'This category already has an item with this name.',
    });
  return z
    .custom<ItemFormValues>()
    .transform(clearHiddenFields)
    .pipe(visibleFieldsSchema);
}

export type ItemEdit = z.output<ReturnType<typeof buildItemSchema>>;
