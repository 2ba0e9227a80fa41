import {
  collectShortfall,
  correctTender,
  type CounterMethod,
  listReviewFlags,
  markReviewed,
} from '../../domain/orders/corrections';
import {moveOrder} from '../../domain/orders/order';
import {
  addRefunds,
  createRefund,
  findOutstandingRefund,
  type RefundDraft,
} from '../../domain/orders/refunds';
import type {Order, Payment, Refund} from '../../domain/types';
import {postRefund} from '../../services/paymentsApi';
import {abandonOnlinePayments} from '../checkout/onlinePaymentThunks';
import {buildActionContext} from '../records/actionContext';
import {selectRequiredRecord} from '../records/selectors';
import {cacheConfirmedRecords, updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

/**
 * Gives back `drafts`, which were calculated from `order`, and resolves with the stored
 * rows. Online rows go to the server first, so if it refuses, no other row is saved.
 */
export function issueRefunds(
  order: Order,
  drafts: RefundDraft[],
  approvedById: string,
): AppThunk<Promise<Refund[]>> {
  return async (dispatch, getState, {api, clock}) => {
    const context = buildActionContext(getState(), clock.getNow());
    const refunds = drafts.map(draft =>
      createRefund(order, draft, approvedById, context),
    );
    const onlineRefunds: Refund[] = [];
    for (const refund of refunds.filter(({method}) => method === 'online')) {
      const confirmed = await postRefund(api, refund);
      await dispatch(cacheConfirmedRecords([confirmed]));
      onlineRefunds.push(
        ...(confirmed.record as Order).refunds.filter(
          ({id}) => id === refund.id,
        ),
      );
    }
    const counterRefunds = refunds.filter(({method}) => method !== 'online');
    await dispatch(
      updateRecord(
        'order',
        order.id,
        latest => addRefunds(latest, counterRefunds, context),
        {approvedById},
      ),
    );
    if (
      hasOnlySettledFailure(selectRequiredRecord(getState(), 'order', order.id))
    ) {
      await dispatch(reviewOrder(order.id, approvedById));
    }
    return [...onlineRefunds, ...counterRefunds];
  };
}

function hasOnlySettledFailure(order: Order): boolean {
  const flags = listReviewFlags(order);
  return (
    flags.length === 1 &&
    flags[0] === 'refund_failed' &&
    !findOutstandingRefund(order)
  );
}

/** Resolves with false if the order was paid in the meantime. */
export function voidOrder(
  orderId: string,
  approvedById: string | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(
      updateRecord(
        'order',
        orderId,
        (order, context) => moveOrder(order, 'voided', context),
        {approvedById},
      ),
    );
    dispatch(abandonOnlinePayments(orderId));
    return (
      selectRequiredRecord(getState(), 'order', orderId).state === 'voided'
    );
  };
}

export function correctOrderTender(
  orderId: string,
  payment: Payment,
  approvedById: string,
): AppThunk {
  return updateRecord(
    'order',
    orderId,
    (order, context) => correctTender(order, payment, approvedById, context),
    {approvedById},
  );
}

/** With `collectionMethod`, also records that the customer paid back an over-refund. */
export function reviewOrder(
  orderId: string,
  approvedById: string,
  collectionMethod?: CounterMethod,
): AppThunk {
  return updateRecord(
    'order',
    orderId,
    (order, context) =>
      markReviewed(
        collectionMethod
          ? collectShortfall(order, collectionMethod, context)
          : order,
        approvedById,
        context,
      ),
    {approvedById},
  );
}
