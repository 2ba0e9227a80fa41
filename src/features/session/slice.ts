import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Session {
  serverUrl: string;
  email: string;
  deviceId: string;
  storeId: string | null;
}

export type SessionPhase =
  | 'starting'
  | 'storageUnreadable'
  | 'updateRequired'
  | 'signedOut'
  | 'storeSetup'
  | 'firstSync'
  /** The lock screen shows, but nobody can unlock it yet. */
  | 'loadingOrders'
  | 'ready';

interface SessionState {
  phase: SessionPhase;
  current: Session | null;
  /** Why the server ended the last session, for the sign-in screen. */
  endReason: string | null;
}

const initialState: SessionState = {
  phase: 'starting',
  current: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Session>) {
      state.current = action.payload;
      state.endReason = null;
    },
    phaseChanged(state, action: PayloadAction<SessionPhase>) {
      state.phase = action.payload;
    },
    sessionEnded: (
      _state,
      action: PayloadAction<string | null>,
    ): SessionState => ({
      phase: 'signedOut',
      current: null,
      endReason: action.payload,
    }),
  },
});

export const {sessionStarted, phaseChanged, sessionEnded} =
  sessionSlice.actions;
