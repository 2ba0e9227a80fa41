import {
  deriveNextPaymentId,
  hasActivePayment,
  listPendingPayments,
} from '../../domain/orders/onlinePayments';
import type {Charge} from '../../domain/orders/payments';
import {RefusalError, UnreachableError} from '../../services/errors';
import {
  fetchPayment,
  postPayment,
  postPaymentCancellation,
} from '../../services/paymentsApi';
import {buildActionContext} from '../records/actionContext';
import {selectRecord, selectRequiredRecord} from '../records/selectors';
import {cacheConfirmedRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectRecordSyncStatus} from '../syncStatus/selectors';
import {requestSync} from '../syncStatus/thunks';
import type {CheckoutTarget} from './selectors';
import {saveOpenOrder} from './thunks';

/** Resolves once the server has the version of the order that Checkout shows. */
function syncOrder(target: CheckoutTarget): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(saveOpenOrder(target));
    await dispatch(requestSync());
    const syncStatus = selectRecordSyncStatus(getState(), target.orderId);
    if (syncStatus === 'waiting') {
      throw new UnreachableError(`Order ${target.orderId} is still queued`);
    }
    if (syncStatus === 'rejected') {
      throw new RefusalError(
        409,
        'order_rejected',
        'The server did not accept this order. A manager can see why in Needs review.',
      );
    }
  };
}

/** Resolves once the order has a pending payment for `charge`. A repeated call adds no second one. */
export function startOnlinePayment(
  target: CheckoutTarget,
  charge: Charge,
): AppThunk {
  return async (dispatch, getState, {api, clock}) => {
    const {orderId} = target;
    await dispatch(syncOrder(target));
    const order = selectRequiredRecord(getState(), 'order', orderId);
    if (hasActivePayment(order, charge, clock.getNow())) {
      return;
    }
    await dispatch(cancelOnlinePayments(orderId));
    const {businessDate, staffId} = buildActionContext(
      getState(),
      clock.getNow(),
    );
    const confirmedOrder = await postPayment(api, {
      ...charge,
      id: deriveNextPaymentId(order, charge),
      orderId,
      businessDate,
      staffId,
    });
    await dispatch(cacheConfirmedRecords([confirmedOrder]));
  };
}

export function refreshOnlinePayment(paymentId: string): AppThunk {
  return async (dispatch, _getState, {api}) => {
    await dispatch(cacheConfirmedRecords([await fetchPayment(api, paymentId)]));
  };
}

/** Cancels the order's pending payments. One that the customer paid first ends as captured. */
export function cancelOnlinePayments(orderId: string): AppThunk {
  return async (dispatch, getState, {api}) => {
    const order = selectRecord(getState(), 'order', orderId);
    for (const {id} of listPendingPayments(order)) {
      await dispatch(
        cacheConfirmedRecords([await postPaymentCancellation(api, id)]),
      );
    }
  };
}

/** Like `cancelOnlinePayments`, but never rejects: the server cancels a payment that times out. */
export function abandonOnlinePayments(orderId: string): AppThunk {
  return dispatch => dispatch(cancelOnlinePayments(orderId)).catch(() => {});
}
