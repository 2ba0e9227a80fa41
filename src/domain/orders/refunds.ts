/** Builds refund rows. A row returns money from exactly one payment. */
import {sortBy, sumNumbers} from '../collections';
import {createId, deriveId} from '../ids';
import type {ActionContext, Order, Payment, Refund} from '../types';
import {allocateCents} from './allocation';
import {
  listReceivedPayments,
  listRefunds,
  sumAmounts,
  sumTips,
} from './balances';
import {moveOrder} from './order';
import {calculateChargeCents} from './payments';
import {
  calculateBalanceCents,
  calculateRefundAmounts,
  type RefundedLines,
} from './refundAmounts';

/** A refund row before a manager has approved it. */
export type RefundDraft = Pick<
  Refund,
  | 'paymentId'
  | 'method'
  | 'kind'
  | 'amountCents'
  | 'taxCents'
  | 'tipCents'
  | 'lines'
  | 'reason'
>;
type PaymentShare = Pick<
  Refund,
  'paymentId' | 'method' | 'amountCents' | 'tipCents'
>;

/** Online rows come first: only they can be refused, and then nothing else has been paid out. */
const METHOD_PRIORITY: Payment['method'][] = ['online', 'card', 'cash'];

/** Returns what is left of each payment, in the order in which refunds use them. */
function listPaymentBalances(order: Order): PaymentShare[] {
  const balances = listReceivedPayments(order).map(payment => {
    const refunds = listRefunds(order).filter(
      refund => refund.paymentId === payment.id,
    );
    return {
      paymentId: payment.id,
      method: payment.method,
      amountCents: Math.max(0, payment.amountCents - sumAmounts(refunds)),
      tipCents: Math.max(0, payment.tipCents - sumTips(refunds)),
    };
  });
  return sortBy(balances.reverse(), ({method}) =>
    METHOD_PRIORITY.indexOf(method),
  );
}

/** Splits `cents` by using up each of `limits` in turn. */
function allocateInOrder(cents: number, limits: number[]): number[] {
  let remainingCents = cents;
  return limits.map(limit => {
    const share = Math.min(limit, remainingCents);
    remainingCents -= share;
    return share;
  });
}

/** Returns one row per payment that `lines` are refunded from. The first row carries `lines`. */
export function draftSaleRefunds(
  order: Order,
  lines: RefundedLines,
  reason: string,
): RefundDraft[] {
  const {amountCents, taxCents, tipCents} = calculateRefundAmounts(
    order,
    lines,
  );
  const balances = listPaymentBalances(order);
  const amounts = allocateInOrder(
    amountCents,
    balances.map(balance => balance.amountCents),
  );
  const tips = allocateInOrder(
    tipCents,
    balances.map(balance => balance.tipCents),
  );
  // After excessive reversals the payments cover only a part, and so only that part's tax.
  const uncoveredCents = amountCents - sumNumbers(amounts);
  const taxes = allocateCents(taxCents, [...amounts, uncoveredCents]);
  const drafts = balances.map((balance, index): RefundDraft => ({
    ...balance,
    kind: 'sale',
    amountCents: amounts[index],
    taxCents: taxes[index],
    tipCents: tips[index],
    lines: [],
    reason,
  }));
  // Free items move no money, but still need a row, which must not go to the gateway.
  const emptyDraft: RefundDraft = {...drafts[0], method: 'cash'};
  const [firstDraft = emptyDraft, ...otherDrafts] = drafts.filter(
    draft => calculateChargeCents(draft) > 0,
  );
  return [{...firstDraft, lines}, ...otherDrafts];
}

/** Returns the rows that give back an overpayment. A wholly reversed payment returns its tip too. */
export function draftExcessReversals(order: Order): RefundDraft[] {
  const balances = listPaymentBalances(order);
  const amounts = allocateInOrder(
    Math.max(0, calculateBalanceCents(order)),
    balances.map(balance => balance.amountCents),
  );
  return balances
    .map((balance, index): RefundDraft => ({
      ...balance,
      kind: 'reversal',
      amountCents: amounts[index],
      taxCents: 0,
      tipCents: amounts[index] === balance.amountCents ? balance.tipCents : 0,
      lines: [],
      reason: order.state === 'voided' ? 'Order voided' : 'Overpaid',
    }))
    .filter(draft => draft.amountCents > 0);
}

/** Identifies what a row gives back, whatever its method. */
function getDraftKey({
  paymentId,
  kind,
  amountCents,
  tipCents,
  lines,
}: RefundDraft): string {
  return [
    paymentId,
    kind,
    amountCents,
    tipCents,
    ...lines.flatMap(line => [line.lineId, line.qty]),
  ].join();
}

function isStillOwed(order: Order, refund: Refund): boolean {
  const owedCents =
    refund.kind === 'sale'
      ? calculateRefundAmounts(order, refund.lines).amountCents
      : calculateBalanceCents(order);
  return refund.amountCents <= owedCents;
}

/** Returns the first failed refund that no later refund has replaced. */
export function findOutstandingRefund(order: Order): Refund | undefined {
  return order.refunds.find(
    (refund, index) =>
      refund.status === 'failed' &&
      isStillOwed(order, refund) &&
      !order.refunds
        .slice(index + 1)
        .map(getDraftKey)
        .includes(getDraftKey(refund)),
  );
}

/**
 * Returns the rows that a split refund still lacks. The server stores its online row first,
 * and then the response can be lost, or the device's own write can fail.
 */
export function draftUnfinishedRefunds(order: Order): RefundDraft[] {
  const lastRefund = listRefunds(order, 'sale').at(-1);
  if (lastRefund?.method !== 'online' || findOutstandingRefund(order)) {
    return [];
  }
  return draftSaleRefunds(order, [], lastRefund.reason).filter(
    draft => calculateChargeCents(draft) > 0,
  );
}

export function convertOnlineToCash(draft: RefundDraft): RefundDraft {
  return draft.method === 'online' ? {...draft, method: 'cash'} : draft;
}

export function hasOnlineDraft(drafts: RefundDraft[]): boolean {
  return drafts.some(draft => draft.method === 'online');
}

/**
 * An online row's id derives from its content and the order's earlier rows, so that
 * repeating a request whose response was lost refunds nothing more.
 */
export function createRefund(
  order: Order,
  draft: RefundDraft,
  approvedById: string,
  {now, businessDate, staffId, deviceId}: ActionContext,
): Refund {
  const isOnline = draft.method === 'online';
  return {
    ...draft,
    id: isOnline
      ? deriveId(
          draft.paymentId,
          `${order.refunds.length},${getDraftKey(draft)}`,
        )
      : createId(),
    status: isOnline ? 'pending' : 'completed',
    approvedById,
    businessDate,
    staffId,
    deviceId,
    createdAt: now,
  };
}

/** Adds `refunds`. The order becomes refunded once its completed sale refunds cover it. */
export function addRefunds(
  order: Order,
  refunds: Refund[],
  context: ActionContext,
): Order {
  if (refunds.length === 0) {
    return order;
  }
  const nextOrder = {...order, refunds: [...order.refunds, ...refunds]};
  const completedRefunds = listRefunds(nextOrder, 'sale').filter(
    refund => refund.status === 'completed',
  );
  return completedRefunds.length > 0 &&
    sumAmounts(completedRefunds) >= order.totalCents
    ? moveOrder(nextOrder, 'refunded', context)
    : nextOrder;
}
