/** On-hand is never stored. It is derived from a day's movements, in time order. */
import {compareKeys} from '../collections';
import {getKitchenTime} from '../orders/kitchen';
import {getStateTime} from '../orders/order';
import {listUnrefundedLines} from '../orders/refundAmounts';
import type {Order, OrderLine, TypedRecord} from '../types';

// The order in which movements with equal times apply.
const MOVEMENT_KINDS = ['count', 'bake', 'waste', 'sale'] as const;

export interface StockMovement {
  recordId: string;
  itemId: string;
  kind: (typeof MOVEMENT_KINDS)[number];
  at: string;
  qty: number;
}

/** Returns the pieces that `lines` use, by item id: their own items and their options' stock items. */
export function countStockUse(lines: OrderLine[]): Map<string, number> {
  const qtyByItemId = new Map<string, number>();
  for (const line of lines) {
    for (const itemId of [
      line.itemId,
      ...line.modifiers.flatMap(({stockItemId}) => stockItemId ?? []),
    ]) {
      qtyByItemId.set(itemId, (qtyByItemId.get(itemId) ?? 0) + line.qty);
    }
  }
  return qtyByItemId;
}

/** Whether the order was voided before the kitchen started on it, or refunded before `kitchenTime`. */
function isCancelledUnmade(order: Order, kitchenTime: string): boolean {
  if (order.state === 'refunded') {
    return (getStateTime(order, 'refunded') ?? kitchenTime) < kitchenTime;
  }
  return order.state === 'voided' && order.kitchenState === 'queued';
}

/** Units refunded before `kitchenTime` never left the shelf. A later refund does not restock. */
function listMadeLines(order: Order, kitchenTime: string): OrderLine[] {
  const refunds = order.refunds.filter(
    ({createdAt}) => createdAt < kitchenTime,
  );
  return refunds.length === 0
    ? order.lines
    : listUnrefundedLines({...order, refunds});
}

function listOrderMovements(order: Order): StockMovement[] {
  const at = getKitchenTime(order);
  return at === null || isCancelledUnmade(order, at)
    ? []
    : [...countStockUse(listMadeLines(order, at))].map(([itemId, qty]) => ({
        recordId: order.id,
        itemId,
        kind: 'sale',
        at,
        qty,
      }));
}

export function listStockMovements({
  type,
  record,
}: TypedRecord): StockMovement[] {
  const recordId = record.id;
  switch (type) {
    case 'order':
      return listOrderMovements(record);
    case 'bakeBatch': {
      const {itemId, doneAt, qty, lostQty} = record;
      return doneAt
        ? [{recordId, itemId, kind: 'bake', at: doneAt, qty: qty - lostQty}]
        : [];
    }
    case 'stockCount': {
      const {itemId, at, onHand, wasted} = record;
      return [
        {
          recordId,
          itemId,
          kind: onHand === null ? 'waste' : 'count',
          at,
          qty: onHand ?? wasted,
        },
      ];
    }
    default:
      return [];
  }
}

/** Sorts by time, then kind, then id, so that every device gets the same order. */
export function sortMovements(movements: StockMovement[]): StockMovement[] {
  return [...movements].sort(
    (a, b) =>
      compareKeys(a.at, b.at) ||
      MOVEMENT_KINDS.indexOf(a.kind) - MOVEMENT_KINDS.indexOf(b.kind) ||
      compareKeys(a.recordId, b.recordId),
  );
}

export function applyMovement(
  onHand: number,
  {kind, qty}: StockMovement,
): number {
  if (kind === 'count') {
    return qty;
  }
  return kind === 'bake' ? onHand + qty : Math.max(0, onHand - qty);
}

/** Applies one item's `sortedMovements` from `dayStart` through `until`, starting at 0. */
export function calculateOnHand(
  sortedMovements: readonly StockMovement[],
  dayStart: string,
  until: string,
): number {
  return sortedMovements
    .filter(({at}) => at >= dayStart && at <= until)
    .reduce(applyMovement, 0);
}
