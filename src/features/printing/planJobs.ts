/** Decides what a change of records prints. Only the device that caused a change prints for it. */
import {createId} from '../../domain/ids';
import {listReceivedPayments} from '../../domain/orders/balances';
import {getBoardState} from '../../domain/orders/board';
import {isCorrectionReversal} from '../../domain/orders/corrections';
import {calculateChargeCents, isPaid} from '../../domain/orders/payments';
import {needsPreparation} from '../../domain/orders/preparation';
import {isInKitchen, type PrintJob} from '../../domain/printing/jobs';
import {
  getKitchenContent,
  hasKitchenChanges,
} from '../../domain/printing/kitchenTicket';
import {isCash} from '../../domain/shifts/drawer';
import {getElapsedMs, SECOND_MS} from '../../domain/time';
import type {Order, TypedRecord} from '../../domain/types';
import {selectRecord, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectPrinters} from './selectors';

/** An older cash movement is a rejected change that a manager has queued again. */
const MAX_MOVEMENT_AGE_MS = 5 * SECOND_MS;

interface StateTransition {
  previousState: RootState;
  state: RootState;
  now: string;
}

export function createJob(
  fields: Pick<PrintJob, 'kind' | 'orderId' | 'printerId'> & Partial<PrintJob>,
): PrintJob {
  return {
    id: createId(),
    sentContent: null,
    status: 'waiting',
    mayHavePrinted: false,
    ...fields,
  };
}

function isSavedLocally(state: RootState, recordId: string): boolean {
  return state.syncStatus.queue.waitingRecordIds.includes(recordId);
}

/** The server, not the device, records the payment of a QR code. */
function isPaidByOwnQrCode(state: RootState, order: Order): boolean {
  const payment = listReceivedPayments(order).at(-1);
  return (
    payment?.method === 'online' &&
    payment.deviceId === state.session.current?.deviceId
  );
}

function planTickets(
  {state, now}: StateTransition,
  order: Order,
  previous: Order | undefined,
): PrintJob[] {
  const sentContent =
    previous && isInKitchen(previous, now) ? getKitchenContent(previous) : null;
  const wasOnBoard = previous !== undefined && getBoardState(previous) !== null;
  const needsTicket = sentContent
    ? hasKitchenChanges(order, sentContent)
    : !wasOnBoard && getBoardState(order) !== null;
  if (
    !needsTicket ||
    !needsPreparation(order, selectTable(state, 'menuItem'))
  ) {
    return [];
  }
  const printerIds = selectPrinters(state)
    .filter(({kitchenTickets}) => kitchenTickets !== 'never')
    .map(({id}) => id);
  return (printerIds.length > 0 ? printerIds : [null]).map(printerId =>
    createJob({
      kind: 'kitchenTicket',
      orderId: order.id,
      printerId,
      sentContent,
    }),
  );
}

function planReceipts(state: RootState, orderId: string): PrintJob[] {
  return selectPrinters(state)
    .filter(({receipts}) => receipts === 'always')
    .map(({id}) => createJob({kind: 'receipt', orderId, printerId: id}));
}

export function planOrderJobs(
  transition: StateTransition,
  order: Order,
): PrintJob[] {
  const {previousState, state} = transition;
  const previous = selectRecord(previousState, 'order', order.id);
  const becamePaid = isPaid(order) && !(previous && isPaid(previous));
  const isOwnChange =
    isSavedLocally(state, order.id) ||
    (previous !== undefined && becamePaid && isPaidByOwnQrCode(state, order));
  if (!isOwnChange) {
    return [];
  }
  return [
    ...(becamePaid ? planReceipts(state, order.id) : []),
    ...planTickets(transition, order, previous),
  ];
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
