import {
  buildCart,
  buildContext,
  buildPaidOrder,
  getTimeMinutesAgo,
} from '../../../test/builders';
import type {FakeStore} from '../../../test/fakeServer/FakeStore';
import {launchSignedInApp} from '../../../test/renderApp';
import {toggleDeviceSwitch} from '../../../test/sessionActions';
import {advanceTime, openSection} from '../../../test/userActions';
import {moveOnBoard} from '../../domain/orders/board';
import {sendToKitchen} from '../../domain/orders/kitchen';
import {createOrder} from '../../domain/orders/order';

async function openBoard() {
  const order = buildPaidOrder();
  const {platform, serverStore} = await launchSignedInApp({
    section: 'Orders',
    records: [{type: 'order', record: order}],
  });
  return {
    order,
    serverStore,
    playedSounds: platform.notifications.playedSounds,
  };
}

async function receiveOrder(serverStore: FakeStore, record = buildPaidOrder()) {
  serverStore.addRecords([{type: 'order', record}]);
  await advanceTime(0);
}

test('is silent for an order that is already on the board, also when it moves', async () => {
  const {order, serverStore, playedSounds} = await openBoard();

  await receiveOrder(
    serverStore,
    moveOnBoard(order, 'in_progress', buildContext()),
  );

  expect(playedSounds).toEqual([]);
});

test('plays once for a burst, and again for a later order', async () => {
  const {serverStore, playedSounds} = await openBoard();

  await receiveOrder(serverStore);
  await receiveOrder(serverStore);
  expect(playedSounds).toEqual(['orders']);

  await advanceTime(3000);
  await receiveOrder(serverStore);
  expect(playedSounds).toEqual(['orders', 'orders']);
});

test('plays for a scheduled order when it reaches the kitchen', async () => {
  const {serverStore, playedSounds} = await openBoard();
  const order = {...buildPaidOrder(), dueAt: getTimeMinutesAgo(-16)};

  await receiveOrder(serverStore, sendToKitchen(order, 15, buildContext()));
  await advanceTime(59_000);
  expect(playedSounds).toEqual([]);

  await advanceTime(1000);
  expect(playedSounds).toEqual(['orders']);
});

test('plays for a held order only once it is sent to the kitchen', async () => {
  const {serverStore, playedSounds} = await openBoard();
  const order = createOrder(buildCart(), '8.875', buildContext());

  await receiveOrder(serverStore, order);
  expect(playedSounds).toEqual([]);

  await receiveOrder(serverStore, sendToKitchen(order, 15, buildContext()));
  expect(playedSounds).toEqual(['orders']);
});

test('is silent for an order that arrives while another section is open', async () => {
  const {serverStore, playedSounds} = await openBoard();
  await openSection('Register');

  await receiveOrder(serverStore);
  await openSection('Orders');

  expect(playedSounds).toEqual([]);
});

test('is silent with its switch off', async () => {
  const {serverStore, playedSounds} = await openBoard();
  await toggleDeviceSwitch('New order sound');
  await openSection('Orders');

  await receiveOrder(serverStore);

  expect(playedSounds).toEqual([]);
});
