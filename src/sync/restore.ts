import {NIL as NIL_UUID} from 'uuid';
import {sortBy} from '../domain/collections';
import {createId} from '../domain/ids';
import type {Change, ConfirmedRecord, RecordType} from '../domain/types';

/** A type follows those that it refers to. Null marks one that the server derives itself. */
const TYPE_RANKS: Record<RecordType, number | null> = {
  store: 0,
  device: 1,
  staffMember: 2,
  // Orders need no other record, and go early to claim their numbers before new sales do.
  order: 3,
  recipe: 4,
  category: 5,
  menuItem: 6,
  modifierGroup: 7,
  soldOutFlag: 8,
  discountPreset: 9,
  doughBatch: 10,
  bakeBatch: 11,
  stockCount: 12,
  drawerSession: 13,
  cashMovement: 14,
  timeEntry: 15,
  forecast: null,
};

function getRankWithinType({type, record}: ConfirmedRecord): number {
  switch (type) {
    case 'staffMember':
      // The server refuses a change that leaves the store without an active manager.
      return record.active && record.role === 'manager' ? 0 : 1;
    case 'order':
      // Highest first, so that an order whose number was taken displaces no other.
      return -(record.number ?? 0);
    default:
      return 0;
  }
}

/** Returns changes that carry `records` with their original timestamps, in an order that the server accepts. */
export function buildRestoreChanges(records: ConfirmedRecord[]): Change[] {
  const restorableRecords = records.filter(
    ({type}) => TYPE_RANKS[type] !== null,
  );
  return sortBy(
    sortBy(restorableRecords, getRankWithinType),
    // A later release's server may have sent a type that this one does not know.
    ({type}) => TYPE_RANKS[type] ?? Infinity,
  ).map(
    ({type, record, updatedAt}) =>
      ({
        id: createId(),
        type,
        record,
        recordId: record.id,
        timestamp: updatedAt,
        staffId: NIL_UUID,
        approvedById: null,
      }) as Change,
  );
}
