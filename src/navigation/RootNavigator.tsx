import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentProps, type ComponentType, memo} from 'react';
import {canOpenSection} from '../domain/permissions';
import {sectionOpened} from '../features/preferences/slice';
import {selectCurrentStaff, selectIsLocked} from '../features/staff/selectors';
import {useAppDispatch, useAppSelector, useGetState} from '../hooks/redux';
import {ScreenBoundary} from '../screens/recovery/ScreenBoundary';
import {useTheme} from '../theme/ThemeProvider';
import {NavigationShell} from './NavigationShell';
import type {RouteName, RouteParams} from './routes';
import {SCREENS} from './screenRegistry';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // A native transition blocks touches until it ends, which would slow the register.
  animation: 'none',
  // From iOS 26, a finger that slides on a key would otherwise go back and leave Checkout.
  fullScreenGestureEnabled: false,
} as const;

function renderShell(props: ComponentProps<typeof NavigationShell>) {
  return <NavigationShell {...props} />;
}

function renderScreenBoundary(props: ComponentProps<typeof ScreenBoundary>) {
  return <ScreenBoundary {...props} />;
}

/** Registers only the screens of the current role, so no other can be reached or stay open. */
export const RootNavigator = memo(() => {
  const {colors, scheme} = useTheme();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const {id: staffId, role} = useAppSelector(selectCurrentStaff);
  const {initialSection} = getState().preferences;
  const routeNames = (Object.keys(SCREENS) as RouteName[]).filter(name =>
    canOpenSection(role, SCREENS[name].section),
  );
  return (
    // A different person or role starts in the same section, without the last one's dialogs and edits.
    <NavigationContainer
      key={`${staffId} ${role}`}
      initialState={{
        routes: [...new Set(['Home', initialSection])].map(name => ({
          name,
        })),
      }}
      onStateChange={state => {
        const routeName = state?.routes[state.index].name ?? 'Home';
        dispatch(sectionOpened(SCREENS[routeName as RouteName].section));
      }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: {...DefaultTheme.colors, background: colors.background},
      }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={renderShell}
        screenLayout={renderScreenBoundary}
        screenListeners={{
          // Android's back button reaches this navigator while the lock screen hides it.
          beforeRemove: event => {
            if (
              event.data.action.type === 'GO_BACK' &&
              selectIsLocked(getState())
            ) {
              event.preventDefault();
            }
          },
        }}>
        {routeNames.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name].component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
