import {type PropsWithChildren, Suspense} from 'react';
import {Button} from '../../components/Button';
import {
  ErrorBoundary,
  type FallbackProps,
} from '../../components/ErrorBoundary';
import {DialogProvider} from '../../components/overlays/dialogs';
import {RecoveryView} from '../../components/RecoveryView';
import {
  pickupScreenToggled,
  sectionOpened,
} from '../../features/preferences/slice';
import {appLocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {LazyClearCartButton} from '../../navigation/lazyComponents';

/** Offers to reset the persisted state that a restart would bring back. */
function ResetButton({onRetry}: FallbackProps) {
  const dispatch = useAppDispatch();
  const isPickupScreenOn = useAppSelector(
    state => state.preferences.isPickupScreenOn,
  );

  function leavePickupScreen(): void {
    dispatch(pickupScreenToggled(false));
    onRetry();
  }

  return isPickupScreenOn ? (
    <Button
      size="large"
      variant="secondary"
      label="Leave the pickup screen"
      onPress={leavePickupScreen}
    />
  ) : (
    <Suspense>
      <LazyClearCartButton onCleared={onRetry} />
    </Suspense>
  );
}

/** Catches a crash outside the navigator's screens. The store and the sync engine live above it. */
export function RootBoundary({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();

  function resetNavigation(): void {
    // The idle timer has unmounted, so a manager would otherwise stay unlocked.
    dispatch(appLocked());
    dispatch(sectionOpened('Home'));
  }

  return (
    <ErrorBoundary
      onError={resetNavigation}
      renderFallback={props => (
        <DialogProvider>
          <RecoveryView {...props}>
            {props.hasRetried && <ResetButton {...props} />}
          </RecoveryView>
        </DialogProvider>
      )}>
      {children}
    </ErrorBoundary>
  );
}
