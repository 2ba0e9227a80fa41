import type {RecordOf, RecordType} from '../../domain/types';
import {createSelector} from '../createSelector';
import type {RootState} from '../reduxStore';
import type {RecordTable} from './reducer';

const EMPTY_TABLE = new Map<string, never>();

export function selectTable<Type extends RecordType>(
  state: RootState,
  type: Type,
): RecordTable<Type> {
  return (state.records[type] ?? EMPTY_TABLE) as RecordTable<Type>;
}

export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id ? selectTable(state, type).get(id) : undefined;
}

/** Like `selectRecord`, for a record whose absence is a programming error. */
export function selectRequiredRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> {
  const record = selectRecord(state, type, id);
  if (!record) {
    throw new Error(`No ${type} record has id ${id}`);
  }
  return record;
}

/** Creates a memoized selector for all records of `type`, deleted ones included. */
export function createListSelector<Type extends RecordType>(
  type: Type,
): (state: RootState) => RecordOf<Type>[] {
  return createSelector(
    [(state: RootState) => selectTable(state, type)],
    table => [...table.values()],
  );
}
