import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {storeOpened} from '../preferences/slice';
import {databaseUpdated} from '../records/reducer';
import {selectRecord} from '../records/selectors';
import type {AppDispatch, RootState} from '../reduxStore';
import {kickDrawer} from './directThunks';
import {needsDrawerKick} from './planDrawerKick';
import {processJobs} from './queueThunks';

function hasLoadedRecords(state: RootState): boolean {
  const {phase, current} = state.session;
  return (
    (phase === 'ready' || phase === 'firstSync') &&
    selectRecord(state, 'store', current?.storeId) !== undefined
  );
}

/** Prints in reaction to records that are already on disk, so no printer fault can affect a save. */
export function createPrintListener(getNow: () => string): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: storeOpened,
    effect: (_action, {dispatch}) => dispatch(processJobs()),
  });
  listener.startListening({
    actionCreator: databaseUpdated,
    effect(
      {payload: {visibleRecords}},
      {dispatch, getState, getOriginalState},
    ) {
      const transition = {
        previousState: getOriginalState(),
        state: getState(),
        now: getNow(),
      };
      // The update that loads the database reports every stored record as new.
      if (!hasLoadedRecords(transition.previousState)) {
        return;
      }
      if (visibleRecords.some(record => needsDrawerKick(transition, record))) {
        dispatch(kickDrawer());
      }
      dispatch(processJobs());
    },
  });
  return listener.middleware as Middleware;
}
