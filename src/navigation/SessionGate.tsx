import {type ComponentType, Suspense} from 'react';
import {DialogProvider} from '../components/overlays/dialogs';
import type {SessionPhase} from '../features/session/slice';
import {useAppSelector} from '../hooks/redux';
import {FirstSyncScreen} from '../screens/startup/FirstSyncScreen';
import {StartingScreen} from '../screens/startup/StartingScreen';
import {
  StorageUnreadableScreen,
  UpdateRequiredScreen,
} from '../screens/startup/startupErrorScreens';
import {AlarmScheduler} from './alarms/AlarmScheduler';
import {LazySignInScreen, LazyStoreSetupScreen} from './lazyComponents';
import {ModeGate} from './ModeGate';

const SCREENS_BY_PHASE: Record<SessionPhase, ComponentType> = {
  starting: StartingScreen,
  storageUnreadable: StorageUnreadableScreen,
  updateRequired: UpdateRequiredScreen,
  signedOut: LazySignInScreen,
  storeSetup: LazyStoreSetupScreen,
  firstSync: FirstSyncScreen,
  loadingOrders: ModeGate,
  ready: ModeGate,
};

export function SessionGate() {
  const phase = useAppSelector(state => state.session.phase);
  const PhaseScreen = SCREENS_BY_PHASE[phase];
  return (
    <>
      <AlarmScheduler />
      {/* The key closes any open dialog when `PhaseScreen` changes. */}
      <DialogProvider key={phase === 'loadingOrders' ? 'ready' : phase}>
        <Suspense fallback={<StartingScreen />}>
          <PhaseScreen />
        </Suspense>
      </DialogProvider>
    </>
  );
}
