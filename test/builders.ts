import {payWithCash} from '../dev/headless/payWithCash';
import {createId} from '../src/domain/ids';
import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from '../src/domain/menu/records';
import {type Cart, createCart, createLine} from '../src/domain/orders/cart';
import {createOrder} from '../src/domain/orders/order';
import {getBusinessDate, MINUTE_MS} from '../src/domain/time';
import type {ActionContext, Order, TypedRecord} from '../src/domain/types';

export const CATEGORY = createCategory({name: 'Counter'});
/** 250 cents, with an optional spread. */
export const BAGEL = createMenuItem({
  name: 'Bagel',
  priceCents: 250,
  categoryId: CATEGORY.id,
});
/** 300 cents, with no modifiers. */
export const COFFEE = createMenuItem({
  name: 'Coffee',
  priceCents: 300,
  categoryId: CATEGORY.id,
  sortOrder: 1,
});
export const CREAM_CHEESE = createModifierOption({
  name: 'Cream cheese',
  priceDeltaCents: 150,
});
export const SPREAD_GROUP = createModifierGroup({
  name: 'Spread',
  options: [CREAM_CHEESE],
  itemIds: [BAGEL.id],
});

export const SMALL_MENU: TypedRecord[] = [
  {type: 'category', record: CATEGORY},
  {type: 'menuItem', record: BAGEL},
  {type: 'menuItem', record: COFFEE},
  {type: 'modifierGroup', record: SPREAD_GROUP},
];

export function getTimeMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}

export function buildContext({
  now = getTimeMinutesAgo(0),
  ...fields
}: Partial<ActionContext> = {}): ActionContext {
  return {
    now,
    businessDate: getBusinessDate(now, {
      timeZone: 'America/New_York',
      dayStartHour: 0,
    }),
    staffId: createId(),
    deviceId: createId(),
    ...fields,
  };
}

/** One coffee, unless `fields` gives other lines. */
export function buildCart(fields: Partial<Cart> = {}): Cart {
  return {...createCart(), lines: [createLine(COFFEE)], ...fields};
}

export function buildPaidOrder({
  paidAt,
  ...cartFields
}: Partial<Cart> & {paidAt?: string} = {}): Order {
  const context = buildContext({now: paidAt});
  const order = createOrder(buildCart(cartFields), '8.875', context);
  return payWithCash(order, order.totalCents, context);
}
