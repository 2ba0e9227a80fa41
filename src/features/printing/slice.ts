import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {PrintJob} from '../../domain/printing/jobs';
import {sessionEnded, sessionStarted} from '../session/slice';

interface PrintingState {
  /** Null until the stored jobs are loaded, so that no write replaces them. */
  storageKey: string | null;
  jobs: PrintJob[];
  drawerFailureCount: number;
}

const initialState: PrintingState = {
  storageKey: null,
  jobs: [],
  drawerFailureCount: 0,
};

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    jobsLoaded(
      state,
      {payload}: PayloadAction<{storageKey: string; jobs: PrintJob[]}>,
    ) {
      state.storageKey = payload.storageKey;
      state.jobs.unshift(...payload.jobs);
    },
    jobsAdded(state, action: PayloadAction<PrintJob[]>) {
      state.jobs.push(...action.payload);
    },
    jobUpdated(
      state,
      {payload}: PayloadAction<Pick<PrintJob, 'id'> & Partial<PrintJob>>,
    ) {
      state.jobs = state.jobs.map(job =>
        job.id === payload.id ? {...job, ...payload} : job,
      );
    },
    jobsRemoved(state, action: PayloadAction<string[]>) {
      state.jobs = state.jobs.filter(({id}) => !action.payload.includes(id));
    },
    drawerKickFailed(state) {
      state.drawerFailureCount += 1;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(sessionStarted, sessionEnded),
      () => initialState,
    ),
});

export const {
  jobsLoaded,
  jobsAdded,
  jobUpdated,
  jobsRemoved,
  drawerKickFailed,
} = printingSlice.actions;
