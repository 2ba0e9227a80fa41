import * as Keychain from 'react-native-keychain';
import type {SecureStorage} from '../types';

const service = 'com.poppyseed.app.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain refused the write to service ${service}`);
    }
  },
  async clearSecret() {
    await Keychain.resetGenericPassword({service});
  },
};
