import type {
  ActionContext,
  ConfirmedRecord,
  RecordOf,
  RecordType,
  TypedRecord,
} from '../../domain/types';
import type {ChangeAuthor} from '../../sync/buildChange';
import type {AppThunk, RootState} from '../reduxStore';
import {buildActionContext} from './actionContext';
import {selectRequiredRecord} from './selectors';

/**
 * The only way to write records: persists them, updates Redux, and syncs once they show.
 * `buildRecords` runs after all earlier saves, so `state` holds the latest versions.
 * Rejects, with nothing changed, if the device cannot write.
 */
export function saveRecords(
  buildRecords: (state: RootState, context: ActionContext) => TypedRecord[],
  author: Partial<ChangeAuthor> = {},
): AppThunk {
  return async (_dispatch, getState, runtime) => {
    const {database, engine} = runtime.getConnection();
    const context = buildActionContext(
      getState(),
      runtime.clock.getNow(),
      author.staffId,
    );
    runtime.clock.storeOffset();
    await database.saveRecords(
      () => buildRecords(getState(), context),
      {staffId: context.staffId, approvedById: author.approvedById ?? null},
      context.now,
    );
    runtime.platform.waitUntilIdle().then(() => engine.requestSync());
  };
}

/** Saves the next version of one record. Saves nothing if `update` returns its argument. */
export function updateRecord<Type extends RecordType>(
  type: Type,
  id: string,
  update: (record: RecordOf<Type>, context: ActionContext) => RecordOf<Type>,
  author?: Partial<ChangeAuthor>,
): AppThunk {
  return saveRecords((state, context) => {
    const current = selectRequiredRecord(state, type, id);
    const record = update(current, context);
    return record === current ? [] : [{type, record} as TypedRecord];
  }, author);
}

/** Stores records that the server returned outside sync. A lower revision replaces nothing. */
export function cacheConfirmedRecords(records: ConfirmedRecord[]): AppThunk {
  return (_dispatch, _getState, runtime) =>
    runtime.getConnection().database.cacheRecords(records);
}
