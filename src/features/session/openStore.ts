import {hasNumber} from '../../domain/orders/numbers';
import {addDays, getBusinessDate, getDayStart} from '../../domain/time';
import type {TypedRecord} from '../../domain/types';
import {isRefusal, RefusalError, UnreachableError} from '../../services/errors';
import {subscribeToLiveUpdates} from '../../sync/liveUpdates';
import {LocalDatabase} from '../../sync/LocalDatabase';
import {SyncEngine, type SyncListener} from '../../sync/SyncEngine';
import {listExpiredRecords} from '../../sync/workingSet';
import {acknowledgeReadyDough} from '../alarms/thunks';
import {discardStaleCart} from '../cart/thunks';
import {
  assignProvisionalNumbers,
  scheduleProvisionalNumber,
} from '../orders/provisionalNumbers';
import {selectOrders} from '../orders/selectors';
import {storeOpened} from '../preferences/slice';
import {planJobs} from '../printing/planJobs';
import {databaseUpdated, recordsPreloaded} from '../records/reducer';
import {selectRecord} from '../records/selectors';
import type {AppThunk, RootState} from '../reduxStore';
import {pullProgressed, syncFailed, syncSucceeded} from '../syncStatus/slice';
import {selectStore} from './selectors';
import {phaseChanged} from './slice';

/** Loads the store's local data and starts syncing it. Does not wait for the network. */
export function openStore(
  storeId: string,
  onUnauthorized: (reason: string) => void,
): AppThunk {
  return async (dispatch, getState, runtime) => {
    const {platform, api, tokenStore} = runtime;
    const database = new LocalDatabase(
      platform.storage,
      storeId,
      update => dispatch(databaseUpdated(update)),
      writes => planJobs(getState(), writes, runtime.clock.getNow()),
    );
    await database.loadRecords(records =>
      dispatch(showLockScreenEarly(database, records)),
    );
    dispatch(discardStaleCart(storeId));
    dispatch(storeOpened(storeId));

    const abortController = new AbortController();
    const {signal} = abortController;
    const engine = new SyncEngine(
      api,
      database,
      dispatch(createSyncListener(database, onUnauthorized)),
      signal,
    );
    runtime.closeConnection();
    runtime.connection = {database, engine, abortController};
    dispatch(
      phaseChanged(
        needsFirstSync(getState(), database) ? 'firstSync' : 'ready',
      ),
    );

    const requestSync = () => engine.requestSync();
    signal.addEventListener('abort', platform.network.subscribe(requestSync));
    subscribeToLiveUpdates({
      serverUrl: api.serverUrl,
      openSocket: platform.openSocket,
      tokenStore,
      engine,
      signal,
    });
    requestSync();
    // A restart loses the timers of the sales that were waiting for a number.
    selectOrders(getState())
      .filter(order => !hasNumber(order))
      .forEach(order => dispatch(scheduleProvisionalNumber(order.id)));
  };
}

function needsFirstSync(state: RootState, database: LocalDatabase): boolean {
  return (
    !database.getPullPosition().hasCompletedFirstPull ||
    // Each sign-in registers a new device, whose record the earlier session's data lacks.
    !selectRecord(state, 'device', state.session.current?.deviceId)
  );
}

/** At launch, lets the orders load while the user looks for their name. */
function showLockScreenEarly(
  database: LocalDatabase,
  records: TypedRecord[],
): AppThunk {
  return async (dispatch, getState, {platform}) => {
    const {session, preferences} = getState();
    if (session.phase === 'starting' && !preferences.isPickupScreenOn) {
      dispatch(recordsPreloaded(records));
      if (!needsFirstSync(getState(), database)) {
        dispatch(phaseChanged('loadingOrders'));
        await platform.waitUntilIdle();
      }
    }
  };
}

/** Stops syncing and waits for pending writes, so that none is reported to the next session. */
export function closeStore(): AppThunk {
  return async (_dispatch, _getState, runtime) => {
    const database = runtime.connection?.database;
    runtime.closeConnection();
    await database?.waitForWrites();
  };
}

function createSyncListener(
  database: LocalDatabase,
  onUnauthorized: (reason: string) => void,
): AppThunk<SyncListener> {
  return (dispatch, getState, {clock}) => {
    let prunedDate: string | null = null;

    // No pull brings a pruned record back, so the date must not depend on the device's clock.
    async function pruneOncePerDay(): Promise<void> {
      const store = selectStore(getState());
      const today = getBusinessDate(clock.getLastServerTime(), store);
      if (today !== prunedDate) {
        const windowStart = getDayStart(addDays(today, -1), store);
        await database.pruneRecords(records =>
          listExpiredRecords(records, windowStart),
        );
        prunedDate = today;
      }
    }

    return {
      onPullProgress: progress => dispatch(pullProgressed(progress)),
      async onCycleSuccess() {
        const isFirstSync = getState().session.phase === 'firstSync';
        dispatch(syncSucceeded(clock.getNow()));
        dispatch(phaseChanged('ready'));
        if (isFirstSync) {
          dispatch(acknowledgeReadyDough());
        }
        await pruneOncePerDay();
      },
      onCycleFailure(error) {
        if (isRefusal(error, 401)) {
          onUnauthorized(error.message);
          return;
        }
        const isServerFault =
          error instanceof UnreachableError || error instanceof RefusalError;
        dispatch(
          syncFailed({
            cause: isServerFault ? 'server' : 'storage',
            since: clock.getNow(),
          }),
        );
        dispatch(assignProvisionalNumbers());
      },
    };
  };
}
