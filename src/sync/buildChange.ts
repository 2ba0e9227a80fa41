import {createId} from '../domain/ids';
import {getTimestampAfter} from '../domain/time';
import type {Change, ConfirmedRecord, TypedRecord} from '../domain/types';

export interface ChangeAuthor {
  staffId: string;
  approvedById: string | null;
}

interface ChangeOptions {
  author: ChangeAuthor;
  now: string;
  previousVersion: Change | ConfirmedRecord | undefined;
}

/** The change's timestamp is later than that of `previousVersion`, even if `now` is not. */
export function buildChange(
  typedRecord: TypedRecord,
  {author, now, previousVersion}: ChangeOptions,
): Change {
  const previousTimestamp =
    previousVersion &&
    ('timestamp' in previousVersion
      ? previousVersion.timestamp
      : previousVersion.updatedAt);
  return {
    ...typedRecord,
    ...author,
    id: createId(),
    recordId: typedRecord.record.id,
    timestamp: getTimestampAfter(previousTimestamp, now),
  };
}
