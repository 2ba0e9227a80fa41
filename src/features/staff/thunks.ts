import {
  addPinFailure,
  getRemainingLockoutMs,
  NO_PIN_FAILURES,
  verifyPin,
} from '../../domain/pin';
import {readJson, writeJson} from '../../services/storage';
import {selectRequiredRecord} from '../records/selectors';
import type {AppThunk} from '../reduxStore';
import {selectPinFailures} from './selectors';
import {type PinFailuresByStaffId, pinFailuresChanged} from './slice';

const PIN_FAILURES_KEY = 'pinFailures';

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
  return async (dispatch, getState, {platform, clock}) => {
    const failures = selectPinFailures(getState(), staffId);
    if (getRemainingLockoutMs(failures, clock.getNow()) > 0) {
      return false;
    }
    const {pinHash} = selectRequiredRecord(getState(), 'staffMember', staffId);
    const isCorrect = verifyPin(pin, pinHash);
    dispatch(
      pinFailuresChanged({
        [staffId]: isCorrect
          ? NO_PIN_FAILURES
          : addPinFailure(failures, clock.getNow()),
      }),
    );
    // A full disk must not lock staff out. The count in memory still applies.
    await writeJson(
      platform.storage,
      PIN_FAILURES_KEY,
      getState().staff.pinFailures,
    ).catch(() => {});
    return isCorrect;
  };
}
