import {screen} from '@testing-library/react-native';
import {payWithCash} from '../../../dev/headless/payWithCash';
import {BAGEL, buildCart, buildContext} from '../../../test/builders';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../test/registerFixtures';
import {restartApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';
import {addLine, createLine} from '../../domain/orders/cart';
import {sendToKitchen} from '../../domain/orders/kitchen';
import {createOrder, editOrder, moveOrder} from '../../domain/orders/order';
import {addPayment} from '../../domain/orders/payments';
import {convertOrderToCart} from '../../domain/orders/resumedCart';
import type {Order} from '../../domain/types';

/** Starts with Priya's coffee on hold, at a tax rate of 5%. */
async function launchWithHeldOrder() {
  const record = createOrder(
    buildCart({customerName: 'Priya'}),
    '5.000',
    buildContext(),
  );
  const app = await launchRegister({records: [{type: 'order', record}]});
  async function updateRemotely(update: (order: Order) => Order) {
    const [order] = app.serverStore.listRecords('order');
    app.serverStore.addRecords([{type: 'order', record: update(order)}]);
    await advanceTime(0);
  }
  return {...app, updateRemotely};
}

async function openHeldOrder() {
  await pressButton(/^Unpaid/);
  await pressButton('#1 Priya');
}

function payOneDollar(order: Order): Order {
  return addPayment(
    order,
    {
      id: createId(),
      method: 'card',
      amountCents: 100,
      tipCents: 0,
      tenderedCents: null,
    },
    buildContext(),
  );
}

test('holding saves the cart as an open order that the kitchen does not get', async () => {
  const {serverStore} = await launchRegister({layout: 'phone'});
  await pressButton('Coffee');
  await pressButton('View order');

  await chooseOrderOption('Hold order');

  expect(getButton('Unpaid · 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('View order')).toBeNull();
  expect(serverStore.listRecords('order')).toMatchObject([
    {state: 'open', kitchenState: 'unsent'},
  ]);
});

test('an order held offline gets a provisional number', async () => {
  const {platform} = await launchRegister();
  await setOnline(platform, false);
  await pressButton('Coffee');

  await chooseOrderOption('Hold order');
  await pressButton('Unpaid · 1');

  expect(getButton('L1 · Takeout')).toBeOnTheScreen();
});

test('a resumed order is paid once, at its own tax rate', async () => {
  const {serverStore} = await launchWithHeldOrder();
  await openHeldOrder();
  await pressButton('Coffee');

  await pressButton('Charge $6.30');
  await pressButton(/^Exact/);
  await openSection('Register');

  expect(serverStore.listRecords('order')).toMatchObject([
    {state: 'paid', taxRatePct: '5.000', totalCents: 630},
  ]);
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  expect(screen.queryByText(/already paid/)).toBeNull();
});

test('resuming puts the current cart on hold', async () => {
  const {serverStore} = await launchWithHeldOrder();
  await pressButton('Plain');

  await openHeldOrder();

  expect(screen.getByText('Order #1')).toBeOnTheScreen();
  expect(serverStore.listRecords('order')[1]).toMatchObject({
    state: 'open',
    lines: [{nameSnapshot: 'Plain'}],
  });
});

test('the current cart stays if it cannot be put on hold', async () => {
  const {platform} = await launchWithHeldOrder();
  await pressButton('Plain');
  await advanceTime(10);
  platform.storage.isFull = true;

  await openHeldOrder();

  expect(screen.getByText('Order not opened')).toBeOnTheScreen();
  expect(getButton('1 × Plain')).toBeOnTheScreen();
});

test('holding an unchanged order again records no edit', async () => {
  const {serverStore} = await launchWithHeldOrder();
  await openHeldOrder();

  await pressButton('Hold again');

  expect(serverStore.listRecords('order')[0].editIds).toHaveLength(1);
});

test('an order in the kitchen keeps its arrival time when it is edited', async () => {
  const {serverStore} = await launchWithHeldOrder();
  await openHeldOrder();
  await chooseOrderOption('Send to kitchen');
  await advanceTime(60_000);

  await openHeldOrder();
  await pressButton('Coffee');
  await pressButton('Save changes');

  expect(serverStore.listRecords('order')).toMatchObject([
    {
      state: 'open',
      kitchenState: 'queued',
      kitchenAt: expect.stringMatching('^2026-01-16T14:00:00'),
      lines: [{qty: 2}],
    },
  ]);
});

test('changing an order that the kitchen has started shows a warning', async () => {
  const {updateRemotely} = await launchWithHeldOrder();
  await updateRemotely(order => ({
    ...sendToKitchen(order, 30, buildContext()),
    kitchenState: 'ready',
  }));
  await openHeldOrder();
  expect(screen.queryByText('Tell the kitchen what changed')).toBeNull();

  await pressButton('Coffee');

  expect(screen.getByText('Tell the kitchen what changed')).toBeOnTheScreen();
});

test('closing a resumed order without saving leaves it as it was', async () => {
  const {serverStore} = await launchWithHeldOrder();
  await openHeldOrder();
  await pressButton('Coffee');

  await chooseOrderOption('Close without saving');
  await pressButton('Discard');

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  expect(serverStore.listRecords('order')).toMatchObject([
    {state: 'open', lines: [{qty: 1}]},
  ]);
});

test('a resumed cart and its edits survive a restart', async () => {
  const {platform} = await launchWithHeldOrder();
  await openHeldOrder();
  await pressButton('Coffee');

  await restartApp(platform);
  await unlockAs('cashier');
  await openSection('Register');

  expect(screen.getByText('Order #1')).toBeOnTheScreen();
  expect(getButton('2 × Coffee')).toBeOnTheScreen();
});

test('an edit from another device merges with the edits in the cart', async () => {
  const {serverStore, updateRemotely} = await launchWithHeldOrder();
  await openHeldOrder();
  await pressButton('Plain');

  await updateRemotely(order =>
    editOrder(
      order,
      addLine(convertOrderToCart(order), createLine(BAGEL)),
      buildContext(),
    ),
  );

  expect(
    screen.getByText('This order was changed on another device'),
  ).toBeOnTheScreen();
  await pressButton('Hold again');
  const [{lines, editIds}] = serverStore.listRecords('order');
  expect(lines.map(line => line.nameSnapshot)).toEqual([
    'Coffee',
    'Bagel',
    'Plain',
  ]);
  expect(editIds).toHaveLength(3);
});

test.each([
  [
    'Order #1 is already paid',
    (order: Order) => payWithCash(order, 315, buildContext()),
  ],
  [
    'Order #1 was voided',
    (order: Order) => moveOrder(order, 'voided', buildContext()),
  ],
  ['Order #1 is partly paid. Finish it under Unpaid.', payOneDollar],
])(
  'after "%s", only the added line stays in the cart',
  async (message, update) => {
    const {updateRemotely} = await launchWithHeldOrder();
    await openHeldOrder();
    await pressButton('Plain');

    await updateRemotely(update);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('New order')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subtotal $2.50')).toBeOnTheScreen();
  },
);

test('a partly paid order opens in Checkout for its balance', async () => {
  const {serverStore, updateRemotely} = await launchWithHeldOrder();
  await updateRemotely(payOneDollar);

  await openHeldOrder();
  await pressButton(/^Exact/);

  expect(
    serverStore
      .listRecords('order')[0]
      .payments.map(payment => payment.amountCents)
      .sort(),
  ).toEqual([100, 215]);
});
