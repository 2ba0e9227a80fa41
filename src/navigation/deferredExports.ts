/** The components that the lock screen's first render does not need. Import only through `lazyComponents`. */
export {PickupScreen} from '../screens/pickup/PickupScreen';
export {ClearCartButton} from '../screens/recovery/components/ClearCartButton';
export {SignInScreen} from '../screens/signIn/SignInScreen';
export {PinPrompt} from '../screens/staffSwitch/PinPrompt';
export {StoreSetupScreen} from '../screens/storeSetup/StoreSetupScreen';
export {StaffScreens} from './StaffScreens';
