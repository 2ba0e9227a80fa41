import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentProps, ComponentType} from 'react';
import {canOpenSection} from '../domain/permissions';
import {selectCurrentStaff} from '../features/staff/selectors';
import {useAppSelector} from '../hooks/redux';
import {useTheme} from '../theme/ThemeProvider';
import {NavigationShell} from './NavigationShell';
import type {RouteName, RouteParams} from './routes';
import {SCREENS} from './screenRegistry';

const Stack = createNativeStackNavigator<RouteParams>();

// A native transition blocks touches until it ends, which would slow the register.
const SCREEN_OPTIONS = {headerShown: false, animation: 'none'} as const;

function renderShell(props: ComponentProps<typeof NavigationShell>) {
  return <NavigationShell {...props} />;
}

/** Registers only the screens of the current role, so no other can be reached or stay open. */
export function RootNavigator() {
  const {colors, scheme} = useTheme();
  const role = useAppSelector(state => selectCurrentStaff(state).role);
  const routeNames = (Object.keys(SCREENS) as RouteName[]).filter(name =>
    canOpenSection(role, SCREENS[name].section),
  );
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: {...DefaultTheme.colors, background: colors.background},
      }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={renderShell}>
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
}
