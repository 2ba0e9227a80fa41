import {isCorrectionReversal} from '../../domain/orders/corrections';
import {calculateChargeCents} from '../../domain/orders/payments';
import {isCash} from '../../domain/shifts/drawer';
import {getElapsedMs, SECOND_MS} from '../../domain/time';
import type {Order, TypedRecord} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';

/** An older cash movement is a rejected change that a manager has queued again. */
const MAX_MOVEMENT_AGE_MS = 5 * SECOND_MS;

interface StateTransition {
  previousState: RootState;
  state: RootState;
  now: string;
}

function isSavedLocally(state: RootState, recordId: string): boolean {
  return state.syncStatus.queue.waitingRecordIds.includes(recordId);
}

function countCashTransfers(order: Order | undefined): number {
  const {payments = [], refunds = []} = order ?? {};
  const cashRows = [...payments, ...refunds].filter(
    row => isCash(row) && calculateChargeCents(row) > 0,
  );
  // A tender correction adds one cash row, but moves no money.
  return cashRows.length - refunds.filter(isCorrectionReversal).length;
}

export function needsDrawerKick(
  {previousState, state, now}: StateTransition,
  {type, record}: TypedRecord,
): boolean {
  if (!isSavedLocally(state, record.id)) {
    return false;
  }

  switch (type) {
    case 'order':
      return (
        countCashTransfers(record) >
        countCashTransfers(selectRecord(previousState, type, record.id))
      );
    case 'cashMovement':
      return (
        !selectRecord(previousState, type, record.id) &&
        getElapsedMs(record.createdAt, now) < MAX_MOVEMENT_AGE_MS
      );
    default:
      return false;
  }
}
