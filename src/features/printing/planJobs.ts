/** Decides what a change of records prints. Only the device that caused a change prints for it. */
import {createId} from '../../domain/ids';
import {listReceivedPayments} from '../../domain/orders/balances';
import {getBoardState} from '../../domain/orders/board';
import {isPaid} from '../../domain/orders/payments';
import {needsPreparation} from '../../domain/orders/preparation';
import {isInKitchen, type PrintJob} from '../../domain/printing/jobs';
import {
  getKitchenContent,
  hasKitchenChanges,
} from '../../domain/printing/kitchenTicket';
import type {Order} from '../../domain/types';
import type {OrderWrite} from '../../sync/LocalDatabase';
import {selectRecord, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectPrinters} from './selectors';

type JobDraft = Pick<PrintJob, 'kind' | 'orderId' | 'printerId'> &
  Partial<PrintJob>;

/** Returns jobs that follow those in `state`. */
export function createJobs(state: RootState, drafts: JobDraft[]): PrintJob[] {
  const lastSequence = state.printing.jobs.at(-1)?.sequence ?? 0;
  return drafts.map((draft, index) => ({
    id: createId(),
    sequence: lastSequence + 1 + index,
    sentContent: null,
    awaitsPayment: false,
    status: 'waiting',
    mayHavePrinted: false,
    ...draft,
  }));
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
  state: RootState,
  order: Order,
  previous: Order | undefined,
  now: string,
): JobDraft[] {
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
  return (printerIds.length > 0 ? printerIds : [null]).map(printerId => ({
    kind: 'kitchenTicket',
    orderId: order.id,
    printerId,
    sentContent,
  }));
}

function planReceipts(state: RootState, orderId: string): JobDraft[] {
  return selectPrinters(state)
    .filter(({receipts}) => receipts === 'always')
    .map(({id}) => ({kind: 'receipt', orderId, printerId: id}));
}

function planOrderJobs(
  state: RootState,
  {order, source, cachedOrder}: OrderWrite,
  now: string,
): JobDraft[] {
  const previous = selectRecord(state, 'order', order.id);
  const becamePaid = isPaid(order) && !(previous && isPaid(previous));
  const isOwnCapture =
    source === 'server' &&
    becamePaid &&
    cachedOrder !== undefined &&
    !isPaid(cachedOrder) &&
    isPaidByOwnQrCode(state, order);
  if (source === 'server' && !isOwnCapture) {
    return [];
  }
  return [
    ...(becamePaid ? planReceipts(state, order.id) : []),
    ...planTickets(state, order, previous, now),
  ].map(draft => ({...draft, awaitsPayment: isOwnCapture}));
}

/** `state` is the one before `writes`. */
export function planJobs(
  state: RootState,
  writes: OrderWrite[],
  now: string,
): PrintJob[] {
  return createJobs(
    state,
    writes.flatMap(write => planOrderJobs(state, write, now)),
  );
}
