import {createId} from '../ids';
import {addMilliseconds, MINUTE_MS, SECOND_MS} from '../time';
import type {ActionContext, BakeBatch, MenuItem} from '../types';

export const DEFAULT_OVEN_MINUTES = 15;
export const MAX_BAKE_QTY = 500;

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

/** Returns a name such as "24 Poppy". */
export function formatBakeName(qty: number, itemName = 'pieces'): string {
  return `${qty} ${itemName}`;
}

/** Returns "Boil 48", or "Bake 48" for a product that has no boil time. */
export function formatStartAction(item: MenuItem, qty: number): string {
  return `${item.boilSeconds > 0 ? 'Boil' : 'Bake'} ${qty}`;
}

export function getBakeDurationMs(item: MenuItem): number {
  return (
    item.boilSeconds * SECOND_MS +
    (item.ovenMinutes ?? DEFAULT_OVEN_MINUTES) * MINUTE_MS
  );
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

/** Starts the first step: the boil, or the oven for a product that has no boil time. */
export function startBake(bake: BakeBatch, context: ActionContext): BakeBatch {
  return bake.boilSeconds > 0
    ? startBoil(bake, context)
    : moveToOven(bake, context);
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

export function cancelBake(bake: BakeBatch, {now}: ActionContext): BakeBatch {
  return isBakeUnfinished(bake)
    ? {...bake, state: 'cancelled', cancelledAt: now}
    : bake;
}

export interface BakeTimer {
  startedAt: string;
  endsAt: string;
}

/** Returns the boil or oven timer, or null if the batch is not running. */
export function getBakeTimer(bake: BakeBatch): BakeTimer | null {
  if (bake.state === 'boiling' && bake.startedAt && bake.boilEndsAt) {
    return {startedAt: bake.startedAt, endsAt: bake.boilEndsAt};
  }
  if (bake.state === 'baking' && bake.ovenStartAt && bake.ovenEndsAt) {
    return {startedAt: bake.ovenStartAt, endsAt: bake.ovenEndsAt};
  }
  return null;
}

/** Adds a minute to the running timer. A timer that has ended gets a minute from `now`. */
export function extendBakeTimer(
  bake: BakeBatch,
  {now}: ActionContext,
): BakeBatch {
  const timer = getBakeTimer(bake);
  if (!timer) {
    return bake;
  }
  const endsAt = addMilliseconds(
    timer.endsAt > now ? timer.endsAt : now,
    MINUTE_MS,
  );
  return bake.state === 'boiling'
    ? {...bake, boilEndsAt: endsAt}
    : {...bake, ovenEndsAt: endsAt};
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
