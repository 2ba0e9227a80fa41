import {createId} from '../ids';
import {addMilliseconds, MINUTE_MS, SECOND_MS} from '../time';
import type {ActionContext, BakeBatch, MenuItem} from '../types';

export const DEFAULT_OVEN_MINUTES = 15;

type BakeFields = Pick<BakeBatch, 'qty'> &
  Partial<
    Pick<
      BakeBatch,
      'doughBatchId' | 'approvedById' | 'boilSeconds' | 'ovenMinutes'
    >
  >;

export function isBakeUnfinished({state}: BakeBatch): boolean {
  return state !== 'done' && state !== 'cancelled';
}

export function createBakeBatch(
  item: MenuItem,
  fields: BakeFields,
  context: ActionContext,
): BakeBatch {
  return {
    id: createId(),
    itemId: item.id,
    doughBatchId: null,
    lostQty: 0,
    state: 'planned',
    businessDate: context.businessDate,
    staffId: context.staffId,
    approvedById: null,
    boilSeconds: item.boilSeconds,
    ovenMinutes: item.ovenMinutes ?? DEFAULT_OVEN_MINUTES,
    boilEndsAt: null,
    ovenEndsAt: null,
    createdAt: context.now,
    startedAt: null,
    ovenStartAt: null,
    doneAt: null,
    cancelledAt: null,
    ...fields,
  };
}

// Each step returns `bake` itself if the batch is already past it.

export function startBoil(bake: BakeBatch, {now}: ActionContext): BakeBatch {
  return bake.state === 'planned'
    ? {
        ...bake,
        state: 'boiling',
        startedAt: now,
        boilEndsAt: addMilliseconds(now, bake.boilSeconds * SECOND_MS),
      }
    : bake;
}

export function moveToOven(bake: BakeBatch, {now}: ActionContext): BakeBatch {
  return bake.state === 'planned' || bake.state === 'boiling'
    ? {
        ...bake,
        state: 'baking',
        startedAt: bake.startedAt ?? now,
        ovenStartAt: now,
        ovenEndsAt: addMilliseconds(now, bake.ovenMinutes * MINUTE_MS),
      }
    : bake;
}

export function finishBake(
  bake: BakeBatch,
  lostQty: number,
  {now, businessDate}: ActionContext,
): BakeBatch {
  return bake.state === 'done'
    ? bake
    : {...bake, state: 'done', doneAt: now, businessDate, lostQty};
}

/** Returns when a running batch should leave the oven, or null if it is not running. */
export function getExpectedDoneTime({
  state,
  boilEndsAt,
  ovenEndsAt,
  ovenMinutes,
}: BakeBatch): string | null {
  if (state === 'boiling' && boilEndsAt) {
    return addMilliseconds(boilEndsAt, ovenMinutes * MINUTE_MS);
  }
  return state === 'baking' ? ovenEndsAt : null;
}
