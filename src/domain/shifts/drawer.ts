import {sumBy} from '../collections';
import {
  listReceivedPayments,
  listRefunds,
  sumAmounts,
  sumTips,
} from '../orders/balances';
import type {
  CashMovement,
  DrawerSession,
  Order,
  Payment,
  Refund,
} from '../types';

/** Money that moved, in any tender. */
interface CashActivity {
  payments: Payment[];
  refunds: Refund[];
  movements: CashMovement[];
}

type CashEvent = Payment | Refund | CashMovement;

export interface CashSummary {
  floatCents: number;
  /** Cash kept after change, without tips. */
  salesCents: number;
  tipCents: number;
  /** Cash given back, with tips and reversals. */
  refundCents: number;
  paidInCents: number;
  paidOutCents: number;
  expectedCents: number;
}

/** Returns the received payments, unfailed refunds and `movements` that satisfy `isIncluded`. */
export function listCashActivity(
  orders: Order[],
  movements: CashMovement[],
  isIncluded: (event: CashEvent) => boolean,
): CashActivity {
  return {
    payments: orders.flatMap(listReceivedPayments).filter(isIncluded),
    refunds: orders.flatMap(order => listRefunds(order)).filter(isIncluded),
    movements: movements.filter(isIncluded),
  };
}

export function isInSession(session: DrawerSession, event: CashEvent): boolean {
  return (
    event.deviceId === session.deviceId &&
    event.createdAt >= session.openedAt &&
    (session.closedAt === null || event.createdAt <= session.closedAt)
  );
}

export function isCash({method}: Payment | Refund): boolean {
  return method === 'cash';
}

/** Sums one drawer session, or every session and event of a business date. */
export function summarizeCash(
  sessions: Pick<DrawerSession, 'floatCents'>[],
  {payments, refunds, movements}: CashActivity,
): CashSummary {
  const cashPayments = payments.filter(isCash);
  const cashRefunds = refunds.filter(isCash);
  const sumMovements = (kind: CashMovement['kind']) =>
    sumBy(movements, row => (row.kind === kind ? row.amountCents : 0));
  const terms = {
    floatCents: sumBy(sessions, session => session.floatCents),
    salesCents: sumAmounts(cashPayments),
    tipCents: sumTips(cashPayments),
    refundCents: sumAmounts(cashRefunds) + sumTips(cashRefunds),
    paidInCents: sumMovements('paid_in'),
    paidOutCents: sumMovements('paid_out'),
  };
  return {
    ...terms,
    expectedCents:
      terms.floatCents +
      terms.salesCents +
      terms.tipCents -
      terms.refundCents +
      terms.paidInCents -
      terms.paidOutCents,
  };
}
