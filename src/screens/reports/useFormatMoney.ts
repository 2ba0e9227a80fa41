import {formatMoney} from '../../domain/money';
import {useCurrency} from '../../hooks/useCurrency';

export function useFormatMoney(): (cents: number) => string {
  const currency = useCurrency();
  return cents => formatMoney(cents, currency);
}
