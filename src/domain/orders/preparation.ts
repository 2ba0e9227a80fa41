import type {MenuItem, Order} from '../types';

/** Whether the kitchen has to see the order. A line whose item is unknown counts as made to order. */
export function needsPreparation(
  order: Order,
  itemsById: ReadonlyMap<string, MenuItem>,
): boolean {
  return (
    order.type === 'phone_pickup' ||
    order.dueAt !== null ||
    order.kitchenState !== 'unsent' ||
    order.allergies.length > 0 ||
    order.lines.some(
      line =>
        (itemsById.get(line.itemId)?.madeToOrder ?? true) ||
        Boolean(line.note) ||
        line.modifiers.some(modifier => modifier.isPreparation),
    )
  );
}
