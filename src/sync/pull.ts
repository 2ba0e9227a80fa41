import type {ApiClient} from '../services/ApiClient';
import {fetchPullPage} from '../services/syncApi';
import type {LocalDatabase} from './LocalDatabase';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

interface PullOptions {
  pageSize: number;
  signal: AbortSignal;
  onProgress(progress: PullProgress): void;
}

/** Pulls pages until the device is up to date. Reports progress between pages. */
export async function pullRecords(
  api: ApiClient,
  database: LocalDatabase,
  {pageSize, signal, onProgress}: PullOptions,
): Promise<void> {
  let receivedCount = 0;
  while (true) {
    const page = await fetchPullPage(
      api,
      database.getPullPosition().cursor,
      pageSize,
      signal,
    );
    await database.applyPullPage(page);
    if (!page.hasMore) {
      return;
    }
    receivedCount += page.records.length;
    onProgress({
      receivedCount,
      totalCount: receivedCount + page.remainingCount,
    });
  }
}
