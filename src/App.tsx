import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';
import {createReduxStore} from './features/reduxStore';
import {Runtime} from './features/Runtime';
import {startApp} from './features/session/thunks';
import {requestSync} from './features/syncStatus/thunks';
import {RuntimeContext} from './hooks/useRuntime';
import {AppFrame} from './navigation/AppFrame';
import {SessionGate} from './navigation/SessionGate';
import type {Platform} from './platform/types';
import {RootBoundary} from './screens/recovery/RootBoundary';
import {ThemeProvider} from './theme/ThemeProvider';

export function App({platform}: {platform: Platform}) {
  const [runtime] = useState(() => new Runtime(platform));
  const [{reduxStore, rehydration}] = useState(() => createReduxStore(runtime));

  useEffect(() => {
    reduxStore.dispatch(startApp(rehydration));
    // JavaScript timers stop in the background, so the next poll may be far off.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        reduxStore.dispatch(requestSync());
      }
    });
    return () => {
      subscription.remove();
      runtime.closeConnection();
    };
  }, [reduxStore, rehydration, runtime]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <RuntimeContext value={runtime}>
        <ReduxProvider store={reduxStore}>
          <ThemeProvider>
            <AppFrame>
              <RootBoundary>
                <SessionGate />
              </RootBoundary>
            </AppFrame>
          </ThemeProvider>
        </ReduxProvider>
      </RuntimeContext>
    </SafeAreaProvider>
  );
}
