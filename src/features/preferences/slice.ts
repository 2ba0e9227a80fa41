import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {locksWhenIdle, type Section} from '../../domain/permissions';
import type {PrinterSettings} from '../../domain/printing/printers';
import type {NotificationChannel} from '../../platform/types';
import {sessionEnded, sessionStarted} from '../session/slice';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  /** The manager in whose name this device's biometrics approve, or null if they are off. */
  biometricsManagerId: string | null;
  enabledChannels: Record<NotificationChannel, boolean>;
  /** Android reports a permission that was never requested as denied. */
  hasRequestedNotifications: boolean;
  acknowledgedTimerIds: string[];
  printers: PrinterSettings[];
  isPickupScreenOn: boolean;
  /** Where the app opens after a restart or a change of staff. */
  initialSection: Section;
  lastServerUrl: string | null;
  lastEmail: string | null;
  lastStoreId: string | null;
}

const initialState: PreferencesState = {
  theme: 'system',
  biometricsManagerId: null,
  enabledChannels: {timers: true, orders: true},
  hasRequestedNotifications: false,
  acknowledgedTimerIds: [],
  printers: [],
  isPickupScreenOn: false,
  initialSection: 'Home',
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
    channelToggled(
      state,
      {
        payload,
      }: PayloadAction<{channel: NotificationChannel; isEnabled: boolean}>,
    ) {
      state.enabledChannels[payload.channel] = payload.isEnabled;
    },
    notificationsRequested(state) {
      state.hasRequestedNotifications = true;
    },
    acknowledgedTimersChanged(state, action: PayloadAction<string[]>) {
      state.acknowledgedTimerIds = action.payload;
    },
    printerSaved(state, {payload: printer}: PayloadAction<PrinterSettings>) {
      const index = state.printers.findIndex(({id}) => id === printer.id);
      state.printers[index < 0 ? state.printers.length : index] = printer;
    },
    printerRemoved(state, action: PayloadAction<string>) {
      state.printers = state.printers.filter(({id}) => id !== action.payload);
    },
    pickupScreenToggled(state, action: PayloadAction<boolean>) {
      state.isPickupScreenOn = action.payload;
    },
    sectionOpened(state, {payload: section}: PayloadAction<Section>) {
      state.initialSection = locksWhenIdle(section) ? 'Home' : section;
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
        state.isPickupScreenOn = false;
        state.initialSection = 'Home';
      }),
});

export const {
  themeChanged,
  biometricsManagerChanged,
  channelToggled,
  notificationsRequested,
  acknowledgedTimersChanged,
  printerSaved,
  printerRemoved,
  pickupScreenToggled,
  sectionOpened,
  storeOpened,
} = preferencesSlice.actions;
