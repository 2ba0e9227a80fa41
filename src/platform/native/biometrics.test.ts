import {NativeModules} from 'react-native';
import {biometrics} from './biometrics';

// The library reads its native module on import, so the mock is registered first.
jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const nativeModule: Record<'isSensorAvailable' | 'simplePrompt', jest.Mock> =
  NativeModules.ReactNativeBiometrics;

test('is available with an enrolled sensor', async () => {
  nativeModule.isSensorAvailable.mockResolvedValueOnce({
    available: true,
    biometryType: 'FaceID',
  });

  expect(await biometrics.isAvailable()).toBe(true);
});

test('is unavailable when nobody is enrolled', async () => {
  nativeModule.isSensorAvailable.mockResolvedValueOnce({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  expect(await biometrics.isAvailable()).toBe(false);
});

test('is unavailable when the sensor query rejects', async () => {
  nativeModule.isSensorAvailable.mockRejectedValueOnce(
    new Error('Error detecting biometrics availability'),
  );

  expect(await biometrics.isAvailable()).toBe(false);
});

test('confirms a recognized face or fingerprint', async () => {
  nativeModule.simplePrompt.mockResolvedValueOnce({success: true});

  expect(await biometrics.confirmIdentity('Approve')).toBe(true);
});

test('does not confirm a cancelled prompt', async () => {
  nativeModule.simplePrompt.mockResolvedValueOnce({
    success: false,
    error: 'User cancellation',
  });

  expect(await biometrics.confirmIdentity('Approve')).toBe(false);
});

test('does not confirm when a sensor lockout rejects the prompt', async () => {
  nativeModule.simplePrompt.mockRejectedValueOnce(
    new Error('Too many attempts. Try again later.'),
  );

  expect(await biometrics.confirmIdentity('Approve')).toBe(false);
});

test('prompts without the device passcode as an alternative', async () => {
  nativeModule.simplePrompt.mockResolvedValueOnce({success: true});

  await biometrics.confirmIdentity('Approve');

  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({
      promptMessage: 'Approve',
      allowDeviceCredentials: false,
    }),
  );
});
