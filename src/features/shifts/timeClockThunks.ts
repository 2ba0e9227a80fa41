import {
  type Correction,
  mergeCorrection,
} from '../../domain/shifts/correctionForm';
import {
  createTimeEntry,
  endTimeEntry,
  splitOpenEntries,
} from '../../domain/shifts/timeClock';
import {getBusinessDate} from '../../domain/time';
import type {ActionContext, TimeEntry} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk, RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {selectCurrentStaff} from '../staff/selectors';
import {selectTimeEntries} from './timeClockSelectors';

function selectRunningEntries(
  state: RootState,
  {staffId, now}: ActionContext,
): TimeEntry[] {
  return splitOpenEntries(selectTimeEntries(state), now).running.filter(
    entry => entry.staffId === staffId,
  );
}

/** Saves nothing if the person is already on the clock. */
export function clockIn(staffId: string): AppThunk {
  return saveRecords(
    (state, context) =>
      selectRunningEntries(state, context).length > 0
        ? []
        : [{type: 'timeEntry', record: createTimeEntry(context)}],
    {staffId},
  );
}

export function clockOut(staffId: string): AppThunk {
  return saveRecords(
    (state, context) =>
      selectRunningEntries(state, context).map(entry => ({
        type: 'timeEntry',
        record: endTimeEntry(entry, context.now),
      })),
    {staffId},
  );
}

/** The change's `approvedById` is what makes the server treat it as a correction. */
function saveCorrections(
  buildEntries: (state: RootState, context: ActionContext) => TimeEntry[],
): AppThunk {
  return (dispatch, getState) => {
    const managerId = selectCurrentStaff(getState()).id;
    return dispatch(
      saveRecords(
        (state, context) =>
          buildEntries(state, context).map(entry => ({
            type: 'timeEntry',
            record: {...entry, correctedById: managerId},
          })),
        {approvedById: managerId},
      ),
    );
  };
}

/** Adds a missed entry if `entry` is undefined. */
export function correctTimeEntry(
  entry: TimeEntry | undefined,
  correction: Correction,
): AppThunk {
  return saveCorrections((state, context) => {
    const original = entry ?? createTimeEntry(context);
    const corrected = mergeCorrection(
      selectRecord(state, 'timeEntry', original.id) ?? original,
      original,
      correction,
    );
    return [
      {
        ...corrected,
        businessDate: getBusinessDate(corrected.clockInAt, selectStore(state)),
      },
    ];
  });
}

export function deleteTimeEntry(
  entry: TimeEntry,
  correctionReason: string,
): AppThunk {
  return saveCorrections((_state, {now}) => [
    {...entry, correctionReason, deletedAt: now},
  ]);
}

export function clockOutEveryone(correctionReason: string): AppThunk {
  return saveCorrections((state, {now}) =>
    splitOpenEntries(selectTimeEntries(state), now).running.map(entry => ({
      ...endTimeEntry(entry, now),
      correctionReason,
    })),
  );
}
