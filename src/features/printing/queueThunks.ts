import type {UnknownAction} from '@reduxjs/toolkit';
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
import {readJson, writeJson} from '../../services/storage';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {createJob} from './planJobs';
import {type DueJob, selectActiveJobs, selectDueJobs} from './selectors';
import {jobsAdded, jobsLoaded, jobsRemoved, jobUpdated} from './slice';

const RECONNECT_DELAY_MS = 1000;

function saveJobs(): AppThunk {
  return async (_dispatch, getState, {platform, printMutex}) => {
    const {storageKey, jobs} = getState().printing;
    if (storageKey) {
      await printMutex.runExclusive(storageKey, () =>
        jobs.length > 0
          ? writeJson(platform.storage, storageKey, jobs)
          : platform.storage.removeItem(storageKey),
      );
    }
  };
}

/** Applies `action` and saves the jobs. If that write fails, the next one includes the change. */
function changeJobs(action: UnknownAction): AppThunk {
  return async dispatch => {
    dispatch(action);
    await dispatch(saveJobs()).catch(() => {});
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
      await dispatch(saveJobs());
      await sendWithReconnect(platform.printer, dueJob.printer, bytes);
      await dispatch(dismissJobs([id]));
    } catch (error) {
      const mayHavePrinted = dueJob.job.mayHavePrinted || isInterruption(error);
      await dispatch(
        changeJobs(jobUpdated({id, status: 'failed', mayHavePrinted})),
      );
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

/** Restores the store's jobs. One that was being sent counts as interrupted. */
export function loadJobs(storeId: string): AppThunk {
  return async (dispatch, _getState, {platform}) => {
    const storageKey = `printJobs/${storeId}`;
    const storedJobs = await readJson<PrintJob[]>(platform.storage, storageKey);
    const jobs = (storedJobs ?? []).map((job): PrintJob =>
      job.status === 'sending'
        ? {...job, status: 'failed', mayHavePrinted: true}
        : job,
    );
    dispatch(jobsLoaded({storageKey, jobs}));
    dispatch(processJobs());
  };
}

export function enqueueJobs(jobs: PrintJob[]): AppThunk<void> {
  return dispatch => {
    if (jobs.length > 0) {
      dispatch(changeJobs(jobsAdded(jobs)));
    }
    dispatch(processJobs());
  };
}

export function printReceipt(
  orderId: string,
  printerId: string,
): AppThunk<void> {
  return enqueueJobs([createJob({kind: 'receipt', orderId, printerId})]);
}

export function retryJob(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (
      getState().printing.jobs.some(
        job => job.id === id && job.status === 'failed',
      )
    ) {
      dispatch(changeJobs(jobUpdated({id, status: 'waiting'})));
      dispatch(processJobs());
    }
  };
}

export function dismissJobs(ids: string[]): AppThunk {
  return changeJobs(jobsRemoved(ids));
}
