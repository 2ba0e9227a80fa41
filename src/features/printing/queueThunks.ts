import {buildReceipt} from '../../domain/orders/receipt';
import type {PrintJob} from '../../domain/printing/jobs';
import {buildKitchenTicket} from '../../domain/printing/kitchenTicket';
import {formatPrinterAddress} from '../../domain/printing/printers';
import type {Store} from '../../domain/types';
import {PrinterError} from '../../platform/errors';
import type {Printer, PrinterAddress} from '../../platform/types';
import {
  encodeKitchenTicket,
  encodeReceipt,
} from '../../services/printing/escPos';
import type {PrintJobStorage} from '../../sync/PrintJobStorage';
import {createPrintJobStorage} from '../../sync/storeStorage';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {createJobs} from './planJobs';
import {type DueJob, selectActiveJobs, selectDueJobs} from './selectors';
import {jobAdded, jobsRemoved, jobUpdated} from './slice';

const RECONNECT_DELAY_MS = 1000;

/** Runs `write` after the earlier writes of jobs, unless the session has ended. */
function runJobWrite(
  write: (jobStorage: PrintJobStorage) => Promise<void>,
): AppThunk {
  return async (_dispatch, getState, {platform, printMutex}) => {
    const storeId = getState().session.current?.storeId;
    if (storeId) {
      await printMutex.runExclusive(storeId, () =>
        write(createPrintJobStorage(platform.storage, storeId)),
      );
    }
  };
}

function saveJob(id: string): AppThunk {
  return (dispatch, getState) => {
    const jobs = getState().printing.jobs.filter(job => job.id === id);
    return dispatch(runJobWrite(jobStorage => jobStorage.writeJobs(jobs)));
  };
}

/** If the write fails, a restart finds the job's earlier status, which never prints it twice. */
function updateJob(fields: Pick<PrintJob, 'id'> & Partial<PrintJob>): AppThunk {
  return async dispatch => {
    dispatch(jobUpdated(fields));
    await dispatch(saveJob(fields.id)).catch(() => {});
  };
}

function encodeJob(
  {job, order, printer}: DueJob,
  store: Store,
  serverUrl: string,
): Uint8Array {
  if (job.kind === 'receipt') {
    return encodeReceipt(
      buildReceipt(order, store, serverUrl),
      printer.columnCount,
    );
  }
  const ticket = buildKitchenTicket(order, job.sentContent, store.timeZone);
  const headlines = job.mayHavePrinted
    ? ['REPRINT', ...ticket.headlines]
    : ticket.headlines;
  return encodeKitchenTicket({...ticket, headlines}, printer.columnCount);
}

function isInterruption(error: unknown): boolean {
  return error instanceof PrinterError && error.kind === 'interrupted';
}

/** Connects a second time, because a printer refuses connections while it serves another device. */
async function sendWithReconnect(
  printer: Printer,
  address: PrinterAddress,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await printer.sendBytes(address, bytes);
  } catch (error) {
    if (isInterruption(error)) {
      throw error;
    }
    await new Promise<void>(resolve => setTimeout(resolve, RECONNECT_DELAY_MS));
    await printer.sendBytes(address, bytes);
  }
}

/** Sends the job if it is still due. It never rejects. */
function sendJob(id: string): AppThunk {
  return async (dispatch, getState, {platform, clock, api}) => {
    const dueJob = selectDueJobs(getState(), clock.getNow()).find(
      ({job}) => job.id === id,
    );
    if (!dueJob) {
      return;
    }
    try {
      const bytes = encodeJob(dueJob, selectStore(getState()), api.serverUrl);
      dispatch(jobUpdated({id, status: 'sending'}));
      // `sending` must be on disk first, or a restart would print the job again.
      await dispatch(saveJob(id));
      await sendWithReconnect(platform.printer, dueJob.printer, bytes);
      await dispatch(dismissJobs([id]));
    } catch (error) {
      const mayHavePrinted = dueJob.job.mayHavePrinted || isInterruption(error);
      await dispatch(updateJob({id, status: 'failed', mayHavePrinted}));
    }
  };
}

/** Drops the obsolete jobs and starts those that are due. It is idempotent. */
export function processJobs(): AppThunk<void> {
  return (dispatch, getState, {clock, printMutex}) => {
    const state = getState();
    const activeIds = new Set(selectActiveJobs(state).map(({job}) => job.id));
    const obsoleteIds = state.printing.jobs
      .map(({id}) => id)
      .filter(id => !activeIds.has(id));
    if (obsoleteIds.length > 0) {
      dispatch(dismissJobs(obsoleteIds));
    }
    for (const {job, printer} of selectDueJobs(state, clock.getNow())) {
      printMutex.runExclusive(formatPrinterAddress(printer), () =>
        dispatch(sendJob(job.id)),
      );
    }
  };
}

export function printReceipt(
  orderId: string,
  printerId: string,
): AppThunk<void> {
  return (dispatch, getState) => {
    const [job] = createJobs(getState(), [
      {kind: 'receipt', orderId, printerId},
    ]);
    dispatch(jobAdded(job));
    // `sendJob` saves it again, and reports a failure.
    dispatch(saveJob(job.id)).catch(() => {});
    dispatch(processJobs());
  };
}

export function retryJob(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (
      getState().printing.jobs.some(
        job => job.id === id && job.status === 'failed',
      )
    ) {
      dispatch(updateJob({id, status: 'waiting'}));
      dispatch(processJobs());
    }
  };
}

export function dismissJobs(ids: string[]): AppThunk {
  return async dispatch => {
    dispatch(jobsRemoved(ids));
    await dispatch(runJobWrite(jobStorage => jobStorage.removeJobs(ids))).catch(
      () => {},
    );
  };
}
