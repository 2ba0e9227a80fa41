import {screen} from '@testing-library/react-native';
import {launchBakePlan} from '../../../test/bakeActions';
import {buildCountRecord} from '../../../test/bakeBuilders';
import {buildPaidOrder} from '../../../test/builders';
import {buildOpenOrder, buildOrderRecords} from '../../../test/orderBuilders';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {addCashierShifts, saveTotalCount} from '../../../test/shiftActions';
import {buildDrawerSession} from '../../../test/shiftBuilders';
import {
  pressButton,
  pressControl,
  pressDigits,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import type {Order, TypedRecord} from '../../domain/types';

/** Opens Close day in a store that has one open drawer. */
async function launchCloseDay(...orders: Order[]) {
  const records: TypedRecord[] = [
    {type: 'drawerSession', record: buildDrawerSession()},
    ...buildOrderRecords(...orders),
  ];
  const app = await launchSignedInApp({records, layout: 'phone'});
  await pressButton('Close day');
  return app;
}

test('hands off paid orders, but neither unpaid ones nor later pickups', async () => {
  const {serverStore} = await launchCloseDay(
    buildPaidOrder(),
    buildOpenOrder(),
    buildPaidOrder({dueAt: '2026-01-16T19:00:00.000Z'}),
    buildPaidOrder({dueAt: '2026-01-17T13:00:00.000Z'}),
  );
  expect(screen.getByText('3 unfinished orders')).toBeOnTheScreen();

  await pressButton('Hand off 1 paid order');
  await pressButton('Hand off');

  expect(serverStore.listRecords('order').map(order => order.state)).toEqual([
    'completed',
    'open',
    'paid',
    'paid',
  ]);
});

test('resumes at the first pending step after an offline restart', async () => {
  const {platform} = await launchCloseDay(buildPaidOrder());
  await setOnline(platform, false);
  await pressButton('Hand off 1 paid order');
  await pressButton('Hand off');

  await restartApp(platform);
  await unlockAs('manager');
  await pressButton('Close day');

  expect(screen.getByText('1 drawer to count')).toBeOnTheScreen();
});

/** Opens Close day with 40 Plain on the shelf and no other step pending. */
async function launchWithLeftovers() {
  await launchBakePlan([buildCountRecord(40, '07:00')], {
    role: 'manager',
    section: 'Home',
  });
  await pressButton('Close day');
}

test('the summary leads to the leftovers', async () => {
  await launchWithLeftovers();

  await pressButton('Leftovers');

  expect(screen.getByText('40 left on the shelf')).toBeOnTheScreen();
});

test('a count corrects the leftovers', async () => {
  await launchWithLeftovers();
  await pressControl('radio', /^Leftovers/);

  await pressButton('Plain');
  await pressDigits('5');
  await pressButton('Save count');

  expect(screen.getByText('5 left on the shelf')).toBeOnTheScreen();
});

test('clocks everyone out as a correction, but does not end a missed entry', async () => {
  const {serverStore} = await launchCloseDay();
  await addCashierShifts(serverStore, ['15T06:00', null], ['16T06:00', null]);
  await pressButton('Next: Staff');

  await pressButton('Clock everyone out now');
  await pressButton('Clock out');

  expect(screen.getByText('Sam Okafor didn’t clock out')).toBeOnTheScreen();
  expect(serverStore.listRecords('timeEntry')).toMatchObject([
    {clockOutAt: null},
    {
      clockOutAt: '2026-01-16T14:00:01.000Z',
      correctionReason: 'Clocked out at closing',
    },
  ]);
});

test('the summary leads back to a skipped step, and then shows its result', async () => {
  await launchCloseDay({...buildPaidOrder(), state: 'completed'});
  await pressControl('radio', /^Summary/);

  await pressButton('Drawer');
  await pressButton('Removed device');
  await saveTotalCount('19900');
  await pressButton('Done');
  await pressControl('radio', /^Summary/);

  expect(
    screen.getByText('The counter is closed for the day'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Net sales $3.00, 1 order')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Drawer $199.00, $1.00 short'),
  ).toBeOnTheScreen();
});
