import type {Schemas} from '../domain/types';
import type {ApiClient} from '../services/ApiClient';
import {TimeoutError} from '../services/errors';
import {
  type ChangeKind,
  fetchPullPage,
  isInvalidCursor,
  MAX_PULL_SIZE,
  MAX_PUSH_SIZE,
} from '../services/syncApi';
import {calculateBackoffMs} from './backoff';
import type {LocalDatabase} from './LocalDatabase';
import {type PullProgress, pullRecords} from './pull';
import {pushWaitingChanges} from './push';

// Backs up the socket, whose messages are delivered at most once.
const POLL_INTERVAL_MS = 20_000;
const MAX_SIZE_DIVISOR = 16;

export interface SyncListener {
  onPullProgress(progress: PullProgress): void;
  onCycleSuccess(): Promise<void>;
  onCycleFailure(error: unknown): void;
}

/** Runs sync cycles, one at a time, until `signal` aborts. A cycle pushes, then pulls. */
export class SyncEngine {
  private activeRun: Promise<void> | null = null;
  private isCycleRequested = false;
  private failureCount = 0;
  // Doubles on a timeout, because a full request may never finish on a slow link.
  private sizeDivisor = 1;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
    private readonly listener: SyncListener,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  /** Resolves once a cycle that began after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    if (this.signal.aborted) {
      return Promise.resolve();
    }
    this.isCycleRequested = true;
    this.activeRun ??= this.runRequestedCycles();
    return this.activeRun;
  }

  /** Stores a page from the socket between cycles, or else runs a cycle. It never rejects. */
  async receivePage(page: Schemas['PullPage']): Promise<void> {
    await this.activeRun;
    // After a failure, only a cycle can tell whether the server was restored meanwhile.
    const isStored =
      this.failureCount === 0 &&
      !this.signal.aborted &&
      (await this.database.applyLivePage(page).catch(() => false));
    if (!isStored) {
      await this.requestSync();
    }
  }

  private async runRequestedCycles(): Promise<void> {
    clearTimeout(this.timer);
    while (this.isCycleRequested && !this.signal.aborted) {
      this.isCycleRequested = false;
      await this.runCycle();
    }
    this.activeRun = null;
    if (!this.signal.aborted) {
      const delayMs =
        this.failureCount > 0
          ? calculateBackoffMs(this.failureCount)
          : POLL_INTERVAL_MS;
      this.timer = setTimeout(() => this.requestSync(), delayMs);
    }
  }

  private async runCycle(): Promise<void> {
    const {listener, signal} = this;
    try {
      await this.exchangeRecords().catch(error =>
        this.recoverFromInvalidCursor(error),
      );
      if (!signal.aborted) {
        await listener.onCycleSuccess();
      }
      this.failureCount = 0;
      this.sizeDivisor = 1;
    } catch (error) {
      this.failureCount += 1;
      if (error instanceof TimeoutError) {
        this.sizeDivisor = Math.min(MAX_SIZE_DIVISOR, this.sizeDivisor * 2);
      }
      if (!signal.aborted) {
        listener.onCycleFailure(error);
      }
    }
  }

  private async exchangeRecords(): Promise<void> {
    const {api, database, listener, signal, sizeDivisor} = this;
    const pushChanges = (kind: ChangeKind) =>
      pushWaitingChanges(api, database, {
        kind,
        batchSize: Math.ceil(MAX_PUSH_SIZE / sizeDivisor),
        signal,
      });
    await pushChanges('restore');
    const isUpToDate = await pushChanges('edit');
    if (isUpToDate) {
      return;
    }
    await pullRecords(api, database, {
      pageSize: Math.ceil(MAX_PULL_SIZE / sizeDivisor),
      signal,
      onProgress: listener.onPullProgress,
    });
  }

  /** A server that was restored from a backup refuses the cursor. Rethrows other errors. */
  private async recoverFromInvalidCursor(error: unknown): Promise<void> {
    if (!isInvalidCursor(error)) {
      throw error;
    }
    // The old cursor is replaced last, so an interruption repeats these steps. It is
    // never cleared, so a second restore is noticed too.
    const firstPage = await fetchPullPage(this.api, null, 1, this.signal);
    await this.database.queueConfirmedRecords();
    await this.database.applyPullPage(firstPage);
    await this.exchangeRecords();
  }
}
