import {CommonActions, useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Section} from '../domain/permissions';
import type {AdminPageName} from '../screens/admin/adminPages';

export type RouteParams = {
  Home: undefined;
  NeedsReview: undefined;
  Register: undefined;
  /** Without params it takes payment for the cart. `isHandOff` completes the order once paid. */
  Checkout: {orderId: string; isHandOff?: boolean} | undefined;
  Orders: undefined;
  OrderDetail: {orderId: string};
  OrderSearch: undefined;
  Bake: undefined;
  Dough: undefined;
  Drawer: undefined;
  Reports: undefined;
  BakeReport: undefined;
  CloseDay: undefined;
  Admin: {page: AdminPageName} | undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

/** Builds the action that shows `section` directly above Home, so that Back leads to Home. */
export function buildOpenSectionAction(
  section: Section,
  routes: readonly {key: string; name: string}[],
) {
  const names = section === 'Home' ? ['Home'] : ['Home', section];
  return CommonActions.reset({
    index: names.length - 1,
    // Reusing a route's key keeps its screen mounted.
    routes: names.map(name => ({
      name,
      key: routes.find(route => route.name === name)?.key,
    })),
  });
}
