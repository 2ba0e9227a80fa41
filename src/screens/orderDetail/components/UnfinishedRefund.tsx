import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {draftUnfinishedRefunds} from '../../../domain/orders/refunds';
import type {Order} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {formatAmountWithTips} from '../describeRefunds';
import {ReturnMoneyActions} from './ReturnMoneyActions';

export function UnfinishedRefund({order}: {order: Order}) {
  const currency = useCurrency();
  const drafts = draftUnfinishedRefunds(order);
  return (
    drafts.length > 0 && (
      <Card gap="md">
        <Notice
          tone="warning"
          title="Refund not finished"
          message="Only its online part is recorded. If the rest was given on another device, let that device sync instead."
        />
        <ReturnMoneyActions
          order={order}
          drafts={drafts}
          label={`Return ${formatAmountWithTips(drafts, currency)}`}
        />
      </Card>
    )
  );
}
