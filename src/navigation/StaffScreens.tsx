import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ModalVisibilityContext} from '../components/overlays/ModalLayer';
import {
  selectHasCurrentStaff,
  selectIsLocked,
} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {RootNavigator} from './RootNavigator';

/** The screens of the person who unlocked the app last, if anyone has. */
export function StaffScreens() {
  const isLocked = useAppSelector(selectIsLocked);
  const hasCurrentStaff = useAppSelector(selectHasCurrentStaff);
  return (
    <GestureHandlerRootView>
      <ModalVisibilityContext value={!isLocked}>
        {hasCurrentStaff && <RootNavigator />}
      </ModalVisibilityContext>
    </GestureHandlerRootView>
  );
}
