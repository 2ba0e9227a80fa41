import {Suspense, useEffect} from 'react';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {Column} from '../components/layout';
import {SyncFailureBanner} from '../components/sync/SyncFailureBanner';
import {selectIsLocked} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {useDrawerFailureToast} from '../hooks/useDrawerFailureToast';
import {useSyncToasts} from '../hooks/useSyncToasts';
import {StaffSwitchScreen} from '../screens/staffSwitch/StaffSwitchScreen';
import {StartingScreen} from '../screens/startup/StartingScreen';
import {EndedTimerBanner} from './alarms/EndedTimerBanner';
import {LazyStaffScreens} from './lazyComponents';

/** Shows the staff switch while locked. The screens stay mounted, so no edit is lost. */
export function LockGate() {
  const isLocked = useAppSelector(selectIsLocked);
  const isReady = useAppSelector(state => state.session.phase === 'ready');
  useSyncToasts();
  useDrawerFailureToast();
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <Column fill>
      <SyncFailureBanner />
      <Column fill aria-hidden={isLocked} style={isLocked && styles.hidden}>
        <Suspense fallback={!isLocked && <StartingScreen />}>
          {isReady && <LazyStaffScreens />}
        </Suspense>
      </Column>
      {isLocked && <EndedTimerBanner />}
      {isLocked && <StaffSwitchScreen canUnlock={isReady} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // iOS destroys the views below `display: 'none'`, and the native stack can report that as a pop.
  hidden:
    Platform.OS === 'ios'
      ? {...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none'}
      : {display: 'none'},
});
