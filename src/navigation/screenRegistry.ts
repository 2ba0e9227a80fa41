import type {ComponentType} from 'react';
import type {Section} from '../domain/permissions';
import {AdminScreen} from '../screens/admin/AdminScreen';
import {BakePlanScreen} from '../screens/bake/BakePlanScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {DoughScreen} from '../screens/dough/DoughScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {NeedsReviewScreen} from '../screens/needsReview/NeedsReviewScreen';
import {OrderDetailScreen} from '../screens/orderDetail/OrderDetailScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {OrderSearchScreen} from '../screens/orderSearch/OrderSearchScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {DrawerScreen} from '../screens/drawer/DrawerScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {BakeReportScreen} from '../screens/bakeReport/BakeReportScreen';
import {CloseDayScreen} from '../screens/closeDay/CloseDayScreen';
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
  OrderSearch: {
    component: OrderSearchScreen,
    section: 'Orders',
    hidesBottomBar: true,
  },
  Bake: {component: BakePlanScreen, section: 'Bake'},
  Dough: {component: DoughScreen, section: 'Dough'},
  Drawer: {component: DrawerScreen, section: 'Register', hidesBottomBar: true},
  Reports: {component: ReportsScreen, section: 'Reports'},
  BakeReport: {component: BakeReportScreen, section: 'Reports'},
  CloseDay: {
    component: CloseDayScreen,
    section: 'Reports',
    hidesBottomBar: true,
  },
  Admin: {component: AdminScreen, section: 'Admin'},
};
