/** Keeps the navigator, the forms and the animation libraries from delaying the lock screen. */
import {type ComponentType, lazy} from 'react';
import type * as DeferredExports from './deferredExports';

function createLazyComponent<Props>(
  selectComponent: (exports: typeof DeferredExports) => ComponentType<Props>,
) {
  return lazy(async () => ({
    default: selectComponent(await import('./deferredExports')),
  }));
}

export const LazyClearCartButton = createLazyComponent(
  exports => exports.ClearCartButton,
);
export const LazyPickupScreen = createLazyComponent(
  exports => exports.PickupScreen,
);
export const LazyPinPrompt = createLazyComponent(exports => exports.PinPrompt);
export const LazySignInScreen = createLazyComponent(
  exports => exports.SignInScreen,
);
export const LazyStaffScreens = createLazyComponent(
  exports => exports.StaffScreens,
);
export const LazyStoreSetupScreen = createLazyComponent(
  exports => exports.StoreSetupScreen,
);
