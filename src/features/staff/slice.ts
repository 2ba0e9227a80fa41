import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PinFailures} from '../../domain/pin';
import {sessionEnded} from '../session/slice';

export type PinFailuresByStaffId = Partial<Record<string, PinFailures>>;

interface StaffState {
  /** Outlives a lock and a restart, so that this person's screens are ready under the lock screen. */
  currentStaffId: string | null;
  isLocked: boolean;
  pinFailures: PinFailuresByStaffId;
}

const initialState: StaffState = {
  currentStaffId: null,
  isLocked: true,
  pinFailures: {},
};

export const staffSlice = createSlice({
  name: 'staff',
  initialState,
  reducers: {
    staffUnlocked(state, action: PayloadAction<string>) {
      state.currentStaffId = action.payload;
      state.isLocked = false;
    },
    appLocked(state) {
      state.isLocked = true;
    },
    pinFailuresChanged(state, action: PayloadAction<PinFailuresByStaffId>) {
      Object.assign(state.pinFailures, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.currentStaffId = null;
      state.isLocked = true;
    }),
});

export const {staffUnlocked, appLocked, pinFailuresChanged} =
  staffSlice.actions;
