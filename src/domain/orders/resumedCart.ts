/** A resumed cart edits a saved order. Its `base` is the version of that order that it started from. */
import {isEqual} from '../collections';
import {mergeFields} from '../edits';
import {createId} from '../ids';
import type {Order, OrderLine} from '../types';
import {calculatePaidCents} from './balances';
import {type Cart, createCart} from './cart';
import {listPendingPayments} from './onlinePayments';

export function convertOrderToCart(order: Order): Cart {
  return {
    orderId: order.id,
    type: order.type,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    // A cart's lines carry no shares, which change whenever any other line does.
    lines: order.lines.map(line => ({...line, discountCents: 0, taxCents: 0})),
    discount: order.discount,
    allergies: order.allergies,
    dueAt: order.dueAt,
    editIds: order.editIds,
  };
}

/** An order's lines are fixed once it has received money. */
export function isOrderEditable(order: Order): boolean {
  return order.state === 'open' && calculatePaidCents(order) === 0;
}

/** An order whose QR code can still be paid stays in Checkout. */
export function canResumeOrder(order: Order): boolean {
  return isOrderEditable(order) && listPendingPayments(order).length === 0;
}

export function hasSameContent(cart: Cart, otherCart: Cart): boolean {
  return isEqual({...cart, editIds: []}, {...otherCart, editIds: []});
}

function findLine(cart: Cart, lineId: string): OrderLine | undefined {
  return cart.lines.find(line => line.id === lineId);
}

/** A removal wins unless the other side changed the line. */
function mergeLine(
  base?: OrderLine,
  local?: OrderLine,
  remote?: OrderLine,
): OrderLine | undefined {
  if (base && local && remote) {
    return mergeFields(remote, base, local);
  }
  const remainingLine = local ?? remote;
  return isEqual(remainingLine, base) ? undefined : remainingLine;
}

/** Merges the edits that `local` and `remote` made to `base`. If both changed a field, `local` wins. */
export function mergeCarts(base: Cart, local: Cart, remote: Cart): Cart {
  const lineIds = new Set(
    [...remote.lines, ...local.lines].map(line => line.id),
  );
  const merged = mergeFields(remote, base, local);
  const addedAllergies = remote.allergies.filter(
    allergen => !base.allergies.includes(allergen),
  );
  return {
    ...merged,
    allergies: [...new Set([...merged.allergies, ...addedAllergies])],
    lines: [...lineIds].flatMap(
      id =>
        mergeLine(
          findLine(base, id),
          findLine(local, id),
          findLine(remote, id),
        ) ?? [],
    ),
  };
}

/** Returns a new cart with the units that `local` has beyond both `base` and `remote`. */
export function extractUnsavedUnits(
  base: Cart,
  local: Cart,
  remote: Cart,
): Cart {
  const lines = local.lines.flatMap(line => {
    const savedQty = Math.max(
      findLine(base, line.id)?.qty ?? 0,
      findLine(remote, line.id)?.qty ?? 0,
    );
    // A saved line's discount has been used on the saved order.
    const discount = savedQty === 0 ? line.discount : null;
    return line.qty > savedQty
      ? {...line, id: createId(), qty: line.qty - savedQty, discount}
      : [];
  });
  const {type, customerName, customerPhone, allergies, dueAt} = local;
  return lines.length === 0
    ? createCart()
    : {
        ...createCart(),
        type,
        customerName,
        customerPhone,
        allergies,
        dueAt,
        lines,
      };
}
