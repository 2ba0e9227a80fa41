import {useEffect} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Column} from '../components/layout';
import {SheetVisibilityContext} from '../components/overlays/Sheet';
import {SyncFailureBanner} from '../components/sync/SyncFailureBanner';
import {
  selectHasCurrentStaff,
  selectIsLocked,
} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {useDrawerFailureToast} from '../hooks/useDrawerFailureToast';
import {useSyncToasts} from '../hooks/useSyncToasts';
import {StaffSwitchScreen} from '../screens/staffSwitch/StaffSwitchScreen';
import {EndedTimerBanner} from './alarms/EndedTimerBanner';
import {RootNavigator} from './RootNavigator';

/** Shows the staff switch while locked. The screens stay mounted, so no edit is lost. */
export function LockGate() {
  const isLocked = useAppSelector(selectIsLocked);
  const hasCurrentStaff = useAppSelector(selectHasCurrentStaff);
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
      {hasCurrentStaff && (
        <SheetVisibilityContext value={!isLocked}>
          <Column fill style={isLocked && styles.hidden}>
            <RootNavigator />
          </Column>
        </SheetVisibilityContext>
      )}
      {isLocked && <EndedTimerBanner />}
      {isLocked && <StaffSwitchScreen />}
    </Column>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
