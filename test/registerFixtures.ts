import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from '../src/domain/menu/records';
import {createBakeBatch, finishBake} from '../src/domain/production/bake';
import {tagRecords} from '../src/domain/tagRecords';
import type {MenuItem, TypedRecord} from '../src/domain/types';
import {
  buildContext,
  CATEGORY,
  getTimeMinutesAgo,
  SMALL_MENU,
} from './builders';
import {type AppOptions, launchSignedInApp} from './renderApp';
import {pressButton} from './userActions';

function buildItem(
  name: string,
  priceCents: number,
  fields: Partial<MenuItem> = {},
): MenuItem {
  return createMenuItem({name, priceCents, categoryId: CATEGORY.id, ...fields});
}

const SWEETS = createCategory({name: 'Sweets', sortOrder: 1});
const BAKED_FIELDS = {bakedProduct: true, parLevel: 40};
export const PLAIN = buildItem('Plain', 250, {
  ...BAKED_FIELDS,
  allergens: ['wheat'],
});
export const SESAME = buildItem('Sesame', 250, {
  ...BAKED_FIELDS,
  allergens: ['wheat', 'sesame'],
});
const SANDWICH = buildItem('Lox sandwich', 1200, {allergens: ['fish']});
const DOZEN = buildItem('Dozen', 2400, {taxClass: 'taxable_if_prepared'});
const ECLAIR = buildItem('Éclair', 400, {categoryId: SWEETS.id});

const GROUPS = [
  createModifierGroup({
    name: 'Bread',
    itemIds: [SANDWICH.id],
    minSelect: 1,
    options: [
      createModifierOption({
        name: 'On plain',
        stockItemId: PLAIN.id,
        isDefault: true,
      }),
      createModifierOption({name: 'On sesame', stockItemId: SESAME.id}),
    ],
  }),
  createModifierGroup({
    name: 'Extras',
    itemIds: [SANDWICH.id],
    sortOrder: 1,
    maxSelect: 2,
    options: [
      createModifierOption({name: 'Butter', allergens: ['milk']}),
      createModifierOption({name: 'Capers'}),
      createModifierOption({name: 'Tomato'}),
    ],
  }),
  createModifierGroup({
    name: 'Dozen mix',
    itemIds: [DOZEN.id],
    minSelect: 12,
    maxSelect: 12,
    allowRepeats: true,
    options: [PLAIN, SESAME].map(({id, name}) =>
      createModifierOption({name, stockItemId: id}),
    ),
  }),
];

const REGISTER_MENU: TypedRecord[] = [
  ...SMALL_MENU,
  {type: 'category', record: SWEETS},
  ...tagRecords('menuItem', [PLAIN, SESAME, SANDWICH, DOZEN, ECLAIR]),
  ...tagRecords('modifierGroup', GROUPS),
];

/** Opens Register as a cashier, on a menu with baked items, a sandwich and a dozen. */
export function launchRegister(options: AppOptions = {}) {
  return launchSignedInApp({
    role: 'cashier',
    section: 'Register',
    menu: REGISTER_MENU,
    ...options,
  });
}

export function buildFinishedBake(
  item: MenuItem,
  qty: number,
  minutesAgo = 60,
): TypedRecord {
  const context = buildContext({now: getTimeMinutesAgo(minutesAgo)});
  return {
    type: 'bakeBatch',
    record: finishBake(createBakeBatch(item, {qty}, context), 0, context),
  };
}

export async function chooseOrderOption(name: string) {
  await pressButton('Order options');
  await pressButton(name);
}
