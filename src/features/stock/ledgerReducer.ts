import type {UnknownAction} from '@reduxjs/toolkit';
import {groupBy} from '../../domain/collections';
import {
  listStockMovements,
  sortMovements,
  type StockMovement,
} from '../../domain/production/stock';
import type {DatabaseUpdate} from '../../sync/visibleRecords';
import {databaseUpdated} from '../records/reducer';
import {sessionEnded} from '../session/slice';

type MovementIndex = ReadonlyMap<string, StockMovement[]>;

/** An index of the records' stock movements. An item's list changes only when its own do. */
interface StockLedger {
  byRecordId: MovementIndex;
  sortedByItemId: MovementIndex;
}

const EMPTY_LEDGER: StockLedger = {
  byRecordId: new Map(),
  sortedByItemId: new Map(),
};

function areMovementsEqual(a: StockMovement[], b: StockMovement[]): boolean {
  return a.length === b.length && JSON.stringify(a) === JSON.stringify(b);
}

/** Skips the records whose movements are unchanged, as an order's are after a board tap. */
function findChangedRecords(
  ledger: StockLedger,
  {visibleRecords, removedRecords}: DatabaseUpdate,
): MovementIndex {
  const entries = [
    ...visibleRecords.map(
      typedRecord =>
        [typedRecord.record.id, listStockMovements(typedRecord)] as const,
    ),
    ...removedRecords.map(({record}): [string, StockMovement[]] => [
      record.id,
      [],
    ]),
  ];
  return new Map(
    entries.filter(
      ([recordId, movements]) =>
        !areMovementsEqual(movements, ledger.byRecordId.get(recordId) ?? []),
    ),
  );
}

function applyUpdate(ledger: StockLedger, update: DatabaseUpdate): StockLedger {
  const changedRecords = findChangedRecords(ledger, update);
  if (changedRecords.size === 0) {
    return ledger;
  }
  const addedByItemId = groupBy(
    [...changedRecords.values()].flat(),
    movement => movement.itemId,
  );
  const replacedMovements = [...changedRecords.keys()].flatMap(
    recordId => ledger.byRecordId.get(recordId) ?? [],
  );
  const sortedByItemId = new Map(ledger.sortedByItemId);
  for (const itemId of new Set([
    ...addedByItemId.keys(),
    ...replacedMovements.map(movement => movement.itemId),
  ])) {
    const keptMovements = (sortedByItemId.get(itemId) ?? []).filter(
      ({recordId}) => !changedRecords.has(recordId),
    );
    sortedByItemId.set(
      itemId,
      sortMovements([...keptMovements, ...(addedByItemId.get(itemId) ?? [])]),
    );
  }
  const byRecordId = new Map(ledger.byRecordId);
  for (const [recordId, movements] of changedRecords) {
    if (movements.length > 0) {
      byRecordId.set(recordId, movements);
    } else {
      byRecordId.delete(recordId);
    }
  }
  return {byRecordId, sortedByItemId};
}

export function stockLedgerReducer(
  ledger = EMPTY_LEDGER,
  action: UnknownAction,
): StockLedger {
  if (databaseUpdated.match(action)) {
    return applyUpdate(ledger, action.payload);
  }
  return sessionEnded.match(action) ? EMPTY_LEDGER : ledger;
}
