/** Derives on-hand quantities from the verified records, without the app's stock code. */
import {sortBy} from '../../../src/domain/collections';
import {getDayStart} from '../../../src/domain/time';
import type {ConfirmedRecord, Order} from '../../../src/domain/types';
import {selectBakedItems} from '../../../src/features/menu/selectors';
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

function listSaleMovements({
  events,
  kitchenAt,
  kitchenReadyAt,
  kitchenState,
  lines,
  state,
}: Order): Movement[] {
  const findEventTime = (toState: string) =>
    events.find(event => event.toState === toState)?.at;
  const queuedAt = kitchenAt ?? findEventTime('paid');
  const startedAt = kitchenReadyAt ?? findEventTime('in_progress');
  const at = queuedAt && [queuedAt, startedAt ?? queuedAt].sort()[0];
  if (
    !at ||
    (state === 'voided' && kitchenState === 'queued') ||
    (findEventTime('refunded') ?? at) < at
  ) {
    return [];
  }
  return lines.flatMap(line =>
    [line.itemId, ...line.modifiers.map(modifier => modifier.stockItemId)]
      .filter(itemId => itemId !== null)
      .map((itemId): Movement => ({
        itemId,
        at,
        kind: 'removal',
        qty: -line.qty,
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

function calculateExpectedStock(
  {replica, calendar, environment}: SimulatedStore,
  today: string,
): Map<string, number> {
  const now = environment.run.getNow();
  const movements = sortBy(
    [...replica.records.values()],
    ({record}) => record.id,
  )
    .flatMap(listMovements)
    .filter(
      ({at}) => at <= now && calendar.getBusinessDate(Date.parse(at)) === today,
    );
  const qtyByItemId = new Map<string, number>();
  for (const {itemId, kind, qty} of sortBy(
    movements,
    movement => movement.at + RANKS[movement.kind],
  )) {
    const previousQty = kind === 'count' ? 0 : (qtyByItemId.get(itemId) ?? 0);
    qtyByItemId.set(itemId, Math.max(0, previousQty + qty));
  }
  return qtyByItemId;
}

export function checkStock(store: SimulatedStore, today: string): void {
  const qtyByItemId = calculateExpectedStock(store, today);
  const dayStart = getDayStart(today, store.setup.store);
  for (const device of store.devices) {
    const state = device.getState();
    const problems = selectBakedItems(state).flatMap(({id, name}) =>
      listDifferences(
        getOnHand(
          selectItemMovements(state, id),
          dayStart,
          store.environment.run.getNow(),
        ),
        qtyByItemId.get(id) ?? 0,
        `onHand of ${name}`,
      ),
    );
    reportProblems(store, 'stock', device.name, problems);
  }
}
