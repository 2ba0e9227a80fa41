import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {KeyValueStorage} from '../platform/types';
import {cartSlice} from './cart/slice';
import {createPaidCartListener} from './checkout/paidCartListener';
import {preferencesSlice} from './preferences/slice';
import {createPrintListener} from './printing/printListener';
import {printingSlice} from './printing/slice';
import {recordsReducer} from './records/reducer';
import type {Runtime} from './Runtime';
import {sessionSlice} from './session/slice';
import {staffSlice} from './staff/slice';
import {stockLedgerReducer} from './stock/ledgerReducer';
import {syncStatusSlice} from './syncStatus/slice';

function createRootReducer(storage: KeyValueStorage) {
  // With a timeout, a slow read would be abandoned and the stored value overwritten.
  const persistOptions = {storage, timeout: 0};
  return combineReducers({
    session: sessionSlice.reducer,
    records: recordsReducer,
    stockLedger: stockLedgerReducer,
    syncStatus: syncStatusSlice.reducer,
    staff: persistReducer(
      {key: 'staff', whitelist: ['currentStaffId'], ...persistOptions},
      staffSlice.reducer,
    ),
    printing: printingSlice.reducer,
    cart: persistReducer({key: 'cart', ...persistOptions}, cartSlice.reducer),
    preferences: persistReducer(
      {key: 'preferences', ...persistOptions},
      preferencesSlice.reducer,
    ),
  });
}

/** Creates the Redux store. `rehydration` resolves once the persisted slices are loaded. */
export function createReduxStore(runtime: Runtime) {
  const reduxStore = configureStore({
    reducer: createRootReducer(runtime.platform.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // These development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createPaidCartListener(),
        createPrintListener(() => runtime.clock.getNow()),
      ),
  });
  const rehydration = new Promise<void>(resolve =>
    persistStore(reduxStore, null, resolve),
  );
  return {reduxStore, rehydration};
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;
