import {splitIntoChunks} from '../domain/collections';
import type {Change, Schemas} from '../domain/types';
import type {ApiClient} from '../services/ApiClient';
import {isRefusal} from '../services/errors';
import {
  type ChangeKind,
  isInvalidCursor,
  postChanges,
  type PushOptions,
} from '../services/syncApi';
import type {LocalDatabase} from './LocalDatabase';

/**
 * Pushes the changes of `kind` that are waiting now, in order. If the server refuses a whole
 * request, the batch is halved until the one change at fault is found and marked rejected.
 * Returns whether the responses brought the device up to date, so that it need not pull.
 */
export async function pushWaitingChanges(
  api: ApiClient,
  database: LocalDatabase,
  {
    kind,
    batchSize,
    signal,
  }: {kind: ChangeKind; batchSize: number; signal: AbortSignal},
): Promise<boolean> {
  const {cursor} = database.getPullPosition();
  const batches = splitIntoChunks(
    database.listSendableChanges(kind),
    batchSize,
  );
  const storageErrors: unknown[] = [];
  let page: Schemas['PullPage'] | undefined;
  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const response = await pushBatch(api, batch, {
      kind,
      cursor,
      isLastBatch: batches.length === 0,
      signal,
    });
    page = response?.page;
    if (response === null) {
      batches.unshift(...splitIntoChunks(batch, Math.ceil(batch.length / 2)));
    } else {
      // A full disk must not keep the later batches from reaching the server.
      await database
        .applyPushResults(response.results)
        .catch(error => storageErrors.push(error));
    }
  }
  if (storageErrors.length > 0) {
    throw storageErrors[0];
  }
  if (page) {
    await database.applyPullPage(page);
  }
  return page !== undefined;
}

/** Returns null if the server refuses a request that holds more than one change. */
async function pushBatch(
  api: ApiClient,
  changes: Change[],
  options: PushOptions,
): Promise<Schemas['PushResponse'] | null> {
  try {
    return await postChanges(api, changes, options);
  } catch (error) {
    if (!isRefusal(error, 400, 413) || isInvalidCursor(error)) {
      throw error;
    }
    const {status, message: reason} = error;
    return changes.length > 1
      ? null
      : {
          results: [
            {changeId: changes[0].id, outcome: 'rejected', status, reason},
          ],
        };
  }
}
