import {screen} from '@testing-library/react-native';
import {buildPaidOrder} from '../../../test/builders';
import {
  createServerWithStore,
  startHeadlessDevice,
} from '../../../test/devices';
import {attachOrderRoutes} from '../../../test/fakeServer/orderRoutes';
import {openRefundWithReason} from '../../../test/orderActions';
import {buildOrderRecords} from '../../../test/orderBuilders';
import {launchApp} from '../../../test/renderApp';
import {
  advanceTime,
  fillField,
  openSection,
  pressButton,
  setOnline,
  unlockAs,
} from '../../../test/userActions';

const DEBOUNCE_MS = 300;
const LAST_WEEK = '2026-01-09T14:00:00.000Z';

/** Today has Priya and Marco. Last week's three orders are only on the server, in pages of two. */
async function launchSearch(layout: 'phone' | 'tablet' = 'phone') {
  const server = createServerWithStore({
    records: buildOrderRecords(
      buildPaidOrder({customerName: 'Priya', customerPhone: '(718) 555-0123'}),
      {...buildPaidOrder({customerName: 'Marco'}), provisionalNumber: 3},
    ),
  });
  server.store!.addRecords(
    buildOrderRecords(
      ...['Ana', 'Wes', 'Priya S.'].map(customerName => ({
        ...buildPaidOrder({customerName, paidAt: LAST_WEEK}),
        state: 'completed' as const,
      })),
    ),
    LAST_WEEK,
  );
  attachOrderRoutes(server, 2);
  const device = await startHeadlessDevice(server);
  device.stop();
  await launchApp(device.platform, layout);
  await unlockAs('manager');
  await openSection('Orders');
  await pressButton('Find an order');
  return {server, platform: device.platform};
}

async function searchOrders(query: string) {
  await fillField('Number, name or phone', query);
  await advanceTime(DEBOUNCE_MS);
}

function listResults() {
  return screen.queryAllByText(/^#\d/).map(title => title.props.children);
}

test.each([
  [' #2 ', ['#2 Marco', '#2 Wes']],
  ['l3', ['#2 Marco']],
  ['priya', ['#1 Priya', '#3 Priya S.']],
  ['555 0123', ['#1 Priya']],
])('"%s" finds %j', async (query, expectedResults) => {
  await launchSearch();

  await searchOrders(query);

  expect(listResults()).toEqual(expectedResults);
});

test('says that nothing matches only after the server has answered', async () => {
  await launchSearch();

  await fillField('Number, name or phone', 'Zed');
  expect(screen.getByLabelText('Searching older orders')).toBeOnTheScreen();

  await advanceTime(DEBOUNCE_MS);
  expect(screen.getByText('No order matches “Zed”')).toBeOnTheScreen();
});

test('a tablet shows the chosen order beside the results', async () => {
  await launchSearch('tablet');

  await pressButton('#2 Marco');
  await pressButton('#1 Priya');

  expect(screen.getByText(/^Order #/)).toHaveTextContent('Order #1');
  expect(listResults()).toEqual(['#2 Marco', '#1 Priya']);
});

test('older orders load page by page', async () => {
  await launchSearch();
  await advanceTime(DEBOUNCE_MS);
  expect(listResults()).toHaveLength(4);

  await pressButton('Show older orders');
  await advanceTime(DEBOUNCE_MS);

  expect(listResults()).toHaveLength(5);
  expect(screen.queryByText('Show older orders')).toBeNull();
});

test('offline it finds local orders, and adds older ones on reconnecting', async () => {
  const {platform} = await launchSearch();
  await setOnline(platform, false);

  await searchOrders('priya');
  expect(listResults()).toEqual(['#1 Priya']);
  expect(screen.getByText('Older orders need the network')).toBeOnTheScreen();

  await setOnline(platform, true);
  await advanceTime(DEBOUNCE_MS);
  expect(listResults()).toEqual(['#1 Priya', '#3 Priya S.']);
});

test('a server error keeps the local results and can be retried', async () => {
  const {server} = await launchSearch();
  server.routes['GET /orders'] = () => [500];

  await searchOrders('priya');
  expect(listResults()).toEqual(['#1 Priya']);
  expect(screen.getByText('Couldn’t load older orders')).toBeOnTheScreen();

  attachOrderRoutes(server);
  await pressButton('Try again');
  await advanceTime(DEBOUNCE_MS);
  expect(listResults()).toEqual(['#1 Priya', '#3 Priya S.']);
});

test('an order from last week is refunded on today’s date', async () => {
  const {server} = await launchSearch();
  await searchOrders('wes');

  await pressButton('#2 Wes');
  await openRefundWithReason();
  await pressButton('Refund $3.27');

  expect(
    server
      .store!.listRecords('order')
      .find(order => order.customerName === 'Wes'),
  ).toMatchObject({
    state: 'refunded',
    businessDate: '2026-01-09',
    refunds: [{amountCents: 327, businessDate: '2026-01-16'}],
  });
});
