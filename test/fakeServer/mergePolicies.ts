/** The server's merge policies, as far as the contract tests compare them. */
import {groupBy, sortBy} from '../../src/domain/collections';
import {isLaterState} from '../../src/domain/orders/order';
import type {Order, TypedRecord} from '../../src/domain/types';

type AnyRecord = TypedRecord['record'];

function keepFirstByKey<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return [...groupBy(rows, getKey).values()].map(([firstRow]) => firstRow);
}

export function mergeOrder(stored: Order, incoming: Order): Order {
  const {provisionalNumber, provisionalDeviceName} =
    stored.provisionalNumber === null ? incoming : stored;
  return {
    ...(isLaterState(stored.state, incoming.state) ? stored : incoming),
    number: stored.number,
    provisionalNumber,
    provisionalDeviceName,
    payments: keepFirstByKey(
      [...stored.payments, ...incoming.payments],
      payment => payment.id,
    ),
    refunds: keepFirstByKey(
      [...stored.refunds, ...incoming.refunds],
      refund => refund.id,
    ),
    events: keepFirstByKey(
      sortBy([...stored.events, ...incoming.events], event => event.at),
      event => event.toState,
    ),
  };
}

export function mergeLastWriterWins(
  stored: AnyRecord,
  incoming: AnyRecord,
  isStale: boolean,
): AnyRecord {
  const winner = isStale ? stored : incoming;
  if ('deletedAt' in stored && 'deletedAt' in incoming) {
    return {...winner, deletedAt: stored.deletedAt ?? incoming.deletedAt};
  }
  if ('activeUpdatedAt' in stored && 'activeUpdatedAt' in incoming) {
    const {active, activeUpdatedAt} =
      incoming.activeUpdatedAt >= stored.activeUpdatedAt ? incoming : stored;
    return {...winner, active, activeUpdatedAt};
  }
  return winner;
}
