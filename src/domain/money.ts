/** Amounts are integers in the currency's minor unit, called cents throughout. */
import {CURRENCIES} from './currencies';
import {formatDecimal, groupThousands, parseDecimal} from './decimal';
import type {Currency} from './types';

export const MAX_PRICE_CENTS = 9_999_999;

/** Formats an amount as a text field holds it, without symbol or grouping. */
export function formatMoneyInput(cents: number, currency: Currency): string {
  return formatDecimal(cents, CURRENCIES[currency].fractionDigits);
}

export function formatMoney(cents: number, currency: Currency): string {
  const amount = groupThousands(formatMoneyInput(Math.abs(cents), currency));
  return `${cents < 0 ? '−' : ''}${CURRENCIES[currency].symbol}${amount}`;
}

/** Omits zero decimals: "$20", but "$20.50". */
export function formatCompactMoney(cents: number, currency: Currency): string {
  return formatMoney(cents, currency).replace(/\.00$/, '');
}

export function formatSignedMoney(cents: number, currency: Currency): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents, currency)}`;
}

/**
 * Parses an amount as people type it: "8.71", "8,71", "$8.71", "1,234.50" or
 * "-0.50". Returns null if `text` is malformed or ambiguous, as "1,234" is in a
 * currency with decimals.
 */
export function parseMoney(text: string, currency: Currency): number | null {
  const {symbol, fractionDigits} = CURRENCIES[currency];
  const signedAmount = text.replace(symbol, '').replace(/[\s']/g, '');
  const amount = signedAmount.replace(/^[-−+]/, '');
  const cents = parseDecimal(
    removeGroupSeparators(amount, fractionDigits),
    fractionDigits,
  );
  return cents && /^[-−]/.test(signedAmount) ? -cents : cents;
}

function removeGroupSeparators(amount: string, fractionDigits: number): string {
  const groupedPattern =
    fractionDigits === 0
      ? /^\d{1,3}([.,])\d{3}(\1\d{3})*$/
      : /^\d{1,3}([.,])\d{3}(\1\d{3})*(?!\1)[.,]\d+$/;
  const separator = groupedPattern.exec(amount)?.[1];
  return separator ? amount.replaceAll(separator, '') : amount;
}
