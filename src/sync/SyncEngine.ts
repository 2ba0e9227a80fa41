import type {ApiClient} from '../services/ApiClient';
import {calculateBackoffMs} from './backoff';
import type {LocalDatabase} from './LocalDatabase';
import {type PullProgress, pullRecords} from './pull';
import {pushWaitingChanges} from './push';

// Backs up the socket, whose messages are delivered at most once.
const POLL_INTERVAL_MS = 20_000;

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
    const {api, database, listener, signal} = this;
    try {
      await pushWaitingChanges(api, database, signal);
      await pullRecords(api, database, signal, listener.onPullProgress);
      if (!signal.aborted) {
        await listener.onCycleSuccess();
      }
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (!signal.aborted) {
        listener.onCycleFailure(error);
      }
    }
  }
}
