import {addMilliseconds, MINUTE_MS} from '../time';
import type {ActionContext, Order} from '../types';
import {getStateTime} from './order';

/**
 * Queues an unpaid or scheduled order for the kitchen: now, or `scheduledLeadMin`
 * before it is due. An order that is already there keeps its arrival time.
 */
export function sendToKitchen(
  order: Order,
  scheduledLeadMin: number,
  {now}: ActionContext,
): Order {
  const plannedAt =
    order.dueAt && addMilliseconds(order.dueAt, -scheduledLeadMin * MINUTE_MS);
  const arrivedAt =
    order.kitchenAt && order.kitchenAt < now ? order.kitchenAt : now;
  return {
    ...order,
    kitchenState:
      order.kitchenState === 'unsent' ? 'queued' : order.kitchenState,
    kitchenAt: plannedAt && plannedAt > now ? plannedAt : arrivedAt,
  };
}

/**
 * Returns when the order reaches the kitchen and uses stock. That is in the future
 * for a scheduled order that was not started early, and null for a held one.
 */
export function getKitchenTime(order: Order): string | null {
  const queuedAt = order.kitchenAt ?? getStateTime(order, 'paid');
  const startedAt = order.kitchenReadyAt ?? getStateTime(order, 'in_progress');
  return order.dueAt && queuedAt && startedAt && startedAt < queuedAt
    ? startedAt
    : queuedAt;
}

/** Returns when the order became ready, paid or not. */
export function getReadyTime(order: Order): string | null {
  return order.kitchenReadyAt ?? getStateTime(order, 'ready');
}

/** Moves an unpaid order through the kitchen. Returns `order` itself if that is not forward. */
export function moveKitchenState(
  order: Order,
  kitchenState: 'in_progress' | 'ready',
  {now}: ActionContext,
): Order {
  if (order.kitchenState === kitchenState || order.kitchenState === 'ready') {
    return order;
  }
  return {
    ...order,
    kitchenState,
    kitchenReadyAt: kitchenState === 'ready' ? now : null,
  };
}
