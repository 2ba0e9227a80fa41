import {screen} from '@testing-library/react-native';
import {createPlatform} from '../../../test/devices';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {
  editStaffRemotely,
  enterWrongPins,
  queryLockScreen,
  submitSignIn,
} from '../../../test/sessionActions';
import {
  advanceTime,
  enterPin,
  getButton,
  pressButton,
  setOnline,
  unlockAs,
} from '../../../test/userActions';

async function failCashierPin(attemptCount: number) {
  const app = await launchSignedInApp({role: null});
  await pressButton('Sam Okafor');
  await enterWrongPins(attemptCount);
  return app;
}

test('the app starts locked even if it was unlocked before', async () => {
  const {platform} = await launchSignedInApp();

  await restartApp(platform);

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a PIN unlocks without a connection', async () => {
  const {platform} = await launchSignedInApp({role: null});
  await setOnline(platform, false);
  await restartApp(platform);

  await unlockAs('cashier');

  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
});

test('the PIN of another member is wrong', async () => {
  await launchSignedInApp({role: null});

  await pressButton('Dana Rosen');
  await enterPin('2222');

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('five wrong PINs disable the keypad for one minute', async () => {
  await failCashierPin(5);

  await advanceTime(59_000);
  expect(
    screen.getByText('Too many wrong tries. Try again in 1 s.'),
  ).toBeOnTheScreen();
  expect(getButton('2')).toBeDisabled();

  await advanceTime(1000);
  await enterPin('2222');
  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
});

test('a lockout does not affect other staff', async () => {
  await failCashierPin(5);
  await pressButton('Close');

  await unlockAs('kitchen');

  expect(screen.getByText('Good morning, Mei')).toBeOnTheScreen();
});

test('a lockout does not affect other devices', async () => {
  const {server} = await failCashierPin(5);
  await restartApp(createPlatform(server));
  await submitSignIn();

  await unlockAs('cashier');

  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
});

test('a lockout survives a restart', async () => {
  const {platform} = await failCashierPin(5);

  await restartApp(platform);
  await pressButton('Sam Okafor');

  expect(getButton('2')).toBeDisabled();
});

test('the failure count survives a restart', async () => {
  const {platform} = await failCashierPin(3);

  await restartApp(platform);
  await pressButton('Sam Okafor');
  await enterWrongPins(1);

  expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
});

test('a correct PIN resets the failure count', async () => {
  await failCashierPin(4);
  await enterPin('2222');

  await pressButton('Switch staff');
  await pressButton('Sam Okafor');
  await enterWrongPins(1);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('deactivation on another device locks the app and removes the member', async () => {
  const {serverStore} = await launchSignedInApp({role: 'cashier'});

  await editStaffRemotely(serverStore, 'Sam Okafor', {
    active: false,
    activeUpdatedAt: '2026-01-16T14:00:01.000Z',
  });

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByText('Sam Okafor')).toBeNull();
});
