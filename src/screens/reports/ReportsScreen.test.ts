import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {getTimestamp} from '../../../test/bakeBuilders';
import {buildPaidOrder} from '../../../test/builders';
import {
  createServerWithStore,
  startHeadlessDevice,
} from '../../../test/devices';
import {attachReportRoutes} from '../../../test/fakeServer/reportRoutes';
import {buildOrderRecords, buildSale} from '../../../test/orderBuilders';
import {launchApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  pressControl,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';
import {MINUTE_MS} from '../../domain/time';
import {saveRecords} from '../../features/records/thunks';

/** Coffees at 300: yesterday, Wednesday, and last Friday before and after 9:00. */
const PAST_SALE_TIMES = [
  getTimestamp('08:00', '2026-01-15'),
  getTimestamp('08:00', '2026-01-14'),
  getTimestamp('08:00', '2026-01-09'),
  getTimestamp('09:01', '2026-01-09'),
];

/** Today has one cash sale of 800 plus 71 tax. */
async function startDevice() {
  const server = createServerWithStore({
    records: buildOrderRecords(buildSale({})),
  });
  for (const paidAt of PAST_SALE_TIMES) {
    server.store!.addRecords(
      buildOrderRecords({...buildPaidOrder({paidAt}), state: 'completed'}),
      paidAt,
    );
  }
  attachReportRoutes(server);
  return {server, device: await startHeadlessDevice(server)};
}

async function launchHome(layout?: 'phone' | 'tablet') {
  const {server, device} = await startDevice();
  device.stop();
  await launchApp(device.platform, layout);
  await unlockAs('manager');
  return {server, platform: device.platform};
}

async function launchReports(layout?: 'phone' | 'tablet') {
  const app = await launchHome(layout);
  await pressButton('Reports');
  return app;
}

test.each(['tablet', 'phone'] as const)(
  'shows today’s figures on a %s',
  async layout => {
    await launchReports(layout);

    expectText('Court Street · all devices synced');
    expectLabel('Gross sales $8.00, Net $8.00');
    expectLabel('Tax $0.71, After refunds');
    expectLabel('Cash expected $8.71, No opening float');
    expectLabel('Bagel: 2 · $8.00');
    expectLabel('9 AM: $8.00. Last Friday: $3.00');
    expect(getButton('Next day')).toBeDisabled();
  },
);

test('offline it shows yesterday, and loads the day before on reconnecting', async () => {
  const {platform} = await launchReports();
  await setOnline(platform, false);

  await pressButton('Previous day');
  expectLabel('Gross sales $3.00, Net $3.00');

  await pressButton('Previous day');
  expectText('You’re offline');

  await setOnline(platform, true);
  expectLabel('Gross sales $3.00, Net $3.00');
});

test('compares an unfinished week with last week up to the same time', async () => {
  await launchReports();

  await pressControl('radio', 'Week');

  expectLabel('Gross sales $14.00, Net $14.00');
  expectText('367% above last week by now');
});

test('a report that failed to load can be retried', async () => {
  const {server} = await launchReports();
  server.routes['GET /reports/period'] = () => [500];
  await pressControl('radio', 'Month');
  expectText('Couldn’t load this report');

  attachReportRoutes(server);
  await pressButton('Try again');

  expectLabel('Gross sales $20.00, Net $20.00');
});

test('a picked date without sales shows the empty state', async () => {
  const {platform} = await launchReports();
  platform.datePicker.dateToPick = '2026-01-02';

  await pressButton('Fri, Jan 16, choose a date');

  expectText('Fri, Jan 2');
  expectText('No sales that day');
});

test('names a stale device only on dates that it may hold records of', async () => {
  const {server} = await launchHome();
  server.routes['GET /devices'] = () => [
    200,
    [{id: createId(), name: 'Patio', lastSyncedAt: getTimestamp('07:15')}],
  ];

  await openSection('Reports');
  expectText('Patio last synced Jan 16, 7:15 AM.');

  await pressButton('Previous day');
  expect(screen.queryByText(/Patio/)).toBeNull();
});

test('counts the stale devices when there are more than two', async () => {
  const {server} = await launchHome();
  server.routes['GET /devices'] = () => [
    200,
    ['Patio', 'Kitchen', 'Van'].map(name => ({
      id: createId(),
      name,
      lastSyncedAt: getTimestamp('07:15'),
    })),
  ];

  await openSection('Reports');

  expectText('3 devices have not synced lately. See All devices in Admin.');
});

test('counts a sale that is waiting to sync, and says so', async () => {
  const {device} = await startDevice();
  device.platform.setOnline(false);
  await device.dispatch(saveRecords(() => buildOrderRecords(buildPaidOrder())));
  device.stop();
  await launchApp(device.platform);
  await unlockAs('manager');

  await openSection('Reports');

  expectLabel('Gross sales $11.00, Net $11.00');
  expect(
    screen.getByText(/This device has 1 change waiting, already counted here/),
  ).toBeOnTheScreen();
});

test('lists the figures of a chart in a sheet', async () => {
  await launchReports();

  await pressButton('Figures: Sales by hour');

  expect(screen.getAllByText('Last Friday: $3.00')).toHaveLength(2);
});

test('Home follows last Friday’s sales minute by minute', async () => {
  await launchHome();
  expectLabel('Sales today $8.00, 167% above last Friday by now');

  await advanceTime(MINUTE_MS);

  expectLabel('Sales today $8.00, 33% above last Friday by now');
});

test('offline Home keeps its figures and drops the comparison', async () => {
  const {platform} = await launchHome();

  await setOnline(platform, false);

  expectLabel('Sales today $8.00, Before tax');
  expectLabel('Yesterday $3.00');
  expectLabel('Cash expected $8.71');
});
