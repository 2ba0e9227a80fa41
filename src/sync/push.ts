import {splitIntoChunks} from '../domain/collections';
import type {Change, ChangeResult} from '../domain/types';
import type {ApiClient} from '../services/ApiClient';
import {isRefusal} from '../services/errors';
import {postChanges} from '../services/syncApi';
import type {LocalDatabase} from './LocalDatabase';

/**
 * Pushes the changes that are waiting now, in order. If the server refuses a whole
 * request, the batch is halved until the one change at fault is found and marked rejected.
 */
export async function pushWaitingChanges(
  api: ApiClient,
  database: LocalDatabase,
  {batchSize, signal}: {batchSize: number; signal: AbortSignal},
): Promise<void> {
  const batches = splitIntoChunks(database.listWaitingChanges(), batchSize);
  const storageErrors: unknown[] = [];
  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const results = await pushBatch(api, batch, signal);
    if (results === null) {
      batches.unshift(...splitIntoChunks(batch, Math.ceil(batch.length / 2)));
    } else {
      // A full disk must not keep the later batches from reaching the server.
      await database
        .applyPushResults(results)
        .catch(error => storageErrors.push(error));
    }
  }
  if (storageErrors.length > 0) {
    throw storageErrors[0];
  }
}

/** Returns null if the server refuses a request that holds more than one change. */
async function pushBatch(
  api: ApiClient,
  changes: Change[],
  signal: AbortSignal,
): Promise<ChangeResult[] | null> {
  try {
    return (await postChanges(api, changes, signal)).results;
  } catch (error) {
    if (!isRefusal(error, 400, 413)) {
      throw error;
    }
    const {status, message: reason} = error;
    return changes.length > 1
      ? null
      : [{changeId: changes[0].id, outcome: 'rejected', status, reason}];
  }
}
