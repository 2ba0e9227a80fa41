import {
  isJobDue,
  isJobObsolete,
  isJobSuperseded,
  type JobDetails,
  type PrintJob,
} from '../../domain/printing/jobs';
import type {PrinterSettings} from '../../domain/printing/printers';
import type {Order} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectIsOffline, selectRecordSyncStatus} from '../syncStatus/selectors';

export type DueJob = JobDetails & {printer: PrinterSettings};

export function selectPrinters(state: RootState): PrinterSettings[] {
  return state.preferences.printers;
}

/** Returns the printer for a receipt that staff ask for. */
export function selectReceiptPrinter(
  state: RootState,
): PrinterSettings | undefined {
  return selectPrinters(state).find(({receipts}) => receipts !== 'never');
}

function selectSyncState(
  state: RootState,
  order: Order,
): JobDetails['syncState'] {
  const status = selectRecordSyncStatus(state, order.id);
  if (status === 'synced') {
    return 'synced';
  }
  // A provisional number reveals a stalled request long before its timeout does.
  const isUnanswered =
    order.number === null && order.provisionalNumber !== null;
  return status === 'rejected' || selectIsOffline(state) || isUnanswered
    ? 'blocked'
    : 'pending';
}

function selectJobDetails(state: RootState, job: PrintJob): JobDetails[] {
  const order = selectRecord(state, 'order', job.orderId);
  const printer = selectPrinters(state).find(({id}) => id === job.printerId);
  return order
    ? [{job, order, printer, syncState: selectSyncState(state, order)}]
    : [];
}

/** Returns the jobs that are not obsolete, oldest first. */
export function selectActiveJobs(state: RootState): JobDetails[] {
  return state.printing.jobs
    .filter(job => !isJobSuperseded(job, state.printing.jobs))
    .flatMap(job => selectJobDetails(state, job))
    .filter(details => !isJobObsolete(details));
}

export function selectDueJobs(state: RootState, now: string): DueJob[] {
  return selectActiveJobs(state).filter(
    (details): details is DueJob =>
      details.printer !== undefined && isJobDue(details, now),
  );
}
