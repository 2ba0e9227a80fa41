import type {TypedRecord} from '../src/domain/types';
import {BAKERY_MENU} from './bakeBuilders';
import {type AppOptions, launchSignedInApp} from './renderApp';

export function launchBakePlan(
  records: TypedRecord[] = [],
  options: AppOptions = {},
) {
  return launchSignedInApp({
    role: 'baker',
    section: 'Bake',
    layout: 'phone',
    menu: BAKERY_MENU,
    records,
    ...options,
  });
}
