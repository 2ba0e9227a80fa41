import {calculateShortfall} from '../../domain/orders/corrections';
import {calculateChargeCents, type Charge} from '../../domain/orders/payments';
import {
  draftExcessReversals,
  findOutstandingRefund,
} from '../../domain/orders/refunds';
import {joinDetails} from '../../domain/text';
import type {Currency, Order} from '../../domain/types';
import {formatAmountWithTips} from './describeRefunds';

type ReviewFlag = Order['reviewFlags'][number];

interface Explanation {
  title: string;
  message: string;
}

const EXPLANATIONS: Record<ReviewFlag, Explanation> = {
  overpaid: {
    title: 'Overpaid',
    message:
      'The customer paid more than they owe. It was paid twice, or money was taken for an order that was then changed or voided.',
  },
  over_refunded: {
    title: 'Refunded too much',
    message:
      'Two devices gave money back for this order before they heard from each other.',
  },
  refund_failed: {
    title: 'Online refund failed',
    message:
      'The payment service turned it down, so it never reached the customer.',
  },
  discarded_lines: {
    title: 'Items may be missing',
    message:
      'Two devices changed this order at once, and only one version was kept. Check that the customer got and paid for everything.',
  },
  doubtful_approval: {
    title: 'Approval in doubt',
    message:
      'A refund or discount was approved by someone who is not an active manager. Check that it was right.',
  },
  amount_mismatch: {
    title: 'Online amount doesn’t match',
    message:
      'The payment service reported a different amount from the one asked for. Compare this order with its statement.',
  },
};

function listUnsettledAmounts(order: Order, flag: ReviewFlag): Charge[] {
  switch (flag) {
    case 'overpaid':
      return draftExcessReversals(order);
    case 'over_refunded':
      return [calculateShortfall(order)];
    case 'refund_failed': {
      const failedRefund = findOutstandingRefund(order);
      return failedRefund ? [failedRefund] : [];
    }
    default:
      return [];
  }
}

export function explainReviewFlag(
  order: Order,
  flag: ReviewFlag,
  currency: Currency,
): Explanation {
  const {title, message} = EXPLANATIONS[flag];
  const amounts = listUnsettledAmounts(order, flag);
  const hasAmount = amounts.some(amount => calculateChargeCents(amount) > 0);
  return {
    title: joinDetails(
      title,
      hasAmount && formatAmountWithTips(amounts, currency),
    ),
    message,
  };
}
