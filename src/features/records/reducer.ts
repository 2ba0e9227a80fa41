import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {RecordOf, RecordType, TypedRecord} from '../../domain/types';
import type {DatabaseUpdate} from '../../sync/visibleRecords';
import {sessionEnded} from '../session/slice';

export type RecordTable<Type extends RecordType> = ReadonlyMap<
  string,
  RecordOf<Type>
>;

/** A read-only mirror of the local database. A type without records has no table. */
type RecordsState = Partial<Record<RecordType, RecordTable<RecordType>>>;

export const databaseUpdated = createAction<DatabaseUpdate>(
  'records/databaseUpdated',
);

/** Holds every record except the orders. The first `databaseUpdated` repeats them. */
export const recordsPreloaded = createAction<TypedRecord[]>(
  'records/recordsPreloaded',
);

function applyUpdate(
  state: RecordsState,
  visibleRecords: TypedRecord[],
  removedRecords: TypedRecord[] = [],
): RecordsState {
  const copies: Partial<Record<RecordType, Map<string, RecordOf<RecordType>>>> =
    {};
  const getCopy = (type: RecordType) => (copies[type] ??= new Map(state[type]));
  visibleRecords.forEach(({type, record}) =>
    getCopy(type).set(record.id, record),
  );
  removedRecords.forEach(({type, record}) => getCopy(type).delete(record.id));
  return {...state, ...copies};
}

/** Not a slice, because Immer would proxy and deep-freeze thousands of records. */
export function recordsReducer(
  state: RecordsState = {},
  action: UnknownAction,
): RecordsState {
  if (databaseUpdated.match(action)) {
    const {visibleRecords, removedRecords} = action.payload;
    return applyUpdate(state, visibleRecords, removedRecords);
  }
  if (recordsPreloaded.match(action)) {
    return applyUpdate(state, action.payload);
  }
  return sessionEnded.match(action) ? {} : state;
}
