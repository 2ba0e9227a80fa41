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
import type {AppThunk} from '../../../src/features/reduxStore';
import {recordCount, recordWaste} from '../../../src/features/stock/thunks';
import {
  listCandidates,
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

export const addBake: Operation = async context => {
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

function pickBake(
  context: OperationContext,
  states: BakeBatch['state'][],
): BakeBatch | undefined {
  return pickRecord(
    context.random,
    listCandidates(context, 'bakeBatch').filter(({state}) =>
      states.includes(state),
    ),
  );
}

/** Runs `thunk`, and returns whether it moved the batch to `toState`. */
async function moveBake(
  {device, ledger}: OperationContext,
  bakeId: string,
  toState: BakeBatch['state'],
  thunk: AppThunk,
): Promise<boolean> {
  const isMoved = () =>
    device.getRecord('bakeBatch', bakeId)?.state === toState;
  const wasMoved = await device.runSave(thunk, isMoved);
  if (wasMoved) {
    ledger.addState('bakeBatch', bakeId, toState);
  }
  return wasMoved;
}

export const loadOven: Operation = async context => {
  const bake = pickBake(context, ['planned', 'boiling']);
  if (!bake) {
    return 'skipped';
  }
  const thunk = updateRecord('bakeBatch', bake.id, moveToOven);
  await moveBake(context, bake.id, 'baking', thunk);
};

export const unloadOven: Operation = async context => {
  const {ledger, random, businessDate} = context;
  const bake = pickBake(context, ['baking']);
  if (!bake) {
    return 'skipped';
  }
  const lostQty = random.pickInteger(0, Math.min(5, bake.qty));
  const thunk = finishBakeBatch(bake.id, lostQty);
  if (await moveBake(context, bake.id, 'done', thunk)) {
    ledger.addValues('bakeBatch', bake.id, {lostQty, businessDate});
  }
};

export const cancelBakeBatch: Operation = async context => {
  const bake = pickBake(context, ['planned', 'boiling', 'baking']);
  if (!bake) {
    return 'skipped';
  }
  const thunk = updateRecord('bakeBatch', bake.id, cancelBake);
  await moveBake(context, bake.id, 'cancelled', thunk);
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
  [loadOven, 'baker', 3],
  [unloadOven, 'baker', 3],
  [cancelBakeBatch, 'baker', 1],
  [countStock, 'baker', 2],
  [logWaste, 'baker', 2],
];
