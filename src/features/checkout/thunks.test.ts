import {COFFEE} from '../../../test/builders';
import {
  createServerWithStore,
  startHeadlessDevice,
} from '../../../test/devices';
import {createId} from '../../domain/ids';
import {createLine} from '../../domain/orders/cart';
import type {Tender} from '../../domain/orders/payments';
import {selectCart} from '../cart/selectors';
import {lineAdded} from '../cart/slice';
import {selectRequiredRecord} from '../records/selectors';
import {takePayment} from './thunks';

async function startCheckout() {
  const device = await startHeadlessDevice(createServerWithStore());
  device.dispatch(lineAdded(createLine(COFFEE)));
  const {orderId} = selectCart(device.getState());
  return {
    device,
    payTender: (tender: Tender) =>
      device.dispatch(takePayment({orderId, source: 'cart'}, tender)),
    getOrder: () => selectRequiredRecord(device.getState(), 'order', orderId),
  };
}

function buildCardTender(amountCents: number): Tender {
  return {
    id: createId(),
    method: 'card',
    amountCents,
    tipCents: 0,
    tenderedCents: null,
  };
}

test('records a repeated part payment once', async () => {
  const {payTender, getOrder} = await startCheckout();
  const tender = buildCardTender(100);

  await Promise.all([payTender(tender), payTender(tender)]);

  expect(getOrder()).toMatchObject({
    state: 'open',
    payments: [{amountCents: 100}],
  });
});

test('adds no payment to an order that is already paid', async () => {
  const {payTender, getOrder} = await startCheckout();

  await Promise.all([
    payTender(buildCardTender(327)),
    payTender(buildCardTender(327)),
  ]);

  expect(getOrder().payments).toHaveLength(1);
});

test('clears the cart with the last part, and not before', async () => {
  const {device, payTender} = await startCheckout();

  await payTender(buildCardTender(100));
  expect(selectCart(device.getState()).lines).toHaveLength(1);
  await payTender(buildCardTender(227));

  expect(selectCart(device.getState()).lines).toEqual([]);
});
