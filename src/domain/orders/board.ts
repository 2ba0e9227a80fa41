import {calculateMedian, groupBy, sortBy} from '../collections';
import {addMilliseconds, getElapsedMs, MINUTE_MS} from '../time';
import type {ActionContext, Order} from '../types';
import {getKitchenTime, getReadyTime, moveKitchenState} from './kitchen';
import {getStateTime, isUnfinished, moveOrder} from './order';

export const BOARD_STATES = [
  'paid',
  'in_progress',
  'ready',
  'completed',
] as const;
export type BoardState = (typeof BOARD_STATES)[number];
export type BoardColumns = Record<BoardState, Order[]>;

interface BoardMove {
  toState: BoardState;
  label: string;
}

const BOARD_MOVES: Record<BoardState, BoardMove | null> = {
  paid: {toState: 'in_progress', label: 'Start'},
  in_progress: {toState: 'ready', label: 'Mark ready'},
  ready: {toState: 'completed', label: 'Hand off'},
  completed: null,
};

const UNPAID_BOARD_STATES: Record<Order['kitchenState'], BoardState | null> = {
  unsent: null,
  queued: 'paid',
  in_progress: 'in_progress',
  ready: 'ready',
};

/** Returns the order's column, or null for a held, voided or refunded order. */
export function getBoardState(order: Order): BoardState | null {
  return order.state === 'open'
    ? UNPAID_BOARD_STATES[order.kitchenState]
    : (BOARD_STATES.find(state => state === order.state) ?? null);
}

export function getBoardMove(order: Order): BoardMove | null {
  const state = getBoardState(order);
  return state && BOARD_MOVES[state];
}

/**
 * Moves the order forward to the column `toState`. Returns `order` itself if it is
 * not on the board, or if the move would complete it unpaid.
 */
export function moveOnBoard(
  order: Order,
  toState: BoardState,
  context: ActionContext,
): Order {
  if (getBoardState(order) === null) {
    return order;
  }
  if (order.state !== 'open') {
    return moveOrder(order, toState, context);
  }
  return toState === 'in_progress' || toState === 'ready'
    ? moveKitchenState(order, toState, context)
    : order;
}

/** Returns the time from which the order's age runs. */
export function getWaitStart(order: Order): string {
  return getKitchenTime(order) ?? order.createdAt;
}

export function getCompletionTime(order: Order): string {
  return getStateTime(order, 'completed') ?? order.createdAt;
}

/** Whether the order has a due time, has not reached the kitchen and was not started early. */
export function isScheduled(order: Order, now: string): boolean {
  return (
    order.dueAt !== null &&
    getBoardState(order) === 'paid' &&
    getWaitStart(order) > now
  );
}

/** Returns the time after which the order is late, which is never before it is due. */
export function getLateTime(order: Order, lateThresholdMin: number): string {
  const thresholdAt = addMilliseconds(
    getWaitStart(order),
    lateThresholdMin * MINUTE_MS,
  );
  return order.dueAt && order.dueAt > thresholdAt ? order.dueAt : thresholdAt;
}

export function isLate(
  order: Order,
  lateThresholdMin: number,
  now: string,
): boolean {
  return isUnfinished(order) && now > getLateTime(order, lateThresholdMin);
}

/**
 * Unfinished orders of any date are listed oldest first, so scheduled ones end the
 * first column. Orders completed since `dayStart` are listed newest first.
 */
export function buildBoardColumns(
  orders: Order[],
  dayStart: string,
): BoardColumns {
  const ordersByState = groupBy(orders, getBoardState);
  const listOldestFirst = (state: BoardState) =>
    sortBy(ordersByState.get(state) ?? [], getWaitStart);
  const completedToday = (ordersByState.get('completed') ?? []).filter(
    order => getCompletionTime(order) >= dayStart,
  );
  return {
    paid: listOldestFirst('paid'),
    in_progress: listOldestFirst('in_progress'),
    ready: listOldestFirst('ready'),
    completed: sortBy(completedToday, getCompletionTime).reverse(),
  };
}

/** Returns the median wait of unscheduled orders until ready, or null if none has become ready. */
export function calculateTypicalWaitMinutes(orders: Order[]): number | null {
  const waitsMs = orders.flatMap(order => {
    const readyAt = getReadyTime(order);
    return readyAt && order.dueAt === null
      ? [Math.max(0, getElapsedMs(getWaitStart(order), readyAt))]
      : [];
  });
  const medianMs = calculateMedian(waitsMs);
  return medianMs === null ? null : Math.round(medianMs / MINUTE_MS);
}

/** Returns the orders that are not completed, oldest first. */
export function listOpenOrders(columns: BoardColumns): Order[] {
  return sortBy(
    [...columns.paid, ...columns.in_progress, ...columns.ready],
    getWaitStart,
  );
}
