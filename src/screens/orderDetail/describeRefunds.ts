import {groupBy, sumBy} from '../../domain/collections';
import {formatMoney} from '../../domain/money';
import {calculateChargeCents, type Charge} from '../../domain/orders/payments';
import type {RefundDraft} from '../../domain/orders/refunds';
import type {Currency, Payment} from '../../domain/types';

const DESTINATIONS: Record<Payment['method'], string> = {
  cash: 'in cash',
  card: 'on the card terminal',
  online: 'online',
};

export function formatAmountWithTips(
  rows: Charge[],
  currency: Currency,
): string {
  return formatMoney(sumBy(rows, calculateChargeCents), currency);
}

/** Says how the money goes back: "$4.00 on the card terminal and $4.71 in cash". */
export function describeRefunds(
  drafts: RefundDraft[],
  currency: Currency,
): string {
  return [...groupBy(drafts, draft => draft.method)]
    .map(
      ([method, rows]) =>
        `${formatAmountWithTips(rows, currency)} ${DESTINATIONS[method]}`,
    )
    .join(' and ');
}
