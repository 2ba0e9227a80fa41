import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../test/fakeServer/mockRoute';
import {launchSignedInApp} from '../../../test/renderApp';
import {
  enterWrongPins,
  getStaffMember,
  queryLockScreen,
} from '../../../test/sessionActions';
import {
  enterPin,
  fillField,
  pressButton,
  setOnline,
} from '../../../test/userActions';
import {verifyPin} from '../../domain/pin';

async function openPinEntry(displayName = 'Dana Rosen') {
  const {server, serverStore, platform} = await launchSignedInApp({role: null});
  const confirmPassword = mockRoute(
    server,
    'POST /staff/:id/confirm-password',
    [204],
  );
  await pressButton(displayName);
  const isServerPin = (pin: string) =>
    verifyPin(pin, getStaffMember(serverStore, displayName).pinHash);
  return {platform, confirmPassword, isServerPin};
}

async function submitPinReset() {
  await pressButton('Forgot your PIN?');
  await fillField('Your password', 'typed-password');
  await fillField('New PIN', '9090');
  await fillField('Repeat PIN', '9090');
  await pressButton('Save PIN');
}

test('a locked-out manager sets a new PIN and unlocks with it at once', async () => {
  const {confirmPassword, isServerPin} = await openPinEntry();
  await enterWrongPins(5);

  await submitPinReset();
  await enterPin('9090');

  expect(confirmPassword).toHaveBeenCalledWith({password: 'typed-password'});
  expect(screen.getByText('Good morning, Dana')).toBeOnTheScreen();
  expect(isServerPin('9090')).toBe(true);
});

test('a wrong password keeps the PIN and the session', async () => {
  const {confirmPassword, isServerPin} = await openPinEntry();
  confirmPassword.mockReturnValue(
    buildRefusal(403, 'That password is not right.', 'wrong_password'),
  );

  await submitPinReset();

  expect(screen.getByText('That password is not right.')).toBeOnTheScreen();
  expect(isServerPin('1111')).toBe(true);
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('the PIN cannot be reset offline', async () => {
  const {platform, isServerPin} = await openPinEntry();
  await setOnline(platform, false);

  await submitPinReset();

  expect(screen.getByText('PIN not changed')).toBeOnTheScreen();
  await setOnline(platform, true);
  expect(isServerPin('1111')).toBe(true);
});

test('staff without an account are offered no reset', async () => {
  await openPinEntry('Sam Okafor');

  expect(screen.queryByText('Forgot your PIN?')).toBeNull();
});
