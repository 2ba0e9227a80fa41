import {calculateMedian, groupBy, sortBy} from '../collections';
import {getElapsedMs, MINUTE_MS} from '../time';
import type {Order, OrderState} from '../types';
import {getKitchenTime} from './kitchen';
import {getStateTime, isUnfinished} from './order';

export const BOARD_STATES = [
  'paid',
  'in_progress',
  'ready',
  'completed',
] as const;
export type BoardState = (typeof BOARD_STATES)[number];
export type BoardColumns = Record<BoardState, Order[]>;

export interface BoardMove {
  toState: BoardState;
  label: string;
}

const BOARD_MOVES: Partial<Record<OrderState, BoardMove>> = {
  paid: {toState: 'in_progress', label: 'Start'},
  in_progress: {toState: 'ready', label: 'Mark ready'},
  ready: {toState: 'completed', label: 'Hand off'},
};

export function getBoardMove(order: Order): BoardMove | null {
  return BOARD_MOVES[order.state] ?? null;
}

/** Returns the time from which the order's age runs. */
export function getWaitStart(order: Order): string {
  return getKitchenTime(order) ?? order.createdAt;
}

export function getCompletionTime(order: Order): string {
  return getStateTime(order, 'completed') ?? order.createdAt;
}

export function isLate(
  order: Order,
  lateThresholdMin: number,
  now: string,
): boolean {
  return (
    isUnfinished(order) &&
    getElapsedMs(getWaitStart(order), now) > lateThresholdMin * MINUTE_MS
  );
}

/**
 * Unfinished orders of any date are listed oldest first. Orders completed since
 * `dayStart` are listed newest first.
 */
export function buildBoardColumns(
  orders: Order[],
  dayStart: string,
): BoardColumns {
  const ordersByState = groupBy(orders, order => order.state);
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

/** Returns the median wait until ready, or null if no order has become ready. */
export function calculateTypicalWaitMinutes(orders: Order[]): number | null {
  const waitsMs = orders.flatMap(order => {
    const readyAt = getStateTime(order, 'ready');
    return readyAt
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
