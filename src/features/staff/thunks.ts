import {isEqual} from '../../domain/collections';
import {mergeFields} from '../../domain/edits';
import {
  addPinFailure,
  getRemainingLockoutMs,
  hashPin,
  NO_PIN_FAILURES,
  type PinFailures,
  verifyPin,
} from '../../domain/pin';
import {
  createStaffMember,
  editStaffMember,
  type StaffEdit,
} from '../../domain/staff';
import type {StaffMember} from '../../domain/types';
import {postManagerPassword} from '../../services/authApi';
import {readJson, writeJson} from '../../services/storage';
import {selectRequiredRecord} from '../records/selectors';
import {saveRecords, updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectPinFailures} from './selectors';
import {type PinFailuresByStaffId, pinFailuresChanged} from './slice';

const PIN_FAILURES_KEY = 'pinFailures';

export function addStaffMember(edit: StaffEdit): AppThunk {
  return saveRecords((_state, {now}) => [
    {type: 'staffMember', record: createStaffMember(edit, now)},
  ]);
}

/** Saves the fields that differ from `original`, the version that the form opened with. */
export function updateStaffMember(
  original: StaffMember,
  {displayName, role, active, pin}: StaffEdit,
): AppThunk {
  return updateRecord('staffMember', original.id, (latest, {now}) =>
    editStaffMember(
      latest,
      {...mergeFields(latest, original, {displayName, role, active}), pin},
      now,
    ),
  );
}

export function loadPinFailures(): AppThunk {
  return async (dispatch, _getState, {platform}) => {
    const failures = await readJson<PinFailuresByStaffId>(
      platform.storage,
      PIN_FAILURES_KEY,
    );
    dispatch(pinFailuresChanged(failures ?? {}));
  };
}

/** Checks `pin` and counts a wrong one toward the lockout, during which no PIN passes. */
export function checkPin(
  staffId: string,
  pin: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {clock}) => {
    const failures = selectPinFailures(getState(), staffId);
    if (getRemainingLockoutMs(failures, clock.getNow()) > 0) {
      return false;
    }
    const {pinHash} = selectRequiredRecord(getState(), 'staffMember', staffId);
    const isCorrect = verifyPin(pin, pinHash);
    if (!isCorrect) {
      const nextFailures = addPinFailure(failures, clock.getNow());
      await dispatch(savePinFailures(staffId, nextFailures));
    } else if (!isEqual(failures, NO_PIN_FAILURES)) {
      await dispatch(savePinFailures(staffId, NO_PIN_FAILURES));
    }
    return isCorrect;
  };
}

/** Sets a manager's PIN and ends their lockout, once the server has confirmed their password. */
export function resetPin(
  staffId: string,
  {password, pin}: {password: string; pin: string},
): AppThunk {
  return async (dispatch, _getState, {api}) => {
    await postManagerPassword(api, staffId, {password});
    await dispatch(
      updateRecord(
        'staffMember',
        staffId,
        member => ({...member, pinHash: hashPin(pin)}),
        {staffId},
      ),
    );
    await dispatch(savePinFailures(staffId, NO_PIN_FAILURES));
  };
}

function savePinFailures(staffId: string, failures: PinFailures): AppThunk {
  return async (dispatch, getState, {platform}) => {
    dispatch(pinFailuresChanged({[staffId]: failures}));
    // A full disk must not lock staff out. The count in memory still applies.
    await writeJson(
      platform.storage,
      PIN_FAILURES_KEY,
      getState().staff.pinFailures,
    ).catch(() => {});
  };
}
