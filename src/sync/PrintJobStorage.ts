import {sortBy} from '../domain/collections';
import type {PrintJob} from '../domain/printing/jobs';
import type {KeyValueStorage} from '../platform/types';
import {
  readJson,
  readManyJson,
  removeKeys,
  type StorageEntry,
  writeManyJson,
} from '../services/storage';

/** The print jobs that have not finished, one storage key each. */
export class PrintJobStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    /** Format version 1 stored all jobs as one list under this key. */
    private readonly listKey: string,
  ) {}

  /** Returns the jobs, oldest first. One that was being sent counts as interrupted. */
  async loadJobs(storageKeys: string[]): Promise<PrintJob[]> {
    const jobs = await readManyJson<PrintJob>(
      this.storage,
      storageKeys.filter(key => key.startsWith(this.keyPrefix)),
    );
    if (storageKeys.includes(this.listKey)) {
      // On a full disk the store still opens, and the list waits for the next launch.
      jobs.push(...(await this.migrateList().catch(() => [])));
    }
    return sortBy(jobs, job => job.sequence).map(job =>
      job.status === 'sending'
        ? {...job, status: 'failed', mayHavePrinted: true}
        : job,
    );
  }

  buildEntries(jobs: PrintJob[]): StorageEntry[] {
    return jobs.map(job => [this.keyPrefix + job.id, job]);
  }

  writeJobs(jobs: PrintJob[]): Promise<void> {
    return writeManyJson(this.storage, this.buildEntries(jobs));
  }

  removeJobs(ids: string[]): Promise<void> {
    return removeKeys(
      this.storage,
      ids.map(id => this.keyPrefix + id),
    );
  }

  private async migrateList(): Promise<PrintJob[]> {
    const list = await readJson<PrintJob[]>(this.storage, this.listKey);
    const jobs = (list ?? []).map((job, sequence) => ({
      ...job,
      sequence,
      awaitsPayment: false,
    }));
    // Emptying the list in the same write keeps a crash from migrating a job twice.
    await writeManyJson(this.storage, [
      ...this.buildEntries(jobs),
      [this.listKey, []],
    ]);
    await this.storage.removeItem(this.listKey);
    return jobs;
  }
}
