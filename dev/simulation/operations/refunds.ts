import {sumBy} from '../../../src/domain/collections';
import {
  canCorrectTender,
  getOtherMethod,
  listReviewFlags,
} from '../../../src/domain/orders/corrections';
import {isPaid} from '../../../src/domain/orders/payments';
import {listRefundableLines} from '../../../src/domain/orders/refundAmounts';
import {
  convertOnlineToCash,
  draftExcessReversals,
  draftSaleRefunds,
  type RefundDraft,
} from '../../../src/domain/orders/refunds';
import type {Order} from '../../../src/domain/types';
import {
  correctOrderTender,
  issueRefunds,
  reviewOrder,
} from '../../../src/features/orders/moneyThunks';
import {selectFlaggedOrders} from '../../../src/features/orders/selectors';
import {selectIsOffline} from '../../../src/features/syncStatus/selectors';
import {calculateLineCents} from '../checks/orders';
import {
  type Operation,
  type OperationContext,
  pickRecentOrder,
  pickRecord,
  type WeightedOperation,
} from './Operation';

/** Returns the rows that the device now has and `order` lacks. The app generates their ids. */
function listAddedRows<Key extends 'payments' | 'refunds'>(
  {device}: OperationContext,
  order: Order,
  key: Key,
): Order[Key][number][] {
  const rows: Order[Key][number][] =
    device.getRecord('order', order.id)?.[key] ?? [];
  return rows.filter(row => !order[key].some(({id}) => id === row.id));
}

async function returnMoney(
  context: OperationContext,
  order: Order,
  proposedDrafts: RefundDraft[],
): Promise<void> {
  const {device, ledger, server, managerId, businessDate} = context;
  const drafts = selectIsOffline(device.getState())
    ? proposedDrafts.map(convertOnlineToCash)
    : proposedDrafts;
  const outcome = await device.runThunk(issueRefunds(order, drafts, managerId));
  for (const refund of server.acceptedRefunds.splice(0)) {
    ledger.addRefund(order.id, {...refund, businessDate});
  }
  // A pull during an online refund may add other devices' rows, which the ledger already has.
  const refunds = listAddedRows(context, order, 'refunds').filter(
    ({id}) => !ledger.entries.get(`order/${order.id}`)?.moneyRows.has(id),
  );
  for (const draft of drafts.filter(({method}) => method !== 'online')) {
    const refund = refunds.find(({paymentId}) => paymentId === draft.paymentId);
    if (refund) {
      ledger.addRefund(order.id, {...draft, id: refund.id, businessDate});
    } else if (outcome === 'confirmed') {
      device.reportViolation(
        'save',
        `order ${order.id} lacks a confirmed refund`,
      );
    }
  }
}

/** Checks the first refund of an exactly paid order: all that was paid, or one unit's share. */
function checkRefundAmount(
  {device}: OperationContext,
  order: Order,
  drafts: RefundDraft[],
): void {
  const paidCents = sumBy(order.payments, payment => payment.amountCents);
  if (order.refunds.length > 0 || paidCents !== order.totalCents) {
    return;
  }
  const valueCents = sumBy(order.lines, line => {
    const qty =
      drafts[0].lines.find(({lineId}) => lineId === line.id)?.qty ?? 0;
    return (
      ((calculateLineCents(line) - line.discountCents + line.taxCents) * qty) /
      line.qty
    );
  });
  const amountCents = sumBy(drafts, draft => draft.amountCents);
  const tipCents = sumBy(drafts, draft => draft.tipCents);
  const expectedTipCents =
    amountCents === paidCents
      ? sumBy(order.payments, payment => payment.tipCents)
      : 0;
  // A unit's price and its tax are each rounded.
  if (Math.abs(amountCents - valueCents) > 1 || tipCents !== expectedTipCents) {
    device.reportViolation(
      'money',
      `order ${order.id} refunds ${amountCents} + ${tipCents} cents, expected ${valueCents} + ${expectedTipCents}`,
    );
  }
}

export const refundOrder: Operation = async context => {
  const {random} = context;
  const order = pickRecentOrder(
    context,
    candidate => isPaid(candidate) && candidate.state !== 'refunded',
  );
  const lines = order ? listRefundableLines(order) : [];
  if (!order || lines.length === 0) {
    return 'skipped';
  }
  const refundedLines = random.pickBoolean(0.5)
    ? lines
    : [{...random.pickItem(lines), qty: 1}];
  const drafts = draftSaleRefunds(order, refundedLines, 'Wrong item');
  checkRefundAmount(context, order, drafts);
  await returnMoney(context, order, drafts);
};

const correctTender: Operation = async context => {
  const {device, ledger, managerId} = context;
  const order = pickRecentOrder(context, isPaid);
  const payment = order?.payments.find(row => canCorrectTender(order, row));
  if (!order || !payment) {
    return 'skipped';
  }
  const thunk = correctOrderTender(order.id, payment, managerId);
  if (
    await device.runSave(
      thunk,
      () => listAddedRows(context, order, 'refunds').length > 0,
    )
  ) {
    const [reversal] = listAddedRows(context, order, 'refunds');
    const [replacement] = listAddedRows(context, order, 'payments');
    ledger.addRefund(order.id, {...payment, id: reversal.id});
    ledger.addPayment(order.id, {
      ...payment,
      id: replacement.id,
      method: getOtherMethod(payment),
    });
  }
};

const settleReview: Operation = async context => {
  const {device, ledger, random, managerId, businessDate} = context;
  const order = pickRecord(random, selectFlaggedOrders(device.getState()));
  if (!order) {
    return 'skipped';
  }
  if (listReviewFlags(order).includes('overpaid')) {
    return returnMoney(context, order, draftExcessReversals(order));
  }
  await device.runSave(
    reviewOrder(
      order.id,
      managerId,
      random.pickItem(['cash', 'card', undefined] as const),
    ),
    () => device.getRecord('order', order.id)?.reviewFlags.length === 0,
  );
  for (const payment of listAddedRows(context, order, 'payments')) {
    ledger.addPayment(order.id, {...payment, businessDate});
  }
};

export const REFUND_OPERATIONS: WeightedOperation[] = [
  [refundOrder, 'cashier', 4],
  [correctTender, 'manager', 2],
  [settleReview, 'manager', 5],
];
