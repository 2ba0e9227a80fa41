import type {Order} from '../types';

export function hasNumber(order: Order): boolean {
  return order.number !== null || order.provisionalNumber !== null;
}

/** Gives `order` the next provisional number of its business date under `deviceName`. */
export function addProvisionalNumber(
  order: Order,
  deviceName: string,
  knownOrders: Order[],
): Order {
  const lastNumber = knownOrders
    .filter(
      known =>
        known.businessDate === order.businessDate &&
        known.provisionalDeviceName === deviceName,
    )
    .reduce(
      (highest, known) => Math.max(highest, known.provisionalNumber ?? 0),
      0,
    );
  return {
    ...order,
    provisionalNumber: lastNumber + 1,
    provisionalDeviceName: deviceName,
  };
}

/** Returns "#146", or "L3" before the order has synced. */
export function formatOrderNumber({number, provisionalNumber}: Order): string {
  if (number !== null) {
    return `#${number}`;
  }
  return provisionalNumber === null ? '#…' : `L${provisionalNumber}`;
}

/** Returns the number with the customer's name, if any: "#146 Priya". */
export function formatOrderTitle(order: Order): string {
  return [formatOrderNumber(order), order.customerName].join(' ').trim();
}

/** Returns the device's name while the number is provisional, and "was L3" afterwards. */
export function describeProvisionalNumber(order: Order): string | null {
  if (order.provisionalNumber === null) {
    return null;
  }
  return order.number === null
    ? order.provisionalDeviceName
    : `was L${order.provisionalNumber}`;
}
