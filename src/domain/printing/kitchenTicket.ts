/** The content of a kitchen ticket as plain text, independent of the printer. */
import {groupBy} from '../collections';
import {listModifierNames} from '../menu/modifiers';
import {getWaitStart} from '../orders/board';
import {
  formatAllergy,
  formatLineName,
  ORDER_TYPE_LABELS,
} from '../orders/labels';
import {describeProvisionalNumber, formatOrderNumber} from '../orders/numbers';
import {listUnrefundedLines} from '../orders/refundAmounts';
import {countUnits} from '../orders/totals';
import {joinDetails} from '../text';
import {formatDateTime} from '../time';
import type {Order, OrderLine} from '../types';

export type KitchenContent = Pick<Order, 'lines' | 'allergies'>;

export interface TicketLine {
  label: string;
  modifiers: string[];
  note: string | null;
}

export interface KitchenTicket {
  title: string;
  /** Printed large, below the title. */
  headlines: string[];
  detail: string;
  allergies: string[];
  sections: {heading: string | null; lines: TicketLine[]}[];
}

export function getKitchenContent(order: Order): KitchenContent {
  return {lines: listUnrefundedLines(order), allergies: order.allergies};
}

function isCancelled({state}: Order): boolean {
  return state === 'voided' || state === 'refunded';
}

function getPreparationKey({itemId, modifiers, note}: OrderLine): string {
  return JSON.stringify([
    itemId,
    modifiers.map(({optionId}) => optionId).sort(),
    note,
  ]);
}

/** Returns the units of `lines` that `otherLines` lacks. Prices and discounts are ignored. */
function subtractLines(
  lines: OrderLine[],
  otherLines: OrderLine[],
): OrderLine[] {
  const otherGroups = groupBy(otherLines, getPreparationKey);
  return [...groupBy(lines, getPreparationKey)]
    .map(([key, group]) => ({
      ...group[0],
      qty: countUnits(group) - countUnits(otherGroups.get(key) ?? []),
    }))
    .filter(({qty}) => qty > 0);
}

/** Whether a kitchen that knows `sentContent`, or nothing if that is null, has to be told about `order`. */
export function hasKitchenChanges(
  order: Order,
  sentContent: KitchenContent | null,
): boolean {
  if (!sentContent) {
    return !isCancelled(order);
  }
  const {lines, allergies} = getKitchenContent(order);
  return (
    isCancelled(order) ||
    subtractLines(lines, sentContent.lines).length > 0 ||
    subtractLines(sentContent.lines, lines).length > 0 ||
    allergies.some(allergen => !sentContent.allergies.includes(allergen))
  );
}

function buildSection(
  heading: string | null,
  lines: OrderLine[],
): KitchenTicket['sections'][number] {
  return {
    heading,
    lines: lines.map(line => ({
      label: formatLineName(line),
      modifiers: listModifierNames(line.modifiers),
      note: line.note,
    })),
  };
}

function buildSections(
  order: Order,
  sentContent: KitchenContent | null,
): KitchenTicket['sections'] {
  const {lines} = getKitchenContent(order);
  if (!sentContent) {
    return [buildSection(null, lines)];
  }
  if (isCancelled(order)) {
    return [buildSection('DO NOT MAKE', sentContent.lines)];
  }
  return [
    buildSection('ADD', subtractLines(lines, sentContent.lines)),
    buildSection('REMOVE', subtractLines(sentContent.lines, lines)),
  ].filter(section => section.lines.length > 0);
}

/** Lists the whole order, or only what differs from `sentContent`. */
export function buildKitchenTicket(
  order: Order,
  sentContent: KitchenContent | null,
  timeZone: string,
): KitchenTicket {
  return {
    title: formatOrderNumber(order),
    headlines: [
      sentContent && (isCancelled(order) ? 'CANCELLED' : 'CHANGED'),
      ORDER_TYPE_LABELS[order.type],
      order.customerName,
      order.state === 'open' ? 'UNPAID' : null,
      order.dueAt && `Due ${formatDateTime(order.dueAt, timeZone)}`,
    ].filter(headline => headline !== null),
    detail: joinDetails(
      describeProvisionalNumber(order),
      formatDateTime(getWaitStart(order), timeZone),
    ),
    allergies: order.allergies.map(formatAllergy),
    sections: buildSections(order, sentContent),
  };
}
