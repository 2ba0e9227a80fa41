/** Steps that take a payment, and act on the fake gateway. */
import {buildGatewayEnvironment} from '../../../dev/scripts/fakeGateway';
import {showQrCode} from '../../support/actions';
import type {Device} from './Device';
import {runOnPhone, type Step} from './steps';

export const RING_UP = [
  'Drinks',
  'Lemonade',
  'Spreads',
  'Lox spread, 8 oz',
  /^Charge/,
];
export const OPEN_BILL = runOnPhone('Order, discount, split and tip');

/** Shows the QR code, and answers it on the gateway as the customer. */
export function answerQrCode(status: 'captured' | 'failed'): Step {
  return async ({page}) =>
    page.request.post(await showQrCode(page), {form: {status}});
}

/** Pays the QR code, and refunds a cent on the gateway so that it refuses a whole refund. */
export async function payWithoutRefundableBalance({
  page,
}: Device): Promise<void> {
  const paymentUrl = await showQrCode(page);
  const {PAYMENT_GATEWAY_API_KEY} = buildGatewayEnvironment(
    new URL(paymentUrl).origin,
  );
  await page.request.post(paymentUrl, {form: {status: 'captured'}});
  await page.request.post(
    `${paymentUrl.replace('/pay/', '/payments/')}/refunds`,
    {
      headers: {
        Authorization: `Bearer ${PAYMENT_GATEWAY_API_KEY}`,
        'Idempotency-Key': 'external-refund',
      },
      data: {amountCents: 1},
    },
  );
}
