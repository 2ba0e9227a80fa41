import type {ApiClient} from '../services/ApiClient';
import {fetchPullPage} from '../services/syncApi';
import type {LocalDatabase} from './LocalDatabase';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

/** Pulls pages until the device is up to date. Reports progress between pages. */
export async function pullRecords(
  api: ApiClient,
  database: LocalDatabase,
  signal: AbortSignal,
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  let receivedCount = 0;
  while (true) {
    const page = await fetchPullPage(
      api,
      database.getPullPosition().cursor,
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
