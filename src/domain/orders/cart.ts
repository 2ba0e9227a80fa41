import {createId} from '../ids';
import type {MenuItem, Order, OrderLine} from '../types';

export const MAX_LINE_QTY = 999;
export const MAX_NOTE_LENGTH = 200;
const MAX_LINE_COUNT = 200;
const MAX_LINE_MODIFIER_COUNT = 500;
export const MAX_ORDER_TOTAL_CENTS = 99_999_999;

export type Customer = Pick<Order, 'customerName' | 'customerPhone'>;

export interface Cart
  extends
    Customer,
    Pick<Order, 'type' | 'lines' | 'discount' | 'allergies' | 'dueAt'> {
  /** The id that the order will have, so that one cart can never become two orders. */
  orderId: string;
  /** The edits of the saved order that this cart was resumed from. Empty for a new cart. */
  editIds: string[];
}

export function createCart(): Cart {
  return {
    orderId: createId(),
    type: 'takeout',
    customerName: null,
    customerPhone: null,
    lines: [],
    discount: null,
    allergies: [],
    dueAt: null,
    editIds: [],
  };
}

export function createLine(
  item: MenuItem,
  details: Partial<Pick<OrderLine, 'qty' | 'modifiers' | 'note'>> = {},
): OrderLine {
  return {
    id: createId(),
    itemId: item.id,
    nameSnapshot: item.name,
    unitPriceCents: item.priceCents,
    qty: 1,
    modifiers: [],
    note: null,
    taxClass: item.taxClass,
    discount: null,
    discountCents: 0,
    taxCents: 0,
    ...details,
  };
}

function getProductKey(line: OrderLine): string {
  return JSON.stringify([
    line.itemId,
    line.unitPriceCents,
    line.modifiers.map(({optionId, priceDeltaCents}) => [
      optionId,
      priceDeltaCents,
    ]),
    line.note,
    line.discount,
  ]);
}

/** Adds `line`, or raises the quantity of a line for the same product. */
export function addLine(cart: Cart, line: OrderLine): Cart {
  const productKey = getProductKey(line);
  const match = cart.lines.find(
    candidate =>
      getProductKey(candidate) === productKey &&
      candidate.qty + line.qty <= MAX_LINE_QTY,
  );
  return match
    ? replaceLine(cart, {...match, qty: match.qty + line.qty})
    : {...cart, lines: [...cart.lines, line]};
}

export function replaceLine(cart: Cart, line: OrderLine): Cart {
  return {
    ...cart,
    lines: cart.lines.map(current => (current.id === line.id ? line : current)),
  };
}

export function removeLine(cart: Cart, lineId: string): Cart {
  return {...cart, lines: cart.lines.filter(line => line.id !== lineId)};
}

/** Whether nothing has been entered, apart from the order type. */
export function isCartBlank(cart: Cart): boolean {
  return (
    cart.lines.length === 0 &&
    cart.allergies.length === 0 &&
    [cart.customerName, cart.customerPhone, cart.discount, cart.dueAt].every(
      field => field === null,
    )
  );
}

export function isPickupOrder({type, dueAt}: Cart): boolean {
  return type === 'phone_pickup' || dueAt !== null;
}

export function isCustomerMissing(cart: Cart): boolean {
  return isPickupOrder(cart) && cart.customerName === null;
}

/** Returns the message for the server limit that the cart exceeds, or null. */
export function findExceededLimit(
  cart: Cart,
  {subtotalCents, totalCents}: {subtotalCents: number; totalCents: number},
): string | null {
  if (cart.lines.length > MAX_LINE_COUNT) {
    return `An order can have up to ${MAX_LINE_COUNT} lines. Ring the rest as a second order.`;
  }
  const longLine = cart.lines.find(
    line => line.modifiers.length > MAX_LINE_MODIFIER_COUNT,
  );
  if (longLine) {
    return `One line can have up to ${MAX_LINE_MODIFIER_COUNT} choices. Split ${longLine.nameSnapshot} over two lines.`;
  }
  if (Math.max(subtotalCents, totalCents) > MAX_ORDER_TOTAL_CENTS) {
    return 'This total is too large for one order. Check the quantities.';
  }
  return null;
}
