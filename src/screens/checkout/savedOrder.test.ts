import {screen} from '@testing-library/react-native';
import {payWithCash} from '../../../dev/headless/payWithCash';
import {BAGEL, buildCart, buildContext} from '../../../test/builders';
import {showQrCode} from '../../../test/checkoutActions';
import {launchSignedInApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
} from '../../../test/userActions';
import {createLine} from '../../domain/orders/cart';
import {createOrder, moveOrder} from '../../domain/orders/order';
import type {Order} from '../../domain/types';

/** Starts the hand-off of an unpaid order of 272 cents while the cart holds a coffee. */
async function launchHandOff() {
  const context = buildContext();
  const order: Order = {
    ...createOrder(buildCart({lines: [createLine(BAGEL)]}), '8.875', context),
    kitchenState: 'ready',
    kitchenAt: context.now,
  };
  const app = await launchSignedInApp({
    role: 'cashier',
    section: 'Register',
    records: [{type: 'order', record: order}],
  });
  await pressButton('Coffee');
  await openSection('Orders');
  await pressButton(/^(Take payment|Hand off).* #1$/);
  return {...app, order};
}

test('paying at hand-off completes the order and leaves the cart alone', async () => {
  const {serverStore} = await launchHandOff();

  await pressButton('Exact');

  expect(serverStore.listRecords('order')).toMatchObject([
    {
      payments: [{amountCents: 272}],
      events: [
        {toState: 'paid'},
        {toState: 'in_progress'},
        {toState: 'ready'},
        {toState: 'completed'},
      ],
    },
  ]);
  await openSection('Register');
  expect(getButton('Charge $3.27')).toBeEnabled();
});

test('a QR capture at hand-off completes the order', async () => {
  const {server, serverStore} = await launchHandOff();
  await showQrCode();

  server.payments.settlePayment('captured');
  await advanceTime(0);

  expect(serverStore.listRecords('order')[0].state).toBe('completed');
});

test('an order that another device pays takes no second payment', async () => {
  const {serverStore, order} = await launchHandOff();

  serverStore.addRecords([
    {type: 'order', record: payWithCash(order, 272, buildContext())},
  ]);
  await advanceTime(0);

  expect(screen.getByText('Order #1 is already paid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Exact'})).toBeNull();
});

test('an order that another device voids takes no payment', async () => {
  const {serverStore, order} = await launchHandOff();

  serverStore.addRecords([
    {type: 'order', record: moveOrder(order, 'voided', buildContext())},
  ]);
  await advanceTime(0);

  expect(screen.getByText('Order #1 was voided')).toBeOnTheScreen();
});
