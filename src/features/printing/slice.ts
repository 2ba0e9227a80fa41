import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {PrintJob} from '../../domain/printing/jobs';
import {databaseUpdated} from '../records/reducer';
import {sessionEnded, sessionStarted} from '../session/slice';

interface PrintingState {
  jobs: PrintJob[];
  drawerFailureCount: number;
}

const initialState: PrintingState = {
  jobs: [],
  drawerFailureCount: 0,
};

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    jobAdded(state, action: PayloadAction<PrintJob>) {
      state.jobs.push(action.payload);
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
    builder
      .addCase(databaseUpdated, (state, {payload}) => {
        state.jobs.push(...payload.printJobs);
      })
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState),
});

export const {jobAdded, jobUpdated, jobsRemoved, drawerKickFailed} =
  printingSlice.actions;
