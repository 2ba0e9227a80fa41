import type {Schemas} from '../../domain/types';
import {postSignIn, postSignOut} from '../../services/authApi';
import {readJson, writeJson} from '../../services/storage';
import {postStore} from '../../services/storesApi';
import {checkStorageFormat, NewerFormatError} from '../../sync/storageFormat';
import type {AppThunk} from '../reduxStore';
import {staffUnlocked} from '../staff/slice';
import {loadPinFailures} from '../staff/thunks';
import {closeStore, openStore} from './openStore';
import {
  phaseChanged,
  type Session,
  sessionEnded,
  sessionStarted,
} from './slice';
import {buildStoreChoices, type StoreChoice} from './storeChoices';

const SESSION_KEY = 'session';

/** Resumes the stored session, without the network. Its first reads overlap `rehydration`. */
export function startApp(rehydration?: Promise<void>): AppThunk {
  return async (dispatch, _getState, {platform, clock, tokenStore}) => {
    try {
      const [session] = await Promise.all([
        readJson<Session>(platform.storage, SESSION_KEY),
        checkStorageFormat(platform.storage),
        clock.loadOffset(),
        tokenStore.loadTokens(),
        dispatch(loadPinFailures()),
        rehydration,
      ]);
      // Both are required: iOS keeps keychain items after the app is deleted.
      if (session && tokenStore.getTokens()) {
        await dispatch(enterSession(session));
      } else {
        dispatch(sessionEnded(null));
      }
    } catch (error) {
      dispatch(
        phaseChanged(
          error instanceof NewerFormatError
            ? 'updateRequired'
            : 'storageUnreadable',
        ),
      );
    }
  };
}

/** Resolves with the stores to choose from if `credentials.offersStores` left it signed out. */
export function signIn(
  serverUrl: string,
  credentials: Schemas['Credentials'],
): AppThunk<Promise<StoreChoice[] | null>> {
  return async (dispatch, _getState, {platform, api, tokenStore}) => {
    api.serverUrl = serverUrl;
    const response = await postSignIn(api, credentials);
    if ('stores' in response) {
      return buildStoreChoices(platform.storage, response.stores);
    }
    const {deviceId, storeId, ...tokens} = response;
    const session = {serverUrl, email: credentials.email, deviceId, storeId};
    // A crash between the writes below must not pair these tokens with another store's queue.
    await platform.storage.removeItem(SESSION_KEY);
    await tokenStore.saveTokens(tokens);
    await writeJson(platform.storage, SESSION_KEY, session);
    await dispatch(enterSession(session));
    return null;
  };
}

/** Creates the store and leaves the app unlocked for its first manager. */
export function setUpStore(setup: Schemas['StoreSetup']): AppThunk {
  return async (dispatch, getState, {platform, api}) => {
    const {current} = getState().session;
    if (!current) {
      throw new Error('setUpStore requires a signed-in session');
    }
    const session = {...current, ...(await postStore(api, setup))};
    await writeJson(platform.storage, SESSION_KEY, session);
    dispatch(staffUnlocked(setup.manager.id));
    await dispatch(enterSession(session));
  };
}

/** Works offline too. Waiting changes stay on the device for the next sign-in to their store. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await dispatch(closeStore());
    await postSignOut(runtime.api).catch(() => {});
    await dispatch(endSession(null));
  };
}

function enterSession(session: Session): AppThunk {
  return async (dispatch, _getState, {api}) => {
    api.serverUrl = session.serverUrl;
    dispatch(sessionStarted(session));
    if (session.storeId === null) {
      dispatch(phaseChanged('storeSetup'));
    } else {
      await dispatch(
        openStore(session.storeId, reason => dispatch(endSession(reason))),
      );
    }
  };
}

function endSession(reason: string | null): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await dispatch(closeStore());
    // Either removal alone keeps the session from resuming.
    await Promise.allSettled([
      runtime.platform.storage.removeItem(SESSION_KEY),
      runtime.tokenStore.clearTokens(),
    ]);
    dispatch(sessionEnded(reason));
  };
}
