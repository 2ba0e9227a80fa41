import type {ComponentType} from 'react';
import {DialogProvider} from '../components/overlays/dialogs';
import type {SessionPhase} from '../features/session/slice';
import {useAppSelector} from '../hooks/redux';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {FirstSyncScreen} from '../screens/startup/FirstSyncScreen';
import {StartingScreen} from '../screens/startup/StartingScreen';
import {
  StorageUnreadableScreen,
  UpdateRequiredScreen,
} from '../screens/startup/startupErrorScreens';
import {StoreSetupScreen} from '../screens/storeSetup/StoreSetupScreen';
import {AlarmScheduler} from './alarms/AlarmScheduler';
import {ModeGate} from './ModeGate';

const SCREENS_BY_PHASE: Record<SessionPhase, ComponentType> = {
  starting: StartingScreen,
  storageUnreadable: StorageUnreadableScreen,
  updateRequired: UpdateRequiredScreen,
  signedOut: SignInScreen,
  storeSetup: StoreSetupScreen,
  firstSync: FirstSyncScreen,
  ready: ModeGate,
};

export function SessionGate() {
  const phase = useAppSelector(state => state.session.phase);
  const PhaseScreen = SCREENS_BY_PHASE[phase];
  return (
    <>
      <AlarmScheduler />
      {/* The key closes any open dialog when the phase changes. */}
      <DialogProvider key={phase}>
        <PhaseScreen />
      </DialogProvider>
    </>
  );
}
