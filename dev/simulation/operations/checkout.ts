/** The steps of taking a payment, which several operations share. */
import {createId} from '../../../src/domain/ids';
import {listPendingPayments} from '../../../src/domain/orders/onlinePayments';
import {
  calculateChangeCents,
  type Tender,
} from '../../../src/domain/orders/payments';
import {splitEvenly} from '../../../src/domain/orders/split';
import {selectCart} from '../../../src/features/cart/selectors';
import {
  abandonOnlinePayments,
  refreshOnlinePayment,
  startOnlinePayment,
} from '../../../src/features/checkout/onlinePaymentThunks';
import {
  type Bill,
  type CheckoutTarget,
  selectBill,
} from '../../../src/features/checkout/selectors';
import {takePayment} from '../../../src/features/checkout/thunks';
import type {Random} from '../../seed/Random';
import type {OrderContent} from '../Ledger';
import type {OperationContext, QrCode} from './Operation';

const QR_PROBABILITY = 0.03;
const SPLIT_PROBABILITY = 0.12;

function pickTipCents(random: Random): number {
  return random.pickBoolean(0.5) ? random.pickInteger(1, 400) : 0;
}

function buildTender(
  random: Random,
  amountCents: number,
  changeCents: number,
): Tender {
  const tipCents = pickTipCents(random);
  const method = random.pickItem(['cash', 'card'] as const);
  const tenderedCents =
    method === 'cash' ? amountCents + tipCents + changeCents : null;
  return {id: createId(), method, amountCents, tipCents, tenderedCents};
}

/** Returns whether the device's saved order has the lines of `content`. */
export function isContentSaved(
  {device}: OperationContext,
  orderId: string,
  content: OrderContent,
): boolean {
  const formatLines = (version?: OrderContent) =>
    version?.lines.map(line => `${line.id}×${line.qty}`).join();
  return (
    formatLines(device.getRecord('order', orderId)) === formatLines(content)
  );
}

async function payAtCounter(
  {device, ledger, random, businessDate}: OperationContext,
  target: CheckoutTarget,
  amountCents: number,
): Promise<boolean> {
  const changeCents = random.pickInteger(0, 500);
  const tender = buildTender(random, amountCents, changeCents);
  const findPayment = () =>
    device
      .getRecord('order', target.orderId)
      ?.payments.find(({id}) => id === tender.id);
  const tapCount = random.pickBoolean(0.1) ? 2 : 1;
  const wasSaved = await device.runSave(
    dispatch =>
      Promise.all(
        Array.from({length: tapCount}, () =>
          dispatch(takePayment(target, tender)),
        ),
      ),
    () => findPayment() !== undefined,
  );
  if (wasSaved) {
    ledger.addPayment(target.orderId, {...tender, businessDate});
  }
  const payment = findPayment();
  if (
    payment?.method === 'cash' &&
    calculateChangeCents(payment) !== changeCents
  ) {
    device.reportViolation(
      'money',
      `payment ${payment.id} does not give ${changeCents} cents of change`,
    );
  }
  return wasSaved;
}

/** Takes one payment or a split. Some customers leave before the last part. */
async function payInParts(
  context: OperationContext,
  target: CheckoutTarget,
  {dueCents}: Bill,
): Promise<void> {
  const {device, ledger, random} = context;
  const {launchCount} = device;
  const isInCart = () =>
    selectCart(device.getState()).orderId === target.orderId;
  const isSplit = dueCents > 100 && random.pickBoolean(SPLIT_PROBABILITY);
  const amounts = isSplit
    ? splitEvenly(dueCents, random.pickInteger(2, 3))
    : [dueCents];
  for (const [index, amountCents] of amounts.entries()) {
    if (index > 0 && random.pickBoolean(0.2)) {
      return;
    }
    if (!(await payAtCounter(context, target, amountCents))) {
      if (
        target.source === 'cart' &&
        device.launchCount === launchCount &&
        !isInCart()
      ) {
        device.reportViolation(
          'save',
          `unsaved order ${target.orderId} left the cart`,
        );
      }
      return;
    }
  }
  ledger.addState('order', target.orderId, 'paid');
  if (isInCart()) {
    device.reportViolation(
      'save',
      `paid order ${target.orderId} is still in the cart`,
    );
  }
}

export async function payQrCode(
  {server, ledger}: OperationContext,
  {orderId, payment}: QrCode,
): Promise<void> {
  if (await server.payAtGateway(payment.providerRef)) {
    ledger.addPayment(orderId, payment);
  }
}

/** Shows a QR code. The customer pays it now or later, or the cashier cancels it. */
async function payOnline(
  context: OperationContext,
  target: CheckoutTarget,
  {dueCents}: Bill,
): Promise<void> {
  const {device, random, unpaidQrCodes} = context;
  const {orderId} = target;
  const charge = {amountCents: dueCents, tipCents: pickTipCents(random)};
  const outcome = await device.runThunk(startOnlinePayment(target, charge));
  const payment = listPendingPayments(device.getRecord('order', orderId)).at(
    -1,
  );
  if (outcome !== 'confirmed' || !payment) {
    return;
  }
  if (random.pickBoolean(0.7)) {
    await payQrCode(context, {orderId, payment});
    await device.runThunk(refreshOnlinePayment(payment.id));
    return;
  }
  unpaidQrCodes.push({orderId, payment});
  if (random.pickBoolean(0.3)) {
    await device.runThunk(abandonOnlinePayments(orderId));
  }
}

export async function checkOut(
  context: OperationContext,
  target: CheckoutTarget,
): Promise<void> {
  const {device, ledger, random} = context;
  const bill = selectBill(device.getState(), target);
  // The app was killed before it had stored the cart.
  if (!bill) {
    return;
  }
  const isOnline = bill.dueCents > 0 && random.pickBoolean(QR_PROBABILITY);
  await (isOnline ? payOnline : payInParts)(context, target, bill);
  if (
    target.source === 'cart' &&
    isContentSaved(context, target.orderId, bill.content)
  ) {
    ledger.addOrderContent(target.orderId, bill.content);
  }
}
