import {groupThousands} from '../../domain/decimal';

/** Avoids `toLocaleString`, which is too slow to call for each of hundreds of items. */
export function formatQuantity(qty: number): string {
  return groupThousands(String(qty));
}
