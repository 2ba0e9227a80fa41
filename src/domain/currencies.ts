import type {Currency} from './types';

interface CurrencyDefinition {
  name: string;
  symbol: string;
  fractionDigits: number;
  /** The round amounts that customers hand over, in major units, ascending. */
  denominations: number[];
}

function defineCurrency(
  name: string,
  symbol: string,
  denominations = [1, 5, 10, 20, 50, 100],
  fractionDigits = 2,
): CurrencyDefinition {
  return {name, symbol, denominations, fractionDigits};
}

export const CURRENCIES: Record<Currency, CurrencyDefinition> = {
  USD: defineCurrency('US dollar', '$'),
  CAD: defineCurrency('Canadian dollar', '$'),
  MXN: defineCurrency('Mexican peso', '$', [10, 50, 100, 200, 500]),
  GBP: defineCurrency('Pound sterling', '£', [1, 5, 10, 20, 50]),
  EUR: defineCurrency('Euro', '€'),
  CHF: defineCurrency('Swiss franc', 'Fr.'),
  ILS: defineCurrency('Israeli shekel', '₪', [10, 20, 50, 100, 200]),
  AUD: defineCurrency('Australian dollar', '$'),
  NZD: defineCurrency('New Zealand dollar', '$'),
  JPY: defineCurrency('Japanese yen', '¥', [100, 500, 1000, 5000, 10000], 0),
};
