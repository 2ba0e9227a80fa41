import type {RecordOf, RecordType, TypedRecord} from './types';

export function tagRecords<Type extends RecordType>(
  type: Type,
  records: RecordOf<Type>[],
): TypedRecord[] {
  return records.map(record => ({type, record}) as TypedRecord);
}
