import {
  cancelBake,
  isBakeUnfinished,
  moveToOven,
} from '../../../src/domain/production/bake';
import {
  countRemainingPieces,
  getRetardPhase,
  isDoughUnfinished,
} from '../../../src/domain/production/dough';
import type {BakeBatch, DoughState, MenuItem} from '../../../src/domain/types';
import {addBakeBatch, finishBakeBatch} from '../../../src/features/bake/thunks';
import {
  advanceDough,
  startDoughBatch,
} from '../../../src/features/dough/thunks';
import {selectBakedItems} from '../../../src/features/menu/selectors';
import {updateRecord} from '../../../src/features/records/thunks';
import {recordCount, recordWaste} from '../../../src/features/stock/thunks';
import {
  type Operation,
  type OperationContext,
  pickRecord,
  type WeightedOperation,
} from './Operation';

const DOUGH_STEPS: DoughState[] = [
  'mixed',
  'bulk_proof',
  'shaped',
  'retarding',
  'ready',
  'used',
];
const MAX_UNFINISHED_BATCH_COUNT = 8;

function pickBakedItem({device, random}: OperationContext): MenuItem {
  return random.pickSkewedItem(selectBakedItems(device.getState()));
}

const mixDough: Operation = async ({device, ledger, random, businessDate}) => {
  const recipe = pickRecord(random, device.listRecords('recipe'));
  const batches = device.listRecords('doughBatch').filter(isDoughUnfinished);
  if (!recipe || batches.length >= MAX_UNFINISHED_BATCH_COUNT) {
    return 'skipped';
  }
  const dough = await device.runInsert(
    'doughBatch',
    startDoughBatch(recipe, random.pickInteger(2000, 12_000)),
  );
  if (dough) {
    ledger.addValues('doughBatch', dough.id, {
      recipeId: recipe.id,
      businessDate,
    });
  }
};

const moveDoughBatch: Operation = async ({
  device,
  ledger,
  random,
  managerId,
}) => {
  const dough = pickRecord(
    random,
    device.listRecords('doughBatch').filter(isDoughUnfinished),
  );
  const isEarly =
    dough && getRetardPhase(dough, device.getAppTime()) === 'early';
  if (!dough || (isEarly && random.pickBoolean(0.7))) {
    return 'skipped';
  }
  const isDiscarded = random.pickBoolean(0.05);
  const toState = isDiscarded
    ? 'discarded'
    : DOUGH_STEPS[DOUGH_STEPS.indexOf(dough.state) + 1];
  const thunk = advanceDough(dough.id, toState, {
    ...(isDiscarded && {discardReason: 'other'}),
    ...(isEarly && {approvedById: managerId}),
  });
  if (
    await device.runSave(
      thunk,
      () => device.getRecord('doughBatch', dough.id)?.state === toState,
    )
  ) {
    ledger.addState('doughBatch', dough.id, toState);
  }
};

const addBake: Operation = async context => {
  const {device, ledger, random} = context;
  const bakes = device.listRecords('bakeBatch');
  const dough = pickRecord(
    random,
    device.listRecords('doughBatch').filter(({state}) => state === 'ready'),
  );
  const qty = Math.min(
    random.pickInteger(6, 48),
    dough ? countRemainingPieces(dough, bakes) : Infinity,
  );
  if (
    qty === 0 ||
    bakes.filter(isBakeUnfinished).length >= MAX_UNFINISHED_BATCH_COUNT
  ) {
    return 'skipped';
  }
  const item = pickBakedItem(context);
  const fields = {qty, doughBatchId: dough?.id ?? null};
  const status = random.pickItem(['planned', 'started'] as const);
  const bake = await device.runInsert(
    'bakeBatch',
    addBakeBatch(item, {...fields, approvedById: null}, status),
  );
  if (bake) {
    ledger.addValues('bakeBatch', bake.id, {...fields, itemId: item.id});
  }
};

const moveBakeBatch: Operation = async ({
  device,
  ledger,
  random,
  businessDate,
}) => {
  const bake = pickRecord(
    random,
    device.listRecords('bakeBatch').filter(isBakeUnfinished),
  );
  if (!bake) {
    return 'skipped';
  }
  const lostQty = random.pickInteger(0, Math.min(2, bake.qty));
  const thunks = {
    baking: updateRecord('bakeBatch', bake.id, moveToOven),
    cancelled: updateRecord('bakeBatch', bake.id, cancelBake),
    done: finishBakeBatch(bake.id, lostQty),
  } satisfies Partial<Record<BakeBatch['state'], unknown>>;
  const nextState = bake.state === 'baking' ? 'done' : 'baking';
  const toState = random.pickBoolean(0.08) ? 'cancelled' : nextState;
  if (
    await device.runSave(
      thunks[toState],
      () => device.getRecord('bakeBatch', bake.id)?.state === toState,
    )
  ) {
    ledger.addState('bakeBatch', bake.id, toState);
    if (toState === 'done') {
      ledger.addValues('bakeBatch', bake.id, {lostQty, businessDate});
    }
  }
};

const countStock: Operation = async context => {
  const {device, ledger, random, businessDate} = context;
  const itemId = pickBakedItem(context).id;
  const onHand = random.pickInteger(0, 120);
  const entry = await device.runInsert(
    'stockCount',
    recordCount(itemId, onHand),
  );
  if (entry) {
    ledger.addValues('stockCount', entry.id, {
      itemId,
      onHand,
      date: businessDate,
    });
  }
};

const logWaste: Operation = async context => {
  const {device, ledger, random, businessDate} = context;
  const itemId = pickBakedItem(context).id;
  const wasted = random.pickInteger(1, 6);
  const entry = await device.runInsert(
    'stockCount',
    recordWaste(itemId, wasted, 'dropped'),
  );
  if (entry) {
    ledger.addValues('stockCount', entry.id, {
      itemId,
      wasted,
      date: businessDate,
    });
  }
};

export const PRODUCTION_OPERATIONS: WeightedOperation[] = [
  [mixDough, 'baker', 2],
  [moveDoughBatch, 'baker', 7],
  [addBake, 'baker', 3],
  [moveBakeBatch, 'baker', 6],
  [countStock, 'baker', 2],
  [logWaste, 'baker', 2],
];
