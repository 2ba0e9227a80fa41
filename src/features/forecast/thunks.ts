import {tagRecords} from '../../domain/tagRecords';
import {selectRequiredRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

export function saveWeekdayPars(parsByItemId: Map<string, number[]>): AppThunk {
  return saveRecords(state =>
    tagRecords(
      'menuItem',
      [...parsByItemId].map(([itemId, weekdayPars]) => ({
        ...selectRequiredRecord(state, 'menuItem', itemId),
        weekdayPars,
      })),
    ),
  );
}
