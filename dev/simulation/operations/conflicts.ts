/** Two devices change one version of a record. By chance alone, a short run has few such conflicts. */
import {sumBy} from '../../../src/domain/collections';
import type {ConfirmedRecord} from '../../../src/domain/types';
import {cacheConfirmedRecords} from '../../../src/features/records/thunks';
import {fetchOrderPage} from '../../../src/services/ordersApi';
import type {SimulatedDevice} from '../devices/SimulatedDevice';
import type {Operation, OperationContext, WeightedOperation} from './Operation';
import {addBake, cancelBakeBatch, loadOven, unloadOven} from './production';
import {refundOrder} from './refunds';
import {
  editHeldOrder,
  holdOrder,
  moveBoardCard,
  payHeldOrder,
  sellOrder,
  voidHeldOrder,
} from './selling';

const CONFLICT_INTERVAL_MS = 1000;

interface Conflict {
  /** The first creates the record, and the others move it on. */
  setup: Operation[];
  earlier: Operation;
  later: Operation;
}

async function syncInOrder(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    device.network.hasFaults = false;
    await device.runSyncCycle();
    device.network.hasFaults = true;
  }
}

async function runConflict(
  {device, devices, ledger, random, run, runStep}: OperationContext,
  {setup: [createRecord, ...moves], earlier, later}: Conflict,
): ReturnType<Operation> {
  const otherDevice = random.pickItem(
    devices.filter(other => other !== device),
  );
  const pair = [device, otherDevice];
  if (
    pair.some(({platform}) => !platform.isOnline || platform.storage.isFull)
  ) {
    return 'skipped';
  }
  const knownKeys = new Set(ledger.entries.keys());
  const result = await runStep(createRecord, device);
  const recordId = [...ledger.entries.keys()]
    .find(key => !knownKeys.has(key))
    ?.split('/')[1];
  if (!recordId) {
    return result;
  }
  for (const move of moves) {
    await runStep(move, device, recordId);
  }
  await syncInOrder(pair);
  await runStep(earlier, device, recordId);
  run.nowMs += CONFLICT_INTERVAL_MS;
  await runStep(later, otherDevice, recordId);
  await syncInOrder(random.pickBoolean(0.5) ? pair : pair.reverse());
}

const payAndEditOrder: Operation = context =>
  runConflict(context, {
    setup: [holdOrder],
    earlier: payHeldOrder,
    later: editHeldOrder,
  });

const payAndVoidOrder: Operation = context =>
  runConflict(context, {
    setup: [holdOrder],
    earlier: payHeldOrder,
    later: voidHeldOrder,
  });

const payOrderTwice: Operation = context =>
  runConflict(context, {
    setup: [holdOrder],
    earlier: payHeldOrder,
    later: payHeldOrder,
  });

const editOrderTwice: Operation = context =>
  runConflict(context, {
    setup: [holdOrder],
    earlier: editHeldOrder,
    later: editHeldOrder,
  });

const moveCardTwice: Operation = context =>
  runConflict(context, {
    setup: [sellOrder],
    earlier: moveBoardCard,
    later: moveBoardCard,
  });

const refundOrderTwice: Operation = context =>
  runConflict(context, {
    setup: [sellOrder],
    earlier: refundOrder,
    later: refundOrder,
  });

const finishBakeTwice: Operation = context =>
  runConflict(context, {
    setup: [addBake, loadOven],
    earlier: unloadOven,
    later: unloadOven,
  });

const finishAndCancelBake: Operation = context =>
  runConflict(context, {
    setup: [addBake, loadOven],
    earlier: unloadOven,
    later: cancelBakeBatch,
  });

/** The results of an order search arrive after a card has moved and synced, and must not undo that. */
const searchAndMoveCard: Operation = async ({device, runStep}) => {
  const countEvents = () =>
    sumBy(device.listRecords('order'), order => order.events.length);
  let results: ConfirmedRecord[] = [];
  await syncInOrder([device]);
  await device.runThunk(async (_dispatch, _getState, {api}) => {
    results = (await fetchOrderPage(api, {})).records;
  });
  if (
    results.length === 0 ||
    (await runStep(moveBoardCard, device)) === 'skipped'
  ) {
    return 'skipped';
  }
  await syncInOrder([device]);
  const eventCount = countEvents();
  await device.runThunk(
    cacheConfirmedRecords(
      // The checks no longer know the orders that the devices have pruned.
      results.filter(({record}) => device.getRecord('order', record.id)),
    ),
  );
  if (countEvents() < eventCount) {
    device.reportViolation(
      'agreement',
      'a stale search result moved an order back',
    );
  }
};

export const CONFLICT_OPERATIONS: WeightedOperation[] = [
  [payAndEditOrder, 'cashier', 1],
  [payAndVoidOrder, 'cashier', 1],
  [payOrderTwice, 'cashier', 1],
  [editOrderTwice, 'cashier', 1],
  [moveCardTwice, 'cashier', 1],
  [refundOrderTwice, 'cashier', 1],
  [searchAndMoveCard, 'cashier', 1],
  [finishBakeTwice, 'baker', 1],
  [finishAndCancelBake, 'baker', 1],
];
