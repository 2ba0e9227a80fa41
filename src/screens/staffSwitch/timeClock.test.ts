import {screen} from '@testing-library/react-native';
import {startHeadlessDevice} from '../../../test/devices';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {getStaffMember, queryLockScreen} from '../../../test/sessionActions';
import {addCashierShifts} from '../../../test/shiftActions';
import {
  advanceTime,
  enterPin,
  pressButton,
  pressControl,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import {clockIn} from '../../features/shifts/timeClockThunks';

async function punchAsCashier(action: 'Clock in' | 'Clock out', pin = '2222') {
  await pressButton('Sam Okafor');
  await pressControl('radio', action);
  await enterPin(pin);
}

test('a plain unlock does not clock in', async () => {
  const {serverStore} = await launchSignedInApp({role: 'cashier'});

  expect(serverStore.listRecords('timeEntry')).toEqual([]);
});

test('a wrong PIN does not clock in', async () => {
  const {serverStore} = await launchSignedInApp({role: null});

  await punchAsCashier('Clock in', '1111');

  expect(serverStore.listRecords('timeEntry')).toEqual([]);
});

test('an offline clock-in unlocks, and shows on Home after a restart', async () => {
  const {platform} = await launchSignedInApp({role: null});
  await setOnline(platform, false);

  await punchAsCashier('Clock in');
  expect(queryLockScreen()).toBeNull();
  await restartApp(platform);
  await unlockAs('baker');

  expect(screen.getByText('Cashier · since 9:00 AM')).toBeOnTheScreen();
});

test('a clock-out shows the hours and leaves the app locked', async () => {
  const {serverStore} = await launchSignedInApp({role: null});
  await addCashierShifts(serverStore, ['16T05:55', null]);

  await punchAsCashier('Clock out');

  expect(screen.getByText('You worked 3 h 5 min.')).toBeOnTheScreen();
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('a person who clocked in on two devices is listed once', async () => {
  const {serverStore} = await launchSignedInApp();

  await addCashierShifts(serverStore, ['16T06:05', null], ['16T06:00', null]);

  expect(screen.getByText(/^Cashier · since/)).toHaveTextContent(
    'Cashier · since 6:00 AM',
  );
});

test('one clock-out ends the entries of both devices', async () => {
  const {server, serverStore, platform} = await launchSignedInApp({role: null});
  await setOnline(platform, false);
  await punchAsCashier('Clock in');
  const otherDevice = await startHeadlessDevice(server);
  await otherDevice.dispatch(
    clockIn(getStaffMember(serverStore, 'Sam Okafor').id),
  );
  await otherDevice.syncOrThrow();
  otherDevice.stop();
  await setOnline(platform, true);
  await advanceTime(60_000);

  await pressButton('Switch staff');
  await punchAsCashier('Clock out');

  expect(
    serverStore.listRecords('timeEntry').map(entry => entry.clockOutAt),
  ).toEqual(['2026-01-16T14:01:00.000Z', '2026-01-16T14:01:00.000Z']);
});

test('the next clock-in calls out a missed clock-out and leaves it open', async () => {
  const {serverStore} = await launchSignedInApp({role: null});
  await addCashierShifts(serverStore, ['15T06:00', null]);

  await punchAsCashier('Clock in');

  expect(
    screen.getByText('You didn’t clock out on Thu, Jan 15. Tell a manager.'),
  ).toBeOnTheScreen();
  expect(serverStore.listRecords('timeEntry')).toMatchObject([
    {businessDate: '2026-01-15', clockOutAt: null},
    {businessDate: '2026-01-16', clockOutAt: null},
  ]);
});
