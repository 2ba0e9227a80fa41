/** Derives on-hand quantities from the verified records, without the app's stock code. */
import {sortBy, sumBy} from '../../../src/domain/collections';
import {getDayStart} from '../../../src/domain/time';
import type {ConfirmedRecord, Order} from '../../../src/domain/types';
import {
  getOnHand,
  selectItemMovements,
} from '../../../src/features/stock/selectors';
import type {SimulatedStore} from '../SimulatedStore';
import {listDifferences, reportProblems} from './violations';

/** Orders the movements that have the same time. */
const RANKS = {count: 0, bake: 1, removal: 2};

interface Movement {
  itemId: string;
  at: string;
  kind: keyof typeof RANKS;
  qty: number;
}

interface StockLevel {
  itemId: string;
  at: string;
  onHand: number;
}

function listSaleMovements({
  dueAt,
  events,
  kitchenAt,
  kitchenReadyAt,
  kitchenState,
  lines,
  refunds,
  state,
}: Order): Movement[] {
  const findEventTime = (toState: string) =>
    events.find(event => event.toState === toState)?.at;
  const queuedAt = kitchenAt ?? findEventTime('paid');
  const startedAt = dueAt && (kitchenReadyAt ?? findEventTime('in_progress'));
  const at = queuedAt && [queuedAt, startedAt ?? queuedAt].sort()[0];
  if (
    !at ||
    (state === 'voided' && kitchenState === 'queued') ||
    (findEventTime('refunded') ?? at) < at
  ) {
    return [];
  }
  const unmadeLines = refunds
    .filter(refund => refund.status !== 'failed' && refund.createdAt < at)
    .flatMap(refund => refund.lines);
  const countUnmadeUnits = (id: string) =>
    sumBy(unmadeLines, ({lineId, qty}) => (lineId === id ? qty : 0));
  return lines.flatMap(line =>
    [line.itemId, ...line.modifiers.map(modifier => modifier.stockItemId)]
      .filter(itemId => itemId !== null)
      .map((itemId): Movement => ({
        itemId,
        at,
        kind: 'removal',
        qty: Math.min(0, countUnmadeUnits(line.id) - line.qty),
      })),
  );
}

function listMovements({type, record}: ConfirmedRecord): Movement[] {
  if (type === 'bakeBatch' && record.doneAt) {
    return [
      {
        itemId: record.itemId,
        at: record.doneAt,
        kind: 'bake',
        qty: record.qty - record.lostQty,
      },
    ];
  }
  if (type === 'stockCount') {
    const {itemId, at, onHand, wasted} = record;
    return [
      {
        itemId,
        at,
        kind: onHand === null ? 'removal' : 'count',
        qty: onHand ?? -wasted,
      },
    ];
  }
  return type === 'order' ? listSaleMovements(record) : [];
}

/** Returns each item's quantity at every time on `date` at which it moved. */
function listStockLevels(
  {replica, calendar}: SimulatedStore,
  date: string,
): StockLevel[] {
  const movements = sortBy(
    [...replica.records.values()],
    ({record}) => record.id,
  )
    .flatMap(listMovements)
    .filter(({at}) => calendar.getBusinessDate(Date.parse(at)) === date);
  const qtyByItemId = new Map<string, number>();
  const levels = new Map<string, StockLevel>();
  for (const {itemId, at, kind, qty} of sortBy(
    movements,
    movement => movement.at + RANKS[movement.kind],
  )) {
    const previousQty = kind === 'count' ? 0 : (qtyByItemId.get(itemId) ?? 0);
    const onHand = Math.max(0, previousQty + qty);
    qtyByItemId.set(itemId, onHand);
    levels.set(itemId + at, {itemId, at, onHand});
  }
  return [...levels.values()];
}

/** Checks the whole day, because a count or a sell-out would hide an earlier error. */
export function checkStock(store: SimulatedStore, date: string): void {
  const levels = listStockLevels(store, date);
  const dayStart = getDayStart(date, store.setup.store);
  for (const device of store.devices) {
    const problems = levels.flatMap(({itemId, at, onHand}) =>
      listDifferences(
        getOnHand(selectItemMovements(device.getState(), itemId), dayStart, at),
        onHand,
        `onHand of item ${itemId} at ${at}`,
      ),
    );
    reportProblems(store, 'stock', device.name, problems);
  }
}
