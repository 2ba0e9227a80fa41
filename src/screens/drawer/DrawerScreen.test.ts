import {screen} from '@testing-library/react-native';
import {buildSale} from '../../../test/orderBuilders';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {getStaffMember} from '../../../test/sessionActions';
import {addRecordsRemotely, saveTotalCount} from '../../../test/shiftActions';
import {buildDrawerSession} from '../../../test/shiftBuilders';
import {
  advanceTime,
  enterPin,
  fillField,
  openSection,
  pressButton,
  pressControl,
  pressDigits,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import type {Role, TypedRecord} from '../../domain/types';

async function launchWithOpenDrawer() {
  const app = await launchSignedInApp({role: 'cashier', layout: 'phone'});
  await pressButton('Cash drawer');
  await pressButton('Open drawer');
  await pressDigits('20000');
  await pressButton('Open with $200.00');
  return app;
}

async function submitMovement(label: string) {
  await pressButton(label);
  await fillField('Reason', 'Milk');
  await pressDigits('1200');
  await pressButton(/^Save paid/);
}

function launchWithOtherDrawer(role: Role) {
  const session = buildDrawerSession({openedAt: '2026-01-12T11:00:00.000Z'});
  const records: TypedRecord[] = [
    {type: 'device', record: {id: session.deviceId, name: 'Side window'}},
    {type: 'drawerSession', record: session},
  ];
  return launchSignedInApp({role, records});
}

test('shows the expected cash only after the count is saved', async () => {
  const {serverStore} = await launchWithOpenDrawer();
  const [{deviceId}] = serverStore.listRecords('drawerSession');
  await addRecordsRemotely(serverStore, [
    {type: 'order', record: buildSale({deviceId})},
  ]);

  await pressButton('Count and close');
  expect(screen.queryByText(/8\.71/)).toBeNull();
  await saveTotalCount('20500');

  expect(screen.getByLabelText('Cash expected $208.71')).toBeOnTheScreen();
  await pressButton('Done');
  expect(screen.getByText('$3.71 short')).toBeOnTheScreen();
});

test('counts by denomination', async () => {
  const {serverStore} = await launchWithOpenDrawer();

  await pressButton('Count and close');
  await pressControl('radio', '$20');
  await pressDigits('10');
  await pressControl('radio', '$0.25');
  await pressDigits('3');
  await pressButton('Save count of $200.75');
  await pressButton('Close drawer');

  expect(serverStore.listRecords('drawerSession')).toMatchObject([
    {state: 'closed', countedCents: 20_075},
  ]);
});

test('a paid-out by a cashier records the approving manager', async () => {
  const {serverStore} = await launchWithOpenDrawer();

  await submitMovement('Paid out');
  expect(serverStore.listRecords('cashMovement')).toEqual([]);
  await enterPin('1111');

  expect(screen.getByText('−$12.00')).toBeOnTheScreen();
  expect(serverStore.listRecords('cashMovement')).toMatchObject([
    {
      kind: 'paid_out',
      amountCents: 1200,
      reason: 'Milk',
      approvedById: getStaffMember(serverStore, 'Dana Rosen').id,
    },
  ]);
});

test('a movement requires an amount and a reason', async () => {
  await launchWithOpenDrawer();

  await pressButton('Paid in');
  await pressButton('Save paid in');

  expect(screen.getByText('Enter the amount.')).toBeOnTheScreen();
  expect(screen.getByText('Say what the cash is for.')).toBeOnTheScreen();
});

test('an offline paid-in and count survive a restart and then sync', async () => {
  const {platform, serverStore} = await launchWithOpenDrawer();
  await setOnline(platform, false);
  await submitMovement('Paid in');
  await restartApp(platform);
  await unlockAs('cashier');

  await openSection('Home');
  await pressButton('Cash drawer');
  await pressButton('Count and close');
  await saveTotalCount('21200');
  await pressButton('Done');
  expect(screen.getByText('Balanced')).toBeOnTheScreen();

  await setOnline(platform, true);
  await advanceTime(1000);
  expect(serverStore.listRecords('drawerSession')).toMatchObject([
    {countedCents: 21_200},
  ]);
});

test('offers the previous float', async () => {
  const {serverStore} = await launchWithOpenDrawer();
  await pressButton('Count and close');
  await saveTotalCount('1');
  await pressButton('Done');

  await pressButton('Open drawer');
  await pressButton('Same as last time: $200.00');
  await pressButton('Open with $200.00');

  expect(serverStore.listRecords('drawerSession')).toMatchObject([
    {state: 'closed'},
    {state: 'open', floatCents: 20_000},
  ]);
});

test('a manager closes a drawer left open on another device', async () => {
  const {serverStore} = await launchWithOtherDrawer('manager');

  await pressButton('1 drawer not counted');
  await pressButton('Side window');
  await saveTotalCount('20000');

  expect(serverStore.listRecords('drawerSession')).toMatchObject([
    {state: 'closed', countedCents: 20_000},
  ]);
});

test('a cashier does not see the drawer of another device', async () => {
  await launchWithOtherDrawer('cashier');

  await pressButton('Cash drawer');

  expect(screen.getByText('Drawer is closed')).toBeOnTheScreen();
  expect(screen.queryByText('Side window')).toBeNull();
});
