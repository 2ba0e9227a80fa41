import {act, screen} from '@testing-library/react-native';
import {
  createServerWithStore,
  startHeadlessDevice,
} from '../../../../test/devices';
import {CREDENTIALS} from '../../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../../test/fakeServer/mockRoute';
import {launchApp, launchSignedInApp} from '../../../../test/renderApp';
import {sellItem} from '../../../../test/sync/harness';
import {
  advanceTime,
  fillField,
  getButton,
  openSection,
  pressButton,
  setOnline,
  unlockAs,
} from '../../../../test/userActions';
import {MINUTE_MS} from '../../../domain/time';

/** Opens the page on Device 1. Device 2 has synced once and is offline. */
async function openDevicesPage() {
  const server = createServerWithStore();
  const thisDevice = await startHeadlessDevice(server);
  const otherDevice = await startHeadlessDevice(server);
  thisDevice.stop();
  otherDevice.platform.setOnline(false);
  await launchApp(thisDevice.platform);
  await unlockAs('manager');
  await openSection('Admin');
  await pressButton('All devices');
  return {server, otherDevice};
}

test('a device that stops syncing shows the time of its last sync', async () => {
  await openDevicesPage();
  expect(getButton('Device 2')).toHaveTextContent(/Synced just now/);

  await advanceTime(3 * 60_000);
  await unlockAs('manager');

  expect(getButton('Device 1')).toHaveTextContent(/Synced just now/);
  expect(getButton('Device 2')).toHaveTextContent(
    /Last synced Jan 16, 9:00 AM/,
  );
});

test('renames another device', async () => {
  const {server} = await openDevicesPage();
  await pressButton('Device 2');
  await pressButton('Rename');

  await fillField('Name', 'Kitchen');
  await pressButton('Save');

  expect(getButton('Kitchen')).toBeOnTheScreen();
  expect(server.store!.listRecords('device').map(({name}) => name)).toEqual([
    'Device 1',
    'Kitchen',
  ]);
});

test('a new name survives the idle lock', async () => {
  await openDevicesPage();
  await pressButton('Device 2');
  await pressButton('Rename');
  await fillField('Name', 'Kitchen');

  await advanceTime(3 * MINUTE_MS);
  await unlockAs('manager');

  expect(screen.getByDisplayValue('Kitchen')).toBeOnTheScreen();
});

test('revocation asks by name and can be cancelled', async () => {
  await openDevicesPage();
  await pressButton('Device 2');

  await pressButton('Revoke Device 2');
  expect(screen.getByText('Revoke Device 2?')).toBeOnTheScreen();
  expect(
    screen.getByText(/Sales that it has not synced stay on it/),
  ).toBeOnTheScreen();

  await pressButton('Cancel');
  await pressButton('Close');
  expect(screen.getByText('2 signed in')).toBeOnTheScreen();
});

test('a revoked device syncs its sale only after it signs in again', async () => {
  const {server, otherDevice} = await openDevicesPage();
  await sellItem(otherDevice);
  await pressButton('Device 2');
  await pressButton('Revoke Device 2');

  await pressButton('Revoke');
  await setOnline(otherDevice.platform, true);

  expect(screen.getByText('1 signed in')).toBeOnTheScreen();
  expect(otherDevice.getState().session.phase).toBe('signedOut');
  expect(server.store!.listRecords('order')).toHaveLength(0);
  await act(() => otherDevice.signIn(CREDENTIALS));
  expect(server.store!.listRecords('order')).toHaveLength(1);
});

test('the device in use cannot be revoked', async () => {
  await openDevicesPage();

  await pressButton('Device 1');

  expect(screen.getByLabelText('Signed in by Dana Rosen')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke')).toBeNull();
});

test('a failed load offers a retry, which shows a skeleton', async () => {
  const {server} = await launchSignedInApp({section: 'Admin'});
  mockRoute(server, 'GET /devices', [500])
    .mockReturnValueOnce([500])
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('All devices');
  expect(screen.getByText('Couldn’t load your devices')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByLabelText('Loading your devices')).toBeOnTheScreen();
});

test('loads once the connection is back', async () => {
  const {platform} = await launchSignedInApp({section: 'Admin'});
  await setOnline(platform, false);
  await pressButton('All devices');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setOnline(platform, true);

  expect(screen.getByText('1 signed in')).toBeOnTheScreen();
});
