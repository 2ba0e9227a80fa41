import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {QueueSummary} from '../../sync/ChangeQueue';
import type {PullProgress} from '../../sync/pull';
import {databaseUpdated} from '../records/reducer';
import {sessionEnded} from '../session/slice';

interface SyncFailure {
  cause: 'server' | 'storage';
  /** The time of the first of the consecutive failures. */
  since: string;
}

interface SyncStatusState {
  queue: QueueSummary;
  failure: SyncFailure | null;
  lastSyncedAt: string | null;
  pullProgress: PullProgress | null;
}

const initialState: SyncStatusState = {
  queue: {waitingRecordIds: [], rejectedEntries: []},
  failure: null,
  lastSyncedAt: null,
  pullProgress: null,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    pullProgressed(state, action: PayloadAction<PullProgress>) {
      state.pullProgress = action.payload;
      state.failure = null;
    },
    syncSucceeded(state, action: PayloadAction<string>) {
      state.lastSyncedAt = action.payload;
      state.failure = null;
      state.pullProgress = null;
    },
    syncFailed(state, action: PayloadAction<SyncFailure>) {
      if (state.failure?.cause !== action.payload.cause) {
        state.failure = action.payload;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(databaseUpdated, (state, action) => {
        state.queue = action.payload.queue;
      })
      .addCase(sessionEnded, () => initialState),
});

export const {pullProgressed, syncSucceeded, syncFailed} =
  syncStatusSlice.actions;
