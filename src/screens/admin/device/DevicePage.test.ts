import {fireEvent, screen} from '@testing-library/react-native';
import type {MemoryPlatform} from '../../../../dev/headless/MemoryPlatform';
import {launchSignedInApp, restartApp} from '../../../../test/renderApp';
import {
  enterWrongPins,
  queryLockScreen,
  renameDevice,
} from '../../../../test/sessionActions';
import {
  advanceTime,
  enterPin,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/userActions';
import {darkColors} from '../../../theme/tokens';

async function launchDevicePage(
  sensor: MemoryPlatform['biometricSensor'] = 'accepts',
) {
  const app = await launchSignedInApp({section: 'Admin'});
  app.platform.biometricSensor = sensor;
  await pressButton('This device');
  return app;
}

function getBiometricsSwitch() {
  return screen.getByRole('switch', {name: 'Fingerprint or face'});
}

test('a new device name reaches the server', async () => {
  const {serverStore} = await launchSignedInApp();

  await renameDevice(' Front counter ');

  expect(serverStore.listRecords('device')).toMatchObject([
    {name: 'Front counter'},
  ]);
});

test('the theme survives a restart', async () => {
  const {platform} = await launchDevicePage();
  await pressControl('radio', 'Dark');

  await restartApp(platform);

  expect(queryLockScreen()).toHaveStyle({color: darkColors.text});
});

test('biometrics stay off after a wrong PIN', async () => {
  await launchDevicePage();

  await pressControl('switch', 'Fingerprint or face');
  await enterWrongPins(1);
  await pressButton('Close');

  expect(getBiometricsSwitch()).not.toBeChecked();
});

test('biometrics turn on with the PIN, and off without it', async () => {
  await launchDevicePage();

  await pressControl('switch', 'Fingerprint or face');
  await enterPin('1111');
  expect(screen.getByText('Approves as Dana Rosen')).toBeOnTheScreen();

  await pressControl('switch', 'Fingerprint or face');
  expect(getBiometricsSwitch()).not.toBeChecked();
});

test('biometrics cannot be enabled without a sensor', async () => {
  await launchDevicePage('absent');

  expect(getBiometricsSwitch()).toBeDisabled();
});

test('shows the last sync and the waiting count while offline', async () => {
  const {platform} = await launchSignedInApp();
  await setOnline(platform, false);

  await renameDevice('Counter');

  expect(screen.getByText('Not syncing')).toBeOnTheScreen();
  expect(screen.getByText('Last synced Jan 16, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

test('sign-out confirms with the device name and the unsynced count', async () => {
  const {platform} = await launchSignedInApp();
  await setOnline(platform, false);
  await renameDevice('Counter');

  await pressButton('Sign out this device');
  expect(screen.getByText('Sign out Counter?')).toBeOnTheScreen();
  expect(screen.getByText(/^1 change has not synced/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime(0);
  expect(getButton('Sign in')).toBeEnabled();
  expect(platform.secret).toBeNull();
});

test('a phone opens the page from the Admin list and returns to it', async () => {
  await launchSignedInApp({layout: 'phone'});
  await pressButton(/^Admin/);

  await pressButton('This device');
  expect(screen.getByText('Connected')).toBeOnTheScreen();

  await pressButton('Back');
  expect(getButton('Store settings')).toBeOnTheScreen();
});
