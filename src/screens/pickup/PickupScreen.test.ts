import {screen, within} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {
  BAKERY_MENU,
  buildDoneBakeRecord,
  buildOvenRecord,
  buildSaleRecord,
} from '../../../test/bakeBuilders';
import {buildContext, buildPaidOrder} from '../../../test/builders';
import {
  buildKitchenOrder,
  buildOpenOrder,
  buildOrderRecords,
} from '../../../test/orderBuilders';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {queryLockScreen} from '../../../test/sessionActions';
import {
  advanceTime,
  enterPin,
  pressButton,
  setOnline,
} from '../../../test/userActions';
import {moveOrder} from '../../domain/orders/order';
import type {TypedRecord} from '../../domain/types';

async function launchPickupScreen(records: TypedRecord[] = []) {
  const app = await launchSignedInApp({
    section: 'Admin',
    menu: BAKERY_MENU,
    records,
  });
  await pressButton('Pickup screen');
  await pressButton('Start on this device');
  return app;
}

function getPanel(title: string) {
  return within(screen.getByLabelText(title));
}

test('an order moves from Preparing to Ready, under its first name', async () => {
  const {serverStore} = await launchPickupScreen(
    buildOrderRecords(buildPaidOrder({customerName: 'Priya Raman'})),
  );
  expect(getPanel('Preparing').getByText('#1')).toBeOnTheScreen();

  const [order] = serverStore.listRecords('order');
  serverStore.addRecords(
    buildOrderRecords(moveOrder(order, 'ready', buildContext())),
  );
  await advanceTime(0);

  expect(getPanel('Ready').getByText('Priya')).toBeOnTheScreen();
  expect(screen.queryByText(/Raman/)).toBeNull();
});

test('held and scheduled orders are not shown', async () => {
  await launchPickupScreen(
    buildOrderRecords(
      buildOpenOrder(),
      buildKitchenOrder({dueAt: '2026-01-16T20:00:00.000Z'}),
    ),
  );

  expect(screen.getByText('Welcome in')).toBeOnTheScreen();
});

test('orders that exceed a panel are shown page by page', async () => {
  await launchPickupScreen(
    buildOrderRecords(...Array.from({length: 9}, () => buildPaidOrder())),
  );
  expect(screen.getAllByText(/^#\d$/)).toHaveLength(8);

  await advanceTime(6000);

  expect(screen.getAllByText(/^#\d$/)).toHaveLength(1);
});

test('a bake is hot for 20 minutes', async () => {
  await launchPickupScreen([buildDoneBakeRecord(12, '08:41')]);
  expect(screen.getByText('Hot now')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.queryByText('Hot now')).toBeNull();
});

test('a bake that has sold out is not offered', async () => {
  await launchPickupScreen([
    buildDoneBakeRecord(2, '08:50'),
    buildSaleRecord(2, '08:55'),
  ]);

  expect(screen.queryByText('Hot now')).toBeNull();
});

test('a bake that was wholly lost in the oven does not make older stock hot', async () => {
  await launchPickupScreen([
    buildDoneBakeRecord(12, '06:00'),
    buildDoneBakeRecord(12, '08:50', 12),
  ]);

  expect(screen.queryByText('Hot now')).toBeNull();
});

test('an outage shows a badge in place of the staff’s banner and toast', async () => {
  const {platform} = await launchPickupScreen();

  await setOnline(platform, false);

  expect(screen.getByText('Updates paused')).toBeOnTheScreen();
  expect(screen.queryByText(/Offline|reach the server/)).toBeNull();
});

test('no timer alarm is pending', async () => {
  const {platform} = await launchPickupScreen([buildOvenRecord(12, '08:59')]);

  expect((await platform.notifications.listAlarmIds()).pendingIds).toEqual([]);
});

test('a restart returns to the pickup screen and keeps it awake', async () => {
  const {platform} = await launchPickupScreen();

  await restartApp(platform);

  expect(screen.getByText('Welcome in')).toBeOnTheScreen();
  expect(platform.isScreenKeptAwake).toBe(true);
});

test('the Android back button is consumed', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
  await launchPickupScreen();
  operatingSystem.restore();

  const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

  expect(handleBackPress()).toBe(true);
});

test('leaving takes a manager’s PIN and ends on the lock screen', async () => {
  await launchPickupScreen();
  await pressButton('Leave the pickup screen');

  await enterPin('2222');
  expect(queryLockScreen()).toBeNull();
  await enterPin('1111');
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('an abandoned PIN prompt closes', async () => {
  await launchPickupScreen();
  await pressButton('Leave the pickup screen');

  await advanceTime(30_000);

  expect(screen.queryByText('Manager approval')).toBeNull();
});
