import {getBoardState, isScheduled} from '../orders/board';
import {hasNumber} from '../orders/numbers';
import {isUnfinished} from '../orders/order';
import {isPaid} from '../orders/payments';
import type {Order} from '../types';
import {hasKitchenChanges, type KitchenContent} from './kitchenTicket';
import type {PrinterSettings} from './printers';

/** A job holds no bytes: it prints its order as that is at the time of sending. */
export interface PrintJob {
  id: string;
  /** Orders the jobs after a restart. */
  sequence: number;
  kind: 'receipt' | 'kitchenTicket';
  orderId: string;
  /** Null for a ticket on a device without a kitchen printer, which waits for the order to sync. */
  printerId: string | null;
  /** What the kitchen already knows, for a ticket that reports a change. */
  sentContent: KitchenContent | null;
  /** The server has marked the order paid, which a queued version of it may still hide. */
  awaitsPayment: boolean;
  status: 'waiting' | 'sending' | 'failed';
  /** An attempt was interrupted, so the next one may be a duplicate. */
  mayHavePrinted: boolean;
}

export interface JobDetails {
  job: PrintJob;
  order: Order;
  printer: PrinterSettings | undefined;
  /** A `blocked` order cannot reach the server: the device is offline, or the change was rejected. */
  syncState: 'synced' | 'pending' | 'blocked';
}

export function isInKitchen(order: Order, now: string): boolean {
  return (
    isUnfinished(order) &&
    getBoardState(order) !== null &&
    !isScheduled(order, now)
  );
}

/** Whether an earlier ticket has printed nothing yet, and so will include the change that `job` reports. */
export function isJobSuperseded(job: PrintJob, jobs: PrintJob[]): boolean {
  return (
    job.sentContent !== null &&
    jobs
      .slice(0, jobs.indexOf(job))
      .some(
        ({kind, orderId, printerId, status, mayHavePrinted}) =>
          kind === job.kind &&
          orderId === job.orderId &&
          printerId === job.printerId &&
          status !== 'sending' &&
          !mayHavePrinted,
      )
  );
}

export function isJobObsolete({
  job,
  order,
  printer,
  syncState,
}: JobDetails): boolean {
  if (job.kind === 'receipt') {
    return !printer;
  }
  return (
    order.state === 'completed' ||
    !hasKitchenChanges(order, job.sentContent) ||
    (syncState === 'synced' && printer?.kitchenTickets !== 'always')
  );
}

export function isJobDue(
  {job, order, printer, syncState}: JobDetails,
  now: string,
): boolean {
  if (
    job.status !== 'waiting' ||
    !hasNumber(order) ||
    (job.awaitsPayment && !isPaid(order))
  ) {
    return false;
  }
  return (
    job.kind === 'receipt' ||
    (!isScheduled(order, now) &&
      (printer?.kitchenTickets === 'always' || syncState === 'blocked'))
  );
}

/** Whether staff must act: the job failed, or it is due and has no printer. */
export function needsAttention(details: JobDetails, now: string): boolean {
  return (
    details.job.status === 'failed' ||
    (!details.printer && isJobDue(details, now))
  );
}
