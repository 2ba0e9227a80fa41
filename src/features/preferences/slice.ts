import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, sessionStarted} from '../session/slice';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  /** The manager in whose name this device's biometrics approve, or null if they are off. */
  biometricsManagerId: string | null;
  lastServerUrl: string | null;
  lastEmail: string | null;
  lastStoreId: string | null;
}

const initialState: PreferencesState = {
  theme: 'system',
  biometricsManagerId: null,
  lastServerUrl: null,
  lastEmail: null,
  lastStoreId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    biometricsManagerChanged(state, action: PayloadAction<string | null>) {
      state.biometricsManagerId = action.payload;
    },
    storeOpened(state, action: PayloadAction<string>) {
      state.lastStoreId = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload: session}) => {
        state.lastServerUrl = session.serverUrl;
        state.lastEmail = session.email;
      })
      .addCase(sessionEnded, state => {
        state.biometricsManagerId = null;
      }),
});

export const {themeChanged, biometricsManagerChanged, storeOpened} =
  preferencesSlice.actions;
