import {getBoardMove} from '../../../src/domain/orders/board';
import {type Cart, createCart} from '../../../src/domain/orders/cart';
import {
  createCustomDiscount,
  createPresetDiscount,
} from '../../../src/domain/orders/discounts';
import {isOrderEditable} from '../../../src/domain/orders/resumedCart';
import {addMilliseconds} from '../../../src/domain/time';
import type {Discount, Order} from '../../../src/domain/types';
import {
  selectCart,
  selectCartTotals,
} from '../../../src/features/cart/selectors';
import {
  cartReplaced,
  lineAdded,
  lineRemoved,
} from '../../../src/features/cart/slice';
import {resumeOrder, saveCartUnpaid} from '../../../src/features/cart/thunks';
import {voidOrder} from '../../../src/features/orders/moneyThunks';
import {advanceOrder} from '../../../src/features/orders/thunks';
import {selectDiscountPresets} from '../../../src/features/menu/selectors';
import {buildRandomCart} from '../../seed/demoCart';
import {HOUR_MS} from '../RunState';
import {checkOut, isContentSaved, payQrCode} from './checkout';
import {
  listCandidates,
  type Operation,
  type OperationContext,
  pickRecord,
  type WeightedOperation,
} from './Operation';

/** Above this count, the kitchen skips steps, so that the board does not grow without bound. */
const MAX_BOARD_ORDER_COUNT = 30;

function pickDiscount({
  device,
  random,
  managerId,
}: OperationContext): Discount | null {
  if (!random.pickBoolean(0.1)) {
    return null;
  }
  return random.pickItem([
    createPresetDiscount(
      random.pickItem(selectDiscountPresets(device.getState())),
    ),
    createCustomDiscount(
      {kind: 'amount', value: random.pickInteger(1, 600)},
      managerId,
    ),
    createCustomDiscount(
      {kind: 'percent', value: random.pickItem([12_500, 33_333, 100_000])},
      managerId,
    ),
  ]);
}

/** Enters a new order in the register, lets the app store the cart, and returns the order's id. */
async function fillCart(
  context: OperationContext,
  fields: Partial<Cart> = {},
): Promise<string> {
  const {device, random} = context;
  const cart = buildRandomCart(device.getState(), random);
  const lines = cart.lines.map(line => ({
    ...line,
    discount: pickDiscount(context),
  }));
  device.dispatchAction(
    cartReplaced({...cart, lines, discount: pickDiscount(context), ...fields}),
  );
  await device.runDueTimers();
  return cart.orderId;
}

async function saveUnpaid(
  context: OperationContext,
  orderId: string,
): Promise<void> {
  const {device, ledger, random} = context;
  // The app was killed before it had stored the cart.
  if (selectCart(device.getState()).orderId !== orderId) {
    return;
  }
  const content = selectCartTotals(device.getState());
  const thunk = saveCartUnpaid({sendsToKitchen: random.pickBoolean(0.5)});
  if (
    await device.runSave(thunk, () => isContentSaved(context, orderId, content))
  ) {
    ledger.addOrderContent(orderId, content);
  }
}

function pickOrder(
  context: OperationContext,
  isMatch: (order: Order) => boolean,
): Order | undefined {
  return pickRecord(
    context.random,
    listCandidates(context, 'order').filter(isMatch),
  );
}

export const sellOrder: Operation = async context =>
  checkOut(context, {orderId: await fillCart(context), source: 'cart'});

export const holdOrder: Operation = async context =>
  saveUnpaid(context, await fillCart(context));

const scheduleOrder: Operation = async context => {
  const {device, random} = context;
  const dueAt = addMilliseconds(
    device.getAppTime(),
    random.pickInteger(1, 30) * HOUR_MS,
  );
  const orderId = await fillCart(context, {dueAt});
  await (random.pickBoolean(0.5)
    ? checkOut(context, {orderId, source: 'cart'})
    : saveUnpaid(context, orderId));
};

export const editHeldOrder: Operation = async context => {
  const {device, ledger, random} = context;
  const order = pickOrder(context, isOrderEditable);
  if (!order) {
    return 'skipped';
  }
  device.dispatchAction(cartReplaced(createCart()));
  await device.runThunk(resumeOrder(order.id));
  if (order.lines.length > 1 && random.pickBoolean(0.3)) {
    const lineId = random.pickItem(order.lines).id;
    device.dispatchAction(lineRemoved(lineId));
    ledger.addLineRemoval(order.id, lineId);
  } else {
    device.dispatchAction(
      lineAdded(buildRandomCart(device.getState(), random).lines[0]),
    );
  }
  await (random.pickBoolean(0.3)
    ? checkOut(context, {orderId: order.id, source: 'cart'})
    : saveUnpaid(context, order.id));
};

export const payHeldOrder: Operation = async context => {
  const order = pickOrder(context, ({state}) => state === 'open');
  if (!order) {
    return 'skipped';
  }
  await checkOut(context, {
    orderId: order.id,
    source: 'saved',
    isHandOff: order.kitchenState === 'ready',
  });
};

const payQrCodeLate: Operation = async context => {
  const qrCode = context.unpaidQrCodes.shift();
  return qrCode ? payQrCode(context, qrCode) : 'skipped';
};

export const voidHeldOrder: Operation = async context => {
  const {device, ledger, managerId} = context;
  const order = pickOrder(context, ({state}) => state === 'open');
  if (!order) {
    return 'skipped';
  }
  const isVoided = () =>
    device.getRecord('order', order.id)?.state === 'voided';
  if (await device.runSave(voidOrder(order.id, managerId), isVoided)) {
    ledger.addState('order', order.id, 'voided');
  }
};

function isMovable(order: Order): boolean {
  const move = getBoardMove(order);
  return (
    move !== null && (order.state !== 'open' || move.toState !== 'completed')
  );
}

export const moveBoardCard: Operation = async context => {
  const {device, ledger, random} = context;
  const orders = listCandidates(context, 'order').filter(isMovable);
  const order = pickRecord(random, orders);
  const move = order && getBoardMove(order);
  if (!order || !move) {
    return 'skipped';
  }
  const field = order.state === 'open' ? 'kitchenState' : 'state';
  const toState =
    field === 'state' && orders.length > MAX_BOARD_ORDER_COUNT
      ? 'completed'
      : move.toState;
  const isMoved = () =>
    device.getRecord('order', order.id)?.[field] === toState;
  if (await device.runSave(advanceOrder(order.id, toState), isMoved)) {
    ledger.addState(
      'order',
      order.id,
      field === 'state' ? toState : `kitchen_${toState}`,
    );
  }
};

export const SELLING_OPERATIONS: WeightedOperation[] = [
  [sellOrder, 'cashier', 20],
  [holdOrder, 'cashier', 5],
  [scheduleOrder, 'cashier', 2],
  [editHeldOrder, 'cashier', 4],
  [payHeldOrder, 'cashier', 7],
  [payQrCodeLate, 'cashier', 1],
  [voidHeldOrder, 'cashier', 2],
  [moveBoardCard, 'kitchen', 40],
];
