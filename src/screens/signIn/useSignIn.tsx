import {useState} from 'react';
import {useDialog} from '../../components/overlays/dialogs';
import type {Schemas} from '../../domain/types';
import {signIn} from '../../features/session/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {RefusalError} from '../../services/errors';
import {StoreChooserSheet} from './components/StoreChooserSheet';

interface SignInAction {
  isRunning: boolean;
  /** Why the server refused the last sign-in, or ended the last session. */
  refusal: string | null;
  /** Asks for a store first if the account has several and `credentials` names none. */
  startSignIn(
    serverUrl: string,
    credentials: Schemas['Credentials'],
  ): Promise<void>;
}

export function useSignIn(): SignInAction {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const endReason = useAppSelector(state => state.session.endReason);
  const [refusal, setRefusal] = useState(endReason);
  const {isRunning, runAction} = useAsyncAction('Could not sign in');

  async function signInToStore(
    serverUrl: string,
    credentials: Schemas['Credentials'],
  ): Promise<void> {
    setRefusal(null);
    const stores = await dispatch(
      signIn(serverUrl, {...credentials, offersStores: true}),
    );
    if (!stores) {
      return;
    }
    const storeId = await showDialog<string>(close => (
      <StoreChooserSheet stores={stores} onClose={close} />
    ));
    if (storeId) {
      await dispatch(signIn(serverUrl, {...credentials, storeId}));
    }
  }

  function showRefusal(error: unknown): void {
    if (!(error instanceof RefusalError)) {
      throw error;
    }
    setRefusal(error.message);
  }

  return {
    isRunning,
    refusal,
    startSignIn: (serverUrl, credentials) =>
      runAction(() => signInToStore(serverUrl, credentials).catch(showRefusal)),
  };
}
