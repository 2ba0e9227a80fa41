import type {TypedRecord} from '../domain/types';

export function getRecordKey({type, record}: TypedRecord): string {
  return `${type}/${record.id}`;
}
