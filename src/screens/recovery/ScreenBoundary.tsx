import type {PropsWithChildren} from 'react';
import {Button} from '../../components/Button';
import {ErrorBoundary} from '../../components/ErrorBoundary';
import {RecoveryView} from '../../components/RecoveryView';
import type {RouteName} from '../../navigation/routes';
import {ClearCartButton} from './components/ClearCartButton';

const ROUTES_SHOWING_CART: RouteName[] = ['Home', 'Register', 'Checkout'];

interface ScreenBoundaryProps {
  route: {name: RouteName};
  navigation: {goBack(): void};
}

/** Confines a crash to one screen. The navigation around it keeps working. */
export function ScreenBoundary({
  route,
  navigation,
  children,
}: PropsWithChildren<ScreenBoundaryProps>) {
  return (
    <ErrorBoundary
      renderFallback={props => (
        <RecoveryView {...props}>
          {route.name !== 'Home' && (
            <Button
              size="large"
              variant="secondary"
              label="Go back"
              onPress={() => navigation.goBack()}
            />
          )}
          {props.hasRetried && ROUTES_SHOWING_CART.includes(route.name) && (
            <ClearCartButton onCleared={props.onRetry} />
          )}
        </RecoveryView>
      )}>
      {children}
    </ErrorBoundary>
  );
}
