import {fireEvent, screen} from '@testing-library/react-native';
import {CATEGORY, COFFEE} from '../../../test/builders';
import {
  launchCheckout,
  queryQrCode,
  showQrCode,
} from '../../../test/checkoutActions';
import {restartApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  pressControl,
  setOnline,
  unlockAs,
} from '../../../test/userActions';

test('a capture completes the sale with its tip and clears the cart', async () => {
  const {server, getServerOrder} = await launchCheckout();
  await pressControl('radio', 'Online / QR');
  await pressControl('radio', '15% · $0.45');
  await pressButton('Show QR code');
  expect(screen.getByText('Scan to pay $3.72')).toBeOnTheScreen();

  server.payments.settlePayment('captured');
  await advanceTime(0);

  expect(screen.getByText('Paid online')).toBeOnTheScreen();
  expect(getServerOrder()).toMatchObject({
    state: 'paid',
    payments: [{amountCents: 327, tipCents: 45}],
  });
  await advanceTime(2000);
  expect(getButton('Charge $0.00')).toBeDisabled();
});

test('the poll finds a capture that no live update reports', async () => {
  const {server, serverStore} = await launchCheckout();
  await showQrCode();
  serverStore.changeListeners.clear();

  server.payments.settlePayment('captured');
  await advanceTime(3000);

  expect(screen.getByText('Paid online')).toBeOnTheScreen();
});

test('a capture completes an order with nothing to prepare', async () => {
  const {server, getServerOrder} = await launchCheckout({
    store: {autoCompleteOrders: true},
    menu: [
      {type: 'category', record: CATEGORY},
      {type: 'menuItem', record: {...COFFEE, madeToOrder: false}},
    ],
  });
  await showQrCode();

  server.payments.settlePayment('captured');
  await advanceTime(0);

  expect(getServerOrder().state).toBe('completed');
});

test('a captured part of a split leaves the rest due', async () => {
  const {server} = await launchCheckout();
  await pressButton('Split');
  await pressButton('3 ways');
  await showQrCode();

  server.payments.settlePayment('captured');
  await advanceTime(0);
  await pressButton('Next payment');

  expect(screen.getByText('Payment 2 of 3: $1.09')).toBeOnTheScreen();
});

test('a declined payment offers cash for the same order', async () => {
  const {server, serverStore} = await launchCheckout();
  await showQrCode();

  server.payments.settlePayment('failed');
  await advanceTime(0);
  expect(screen.getByText('Payment not completed')).toBeOnTheScreen();
  await pressButton('Pay with cash');
  await pressButton('Exact');

  expect(serverStore.listRecords('order')).toMatchObject([
    {
      state: 'paid',
      payments: [{status: 'failed'}, {method: 'cash', amountCents: 327}],
    },
  ]);
});

test('trying again after a decline creates a new payment', async () => {
  const {server} = await launchCheckout();
  await showQrCode();
  server.payments.settlePayment('failed');
  await advanceTime(0);

  await pressButton('Try again');

  expect(queryQrCode()).toBeOnTheScreen();
  expect(server.payments.listPayments()).toMatchObject([
    {status: 'failed'},
    {status: 'pending'},
  ]);
});

test('the tender is disabled offline, with the reason', async () => {
  const {platform} = await launchCheckout();

  await setOnline(platform, false);

  expect(
    screen.getByRole('radio', {name: 'Online / QR, No connection'}),
  ).toBeDisabled();
});

test.each([
  ['not_set_up', 'Online / QR is not set up'],
  ['down', 'The payment service is not answering.'],
] as const)(
  'a gateway that is %s is explained, with cash on offer',
  async (gatewayStatus, message) => {
    const {server} = await launchCheckout();
    server.payments.gatewayStatus = gatewayStatus;

    await showQrCode();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Pay with cash')).toBeEnabled();
  },
);

test('an order that the server rejects gets no QR code', async () => {
  const {serverStore} = await launchCheckout();
  serverStore.findRejectionReason = () => 'The total is wrong.';

  await showQrCode();

  expect(
    screen.getByText(/^The server did not accept this order/),
  ).toBeOnTheScreen();
});

test('a double tap creates one payment', async () => {
  const {server} = await launchCheckout();
  await pressControl('radio', 'Online / QR');

  fireEvent.press(getButton('Show QR code'));
  await pressButton('Show QR code');

  expect(server.payments.listPayments()).toHaveLength(1);
});

test('a retry after a lost response shows the first payment', async () => {
  const {server, serverStore} = await launchCheckout();
  serverStore.changeListeners.clear();
  const createPayment = server.routes['POST /payments'];
  server.routes['POST /payments'] = async request => {
    await createPayment(request);
    return [504];
  };
  await showQrCode();

  await pressButton('Try again');

  expect(queryQrCode()).toBeOnTheScreen();
  expect(server.payments.listPayments()).toHaveLength(1);
});

describe('after a restart', () => {
  async function restartWithPendingPayment() {
    const app = await launchCheckout();
    await showQrCode();
    await advanceTime(60_000);
    await restartApp(app.platform);
    await unlockAs('cashier');
    await openSection('Register');
    return app;
  }

  test('the pending payment is shown again with the time it has left', async () => {
    await restartWithPendingPayment();

    await pressButton(/^Charge/);

    expect(
      screen.getByText('Waiting for payment · 9:00 left'),
    ).toBeOnTheScreen();
  });

  test('a capture clears the cart without Checkout being open', async () => {
    const {server} = await restartWithPendingPayment();

    server.payments.settlePayment('captured');
    await advanceTime(0);

    expect(getButton('Charge $0.00')).toBeDisabled();
  });

  test('a payment for an outdated total is cancelled', async () => {
    const {server} = await restartWithPendingPayment();

    await pressButton(/^Coffee/);
    await pressButton(/^Charge/);

    expect(screen.getByLabelText('Still due $6.53')).toBeOnTheScreen();
    expect(server.payments.listPayments()).toMatchObject([{status: 'failed'}]);
  });
});

describe('cancelling', () => {
  test.each([
    ['button', 'Cancel QR payment'],
    ['button', 'Back'],
    ['radio', 'Card'],
    ['tab', 'Orders'],
  ] as const)(
    'the %s "%s" cancels the payment and leaves the order open',
    async (role, name) => {
      const {getServerOrder} = await launchCheckout();
      await showQrCode();

      await pressControl(role, name);

      expect(queryQrCode()).toBeNull();
      expect(getServerOrder()).toMatchObject({
        state: 'open',
        payments: [{status: 'failed'}],
      });
    },
  );

  test('a capture that precedes the cancellation completes the sale', async () => {
    const {server, serverStore} = await launchCheckout();
    await showQrCode();
    serverStore.changeListeners.clear();
    server.payments.settlePayment('captured');

    await pressControl('radio', 'Cash');

    expect(screen.getByText('Paid online')).toBeOnTheScreen();
  });

  test('cash is possible after a warning when the cancellation fails', async () => {
    const {platform} = await launchCheckout();
    await showQrCode();
    await setOnline(platform, false);

    await pressControl('radio', 'Cash');
    await pressButton('Switch anyway');
    await pressButton('Exact');

    expect(screen.getByText('Sale complete')).toBeOnTheScreen();
  });
});
