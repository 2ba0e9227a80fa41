import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {
  type Confirmation,
  useConfirm,
} from '../../../components/overlays/useConfirm';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {
  calculateShortfall,
  type CounterMethod,
} from '../../../domain/orders/corrections';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import {calculateChargeCents} from '../../../domain/orders/payments';
import {
  draftExcessReversals,
  findOutstandingRefund,
} from '../../../domain/orders/refunds';
import type {Order} from '../../../domain/types';
import {reviewOrder} from '../../../features/orders/moneyThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {formatAmountWithTips} from '../describeRefunds';
import {ReturnMoneyActions} from './ReturnMoneyActions';

const COLLECTION_CHOICES: {method: CounterMethod; phrase: string}[] = [
  {method: 'cash', phrase: 'in cash'},
  {method: 'card', phrase: 'by card'},
];

/** The next action that settles a flagged order. Money comes first, since a review clears every flag. */
export function ReviewActions({order}: {order: Order}) {
  const currency = useCurrency();
  const requestReview = useRequestReview(order);

  const failedRefund = findOutstandingRefund(order);
  if (failedRefund) {
    return (
      <ReturnMoneyActions
        order={order}
        drafts={[failedRefund]}
        label="Try again"
      />
    );
  }
  const reversals = draftExcessReversals(order);
  if (reversals.length > 0) {
    return (
      <ReturnMoneyActions
        order={order}
        drafts={reversals}
        label={`Return ${formatAmountWithTips(reversals, currency)}`}
      />
    );
  }
  const shortfall = calculateShortfall(order);
  if (
    order.reviewFlags.includes('over_refunded') &&
    calculateChargeCents(shortfall) > 0
  ) {
    return (
      <ShortfallActions
        order={order}
        amount={formatAmountWithTips([shortfall], currency)}
      />
    );
  }
  return <Button label="Mark reviewed" onPress={requestReview} />;
}

function ShortfallActions({order, amount}: {order: Order; amount: string}) {
  const requestReview = useRequestReview(order);
  return (
    <Column gap="sm">
      <Row gap="sm">
        {COLLECTION_CHOICES.map(({method, phrase}) => (
          <Button
            key={method}
            fill
            label={`Collect ${phrase}`}
            onPress={() =>
              requestReview(
                {
                  title: `Collect ${amount} ${phrase}?`,
                  message: 'Confirm once the customer has paid it back.',
                  confirmLabel: 'Collected',
                },
                method,
              )
            }
          />
        ))}
      </Row>
      <Button
        variant="secondary"
        label={`Write off ${amount}`}
        onPress={() =>
          requestReview({
            title: `Write off ${amount}?`,
            message: `The store takes the loss on order ${formatOrderNumber(order)}. This can’t be undone.`,
            confirmLabel: 'Write off',
            isDestructive: true,
          })
        }
      />
    </Column>
  );
}

/** Returns a function that marks `order` reviewed, after any `confirmation` and a manager's approval. */
function useRequestReview(
  order: Order,
): (confirmation?: Confirmation, collectionMethod?: CounterMethod) => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const requestApproval = useManagerApproval();
  const runAction = useRunAction('Nothing was changed');
  return (confirmation, collectionMethod) =>
    runAction(async () => {
      const isConfirmed = !confirmation || (await confirm(confirmation));
      const managerId =
        isConfirmed &&
        (await requestApproval(`Settle order ${formatOrderNumber(order)}`));
      if (managerId) {
        await dispatch(reviewOrder(order.id, managerId, collectionMethod));
      }
    });
}
