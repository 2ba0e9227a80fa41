import type {ApiClient} from '../services/ApiClient';
import {isRefusal} from '../services/errors';
import {MAX_PUSH_SIZE, postChanges} from '../services/syncApi';
import type {LocalDatabase} from './LocalDatabase';

/**
 * Pushes until no change is waiting. If the server refuses a whole request, the
 * batch is halved until the one change at fault is found and marked rejected.
 */
export async function pushWaitingChanges(
  api: ApiClient,
  database: LocalDatabase,
  signal: AbortSignal,
): Promise<void> {
  let batchSize = MAX_PUSH_SIZE;
  while (true) {
    const changes = database.listWaitingChanges().slice(0, batchSize);
    if (changes.length === 0) {
      return;
    }
    try {
      const {results} = await postChanges(api, changes, signal);
      await database.applyPushResults(results);
    } catch (error) {
      if (!isRefusal(error, 400, 413)) {
        throw error;
      }
      if (changes.length > 1) {
        batchSize = Math.ceil(changes.length / 2);
      } else {
        await database.applyPushResults([
          {
            changeId: changes[0].id,
            outcome: 'rejected',
            status: error.status,
            reason: error.message,
          },
        ]);
        batchSize = MAX_PUSH_SIZE;
      }
    }
  }
}
