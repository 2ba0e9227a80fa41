import * as Keychain from 'react-native-keychain';
import {secureStorage} from './secureStorage';

// The library requires its native module on import. Its real enums are kept.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
  };
});

const keychain = jest.mocked(Keychain);
const ENTRY = {
  service: 'com.poppyseed.app.session',
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};
const ACCESS_ERROR = Object.assign(new Error('Could not access Keystore'), {
  code: Keychain.ERROR_CODE.STORAGE_ACCESS_ERROR,
});

test('reads the secret of its own service', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce({
    ...ENTRY,
    username: 'session',
    password: 'tokens',
  });

  expect(await secureStorage.readSecret()).toBe('tokens');
  expect(keychain.getGenericPassword).toHaveBeenLastCalledWith({
    service: 'com.poppyseed.app.session',
  });
});

test('reads null when the keychain has no entry', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await secureStorage.readSecret()).toBeNull();
});

test('rejects a failed read instead of reporting no entry', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(ACCESS_ERROR);

  await expect(secureStorage.readSecret()).rejects.toBe(ACCESS_ERROR);
});

test('writes with the after-first-unlock, this-device-only class', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(ENTRY);

  await secureStorage.writeSecret('tokens');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'tokens',
    {
      service: 'com.poppyseed.app.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  );
});

test('rejects a write that the keychain resolves with false', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.writeSecret('tokens')).rejects.toThrow(
    'The keychain refused the write to service com.poppyseed.app.session',
  );
});

test('rejects a failed write', async () => {
  keychain.setGenericPassword.mockRejectedValueOnce(ACCESS_ERROR);

  await expect(secureStorage.writeSecret('tokens')).rejects.toBe(ACCESS_ERROR);
});

test('clears the entry of its own service', async () => {
  keychain.resetGenericPassword.mockResolvedValueOnce(true);

  await secureStorage.clearSecret();

  expect(keychain.resetGenericPassword).toHaveBeenLastCalledWith({
    service: 'com.poppyseed.app.session',
  });
});

test('rejects a failed removal', async () => {
  keychain.resetGenericPassword.mockRejectedValueOnce(ACCESS_ERROR);

  await expect(secureStorage.clearSecret()).rejects.toBe(ACCESS_ERROR);
});
