import {formatQty} from '../text';
import type {MenuItem} from '../types';

export function formatPieces(qty: number): string {
  return `${formatQty(qty)} ${qty === 1 ? 'piece' : 'pieces'}`;
}

/** Adds "bagel" to a name that is only its variety, because "Everything runs out" would mislead. */
export function formatProductName({name, illustration}: MenuItem): string {
  const variety = name.toLowerCase().replace(/ /g, '-');
  return illustration === `bagel-${variety}` ? `${name} bagel` : name;
}
