/** Online payments. Each call returns the server's version of the payment's order. */
import type {ConfirmedRecord, Refund, Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

/** Idempotent by `request.id`. */
export function postPayment(
  api: ApiClient,
  request: Schemas['PaymentRequest'],
): Promise<ConfirmedRecord> {
  return api.sendRequest({method: 'POST', url: '/payments', data: request});
}

export function fetchPayment(
  api: ApiClient,
  paymentId: string,
): Promise<ConfirmedRecord> {
  return api.sendRequest({url: `/payments/${paymentId}`});
}

/** The payment ends as failed, or as captured if the customer paid first. */
export function postPaymentCancellation(
  api: ApiClient,
  paymentId: string,
): Promise<ConfirmedRecord> {
  return api.sendRequest({
    method: 'POST',
    url: `/payments/${paymentId}/cancel`,
  });
}

/** Idempotent by `refund.id`. */
export function postRefund(
  api: ApiClient,
  refund: Refund,
): Promise<ConfirmedRecord> {
  return api.sendRequest({
    method: 'POST',
    url: `/payments/${refund.paymentId}/refunds`,
    data: refund,
  });
}
