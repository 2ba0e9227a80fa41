import type {ComponentType} from 'react';
import type {Section} from '../domain/permissions';
import {AdminScreen} from '../screens/admin/AdminScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {NeedsReviewScreen} from '../screens/needsReview/NeedsReviewScreen';
import {OrderDetailScreen} from '../screens/orderDetail/OrderDetailScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import type {RouteName, ScreenProps} from './routes';

interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Decides which roles may open the screen, and which navigation item is selected. */
  section: Section;
  hidesBottomBar?: boolean;
}

export const SCREENS: {[Name in RouteName]: ScreenEntry<Name>} = {
  Home: {component: HomeScreen, section: 'Home'},
  NeedsReview: {component: NeedsReviewScreen, section: 'Home'},
  Register: {component: RegisterScreen, section: 'Register'},
  Checkout: {
    component: CheckoutScreen,
    section: 'Register',
    hidesBottomBar: true,
  },
  Orders: {component: OrdersScreen, section: 'Orders'},
  OrderDetail: {
    component: OrderDetailScreen,
    section: 'Orders',
    hidesBottomBar: true,
  },
  Admin: {component: AdminScreen, section: 'Admin'},
};
