import {formatMoney} from '../../domain/money';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {formatDoughName} from '../../domain/production/dough';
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
    case 'soldOutFlag':
      return record.soldOutDate
        ? 'Marking something sold out'
        : 'Putting something back on sale';
    case 'discountPreset':
      return `Discount “${record.name}”`;
    case 'recipe':
      return `Recipe “${record.name}”`;
    case 'doughBatch':
      return formatDoughName(record);
    case 'bakeBatch':
      return `Bake batch of ${record.qty}`;
    case 'stockCount':
      return record.onHand === null
        ? `Waste of ${record.wasted}`
        : `Count of ${record.onHand}`;
    case 'drawerSession':
      return record.state === 'open'
        ? 'Opening the drawer'
        : 'Closing the drawer';
    case 'cashMovement':
      return `${formatMoney(record.amountCents, currency)} in cash for “${record.reason}”`;
    case 'timeEntry':
      return 'Time clock entry';
    case 'forecast':
      return 'Forecast';
    case 'order':
      return `Order ${formatOrderNumber(record)} for ${formatMoney(record.totalCents, currency)}`;
  }
}
