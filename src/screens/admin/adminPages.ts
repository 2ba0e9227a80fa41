import type {ComponentType} from 'react';
import type {IconName} from '../../components/Icon';
import type {AdminPageProps} from './AdminPageProps';
import {DevicePage} from './device/DevicePage';
import {DiscountsPage} from './discounts/DiscountsPage';
import {MenuPage} from './menu/MenuPage';
import {RecipesPage} from './recipes/RecipesPage';
import {StaffPage} from './staff/StaffPage';
import {StoreSettingsPage} from './storeSettings/StoreSettingsPage';

interface AdminPage {
  title: string;
  summary: string;
  icon: IconName;
  component: ComponentType<AdminPageProps>;
}

export type AdminPageName =
  'menu' | 'recipes' | 'discounts' | 'staff' | 'storeSettings' | 'device';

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
  storeSettings: {
    title: 'Store settings',
    summary: 'Tax, hours and orders',
    icon: 'storefront',
    component: StoreSettingsPage,
  },
  device: {
    title: 'This device',
    summary: 'Theme, sounds and sync',
    icon: 'tablet-portrait',
    component: DevicePage,
  },
};
