import type {KeyValueStorage} from '../platform/types';
import {readJson, writeJson} from './storage';

const STORAGE_KEY = 'clockOffsetMs';
// A smaller difference is network latency, and following it would make time jitter.
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by its last known offset from the server's. */
export class Clock {
  private offsetMs = 0;
  private isOffsetStored = true;
  private lastServerTimeMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  getNow(): string {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  /** Returns the server's time minus the device's. */
  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** Returns the time of the last response. Unlike `getNow`, it is never in the future. */
  getLastServerTime(): string {
    return new Date(this.lastServerTimeMs).toISOString();
  }

  async loadOffset(): Promise<void> {
    this.offsetMs = (await readJson<number>(this.storage, STORAGE_KEY)) ?? 0;
  }

  /**
   * `serverTime` was read between `sentAtMs` and now, both on the device's clock.
   * The offset changes only if it contradicts that, so a response that was delayed,
   * as by a suspended app, does not turn the clock back.
   */
  observeServerTime(serverTime: string, sentAtMs: number): void {
    this.lastServerTimeMs = Date.parse(serverTime) || this.lastServerTimeMs;
    const minOffsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    if (
      this.offsetMs < minOffsetMs - TOLERANCE_MS ||
      this.offsetMs > maxOffsetMs + TOLERANCE_MS
    ) {
      this.offsetMs = minOffsetMs;
      this.isOffsetStored = false;
    }
    this.storeOffset();
  }

  /** Writes a changed offset in the background. After a failure, the next call tries again. */
  storeOffset(): void {
    if (!this.isOffsetStored) {
      this.isOffsetStored = true;
      writeJson(this.storage, STORAGE_KEY, this.offsetMs).catch(() => {
        this.isOffsetStored = false;
      });
    }
  }
}
