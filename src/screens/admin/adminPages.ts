import type {ComponentType} from 'react';
import type {IconName} from '../../components/Icon';
import type {AdminPageProps} from './AdminPageProps';
import {DevicePage} from './device/DevicePage';
import {DiscountsPage} from './discounts/DiscountsPage';
import {MenuPage} from './menu/MenuPage';
import {RecipesPage} from './recipes/RecipesPage';
import {StaffPage} from './staff/StaffPage';
import {StoreSettingsPage} from './storeSettings/StoreSettingsPage';
import {TimeClockPage} from './timeClock/TimeClockPage';
import {PrintersPage} from './printers/PrintersPage';
import {PickupScreenPage} from './pickupScreen/PickupScreenPage';
import {DevicesPage} from './devices/DevicesPage';
import {StoresPage} from './stores/StoresPage';
import {RoyaltiesPage} from './royalties/RoyaltiesPage';

interface AdminPage {
  title: string;
  summary: string;
  icon: IconName;
  component: ComponentType<AdminPageProps>;
}

export type AdminPageName =
  | 'menu'
  | 'royalties'
  | 'stores'
  | 'devices'
  | 'pickupScreen'
  | 'printers'
  | 'timeClock'
  | 'recipes'
  | 'discounts'
  | 'staff'
  | 'storeSettings'
  | 'device';

export const ADMIN_PAGES: Record<AdminPageName, AdminPage> = {
  menu: {
    title: 'Menu editor',
    summary: 'Items, prices and modifiers',
    icon: 'restaurant',
    component: MenuPage,
  },
  recipes: {
    title: 'Recipes',
    summary: 'Dough formulas and timing',
    icon: 'book',
    component: RecipesPage,
  },
  discounts: {
    title: 'Discounts',
    summary: 'Presets for the register',
    icon: 'pricetag',
    component: DiscountsPage,
  },
  staff: {
    title: 'Staff',
    summary: 'People, roles and PINs',
    icon: 'people',
    component: StaffPage,
  },
  timeClock: {
    title: 'Time clock',
    summary: 'Hours and corrections',
    icon: 'time',
    component: TimeClockPage,
  },
  storeSettings: {
    title: 'Store settings',
    summary: 'Tax, hours and orders',
    icon: 'storefront',
    component: StoreSettingsPage,
  },
  stores: {
    title: 'Your stores',
    summary: 'Add and compare stores',
    icon: 'business',
    component: StoresPage,
  },
  royalties: {
    title: 'Royalties',
    summary: 'Weekly statements',
    icon: 'document-text',
    component: RoyaltiesPage,
  },
  printers: {
    title: 'Printers',
    summary: 'Receipts and kitchen tickets',
    icon: 'print',
    component: PrintersPage,
  },
  pickupScreen: {
    title: 'Pickup screen',
    summary: 'Show customers what is ready',
    icon: 'tv',
    component: PickupScreenPage,
  },
  devices: {
    title: 'All devices',
    summary: 'Every device signed in to the store',
    icon: 'apps',
    component: DevicesPage,
  },
  device: {
    title: 'This device',
    summary: 'Theme, sounds and sync',
    icon: 'tablet-portrait',
    component: DevicePage,
  },
};

export const ADMIN_GROUPS: {title: string; pageNames: AdminPageName[]}[] = [
  {title: 'Menu', pageNames: ['menu', 'recipes', 'discounts']},
  {title: 'Team', pageNames: ['staff', 'timeClock']},
  {title: 'Store', pageNames: ['storeSettings', 'stores', 'royalties']},
  {
    title: 'Devices',
    pageNames: ['device', 'printers', 'pickupScreen', 'devices'],
  },
];
