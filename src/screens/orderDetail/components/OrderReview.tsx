import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {listReviewFlags} from '../../../domain/orders/corrections';
import type {Order} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {explainReviewFlag} from '../explainReviewFlag';
import {ReviewActions} from './ReviewActions';

/** Explains each of the order's review flags, above the action that settles them. */
export function OrderReview({order}: {order: Order}) {
  const currency = useCurrency();
  return (
    <Column gap="md">
      {listReviewFlags(order).map(flag => (
        <Notice
          key={flag}
          tone="warning"
          {...explainReviewFlag(order, flag, currency)}
        />
      ))}
      <ReviewActions order={order} />
    </Column>
  );
}
