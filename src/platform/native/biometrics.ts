import ReactNativeBiometrics from 'react-native-biometrics';
import type {Biometrics} from '../types';

// Staff know the device passcode, so it must not stand in for a manager.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

export const biometrics: Biometrics = {
  isAvailable: () =>
    sensor.isSensorAvailable().then(
      ({available}) => available,
      () => false,
    ),
  // Cancelling resolves with success false. A sensor lockout rejects.
  confirmIdentity: promptMessage =>
    sensor.simplePrompt({promptMessage, cancelButtonText: 'Use PIN'}).then(
      ({success}) => success,
      () => false,
    ),
};
