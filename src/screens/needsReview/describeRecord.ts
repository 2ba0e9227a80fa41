import {formatMoney} from '../../domain/money';
import {formatOrderNumber} from '../../domain/orders/numbers';
import type {Currency, TypedRecord} from '../../domain/types';

/** Names a record in the user's words. */
export function describeRecord(
  {type, record}: TypedRecord,
  currency: Currency,
): string {
  switch (type) {
    case 'store':
      return 'Store settings';
    case 'device':
      return `Device name “${record.name}”`;
    case 'staffMember':
      return `Staff member “${record.displayName}”`;
    case 'category':
      return `Category “${record.name}”`;
    case 'menuItem':
      return `Menu item “${record.name}”`;
    case 'modifierGroup':
      return `Modifier group “${record.name}”`;
    case 'order':
      return `Order ${formatOrderNumber(record)} for ${formatMoney(record.totalCents, currency)}`;
  }
}
