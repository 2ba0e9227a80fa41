import {useCallback, useEffect, useState} from 'react';
import {Button} from '../../../components/Button';
import {useDialog} from '../../../components/overlays/dialogs';
import {Screen} from '../../../components/Screen';
import {selectIsLocked} from '../../../features/staff/selectors';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {AddStoreSheet} from './AddStoreSheet';
import {PasswordPrompt} from './PasswordPrompt';
import {StoreComparison} from './StoreComparison';

export function StoresPage({onBack}: AdminPageProps) {
  const showDialog = useDialog();
  const email = useAppSelector(state => state.session.current?.email);
  const isLocked = useAppSelector(selectIsLocked);
  const isOffline = useAppSelector(selectIsOffline);
  const [grant, setGrant] = useState<string | null>(null);
  const discardGrant = useCallback(() => setGrant(null), []);
  // The next manager to unlock may not know the account's password.
  useEffect(discardGrant, [discardGrant, isLocked]);

  async function addStore(): Promise<void> {
    const newGrant = await showDialog<string>(close => (
      <AddStoreSheet onClose={close} />
    ));
    if (newGrant) {
      setGrant(newGrant);
    }
  }

  return (
    <Screen
      title="Your stores"
      subtitle={email}
      onBack={onBack}
      mainAction={
        <Button
          size="large"
          icon="add"
          variant="tinted"
          label="Add a store"
          disabled={isOffline}
          onPress={addStore}
        />
      }>
      {grant ? (
        <StoreComparison grant={grant} onGrantExpired={discardGrant} />
      ) : (
        !isLocked && (
          <PasswordPrompt isOffline={isOffline} onGranted={setGrant} />
        )
      )}
    </Screen>
  );
}
