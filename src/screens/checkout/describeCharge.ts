import {formatMoney} from '../../domain/money';
import type {Charge} from '../../domain/orders/payments';
import type {Currency} from '../../domain/types';

/** Returns "$8.71", or "$8.71 + $1.20 tip". */
export function describeCharge(
  {amountCents, tipCents}: Charge,
  currency: Currency,
): string {
  const amount = formatMoney(amountCents, currency);
  return tipCents > 0
    ? `${amount} + ${formatMoney(tipCents, currency)} tip`
    : amount;
}
