import {sortBy} from '../../domain/collections';
import {NO_PIN_FAILURES, type PinFailures} from '../../domain/pin';
import {normalizeText} from '../../domain/text';
import type {StaffMember} from '../../domain/types';
import {createSelector} from '../createSelector';
import {
  createListSelector,
  selectRecord,
  selectRequiredRecord,
} from '../records/selectors';
import type {RootState} from '../reduxStore';

export const selectAllStaff = createSelector(
  [createListSelector('staffMember')],
  staff => sortBy(staff, member => normalizeText(member.displayName)),
);

export const selectActiveStaff = createSelector([selectAllStaff], staff =>
  staff.filter(member => member.active),
);

export const selectActiveManagers = createSelector([selectActiveStaff], staff =>
  staff.filter(member => member.role === 'manager'),
);

/** False before the first unlock, and once the person has been deactivated on any device. */
export function selectHasCurrentStaff(state: RootState): boolean {
  return (
    selectRecord(state, 'staffMember', state.staff.currentStaffId)?.active ??
    false
  );
}

/** Valid only after the first unlock. */
export function selectCurrentStaff(state: RootState): StaffMember {
  return selectRequiredRecord(state, 'staffMember', state.staff.currentStaffId);
}

export function selectIsLocked(state: RootState): boolean {
  return state.staff.isLocked || !selectHasCurrentStaff(state);
}

export function selectIsManagerUnlocked(state: RootState): boolean {
  return !selectIsLocked(state) && selectCurrentStaff(state).role === 'manager';
}

/** Returns the manager who turned biometrics on, while they are still an active manager. */
export function selectBiometricsManager(
  state: RootState,
): StaffMember | undefined {
  return selectActiveManagers(state).find(
    manager => manager.id === state.preferences.biometricsManagerId,
  );
}

export function selectPinFailures(
  state: RootState,
  staffId: string,
): PinFailures {
  return state.staff.pinFailures[staffId] ?? NO_PIN_FAILURES;
}
