import {
  calculateDueCents,
  listRefunds,
  sumAmounts,
} from '../../src/domain/orders/balances';
import {moveOrder} from '../../src/domain/orders/order';
import {markPaidIfCovered} from '../../src/domain/orders/payments';
import type {
  ActionContext,
  ConfirmedRecord,
  Order,
  Payment,
  Refund,
  Schemas,
} from '../../src/domain/types';
import type {FakeRequest, FakeResponse, RouteHandler} from './FakeServer';
import type {FakeStore} from './FakeStore';

const GATEWAY_REFUSALS: Record<
  'up' | 'down' | 'not_set_up',
  FakeResponse | null
> = {
  up: null,
  down: [
    424,
    {
      code: 'gateway_unavailable',
      message: 'The payment service is not answering.',
    },
  ],
  not_set_up: [
    409,
    {
      code: 'payments_not_set_up',
      message: 'Online payments are not set up for this store.',
    },
  ],
};

function getPaymentId({path}: FakeRequest): string {
  return path.split('/')[2];
}

function buildServerContext({
  businessDate,
  staffId,
  deviceId,
}: Payment | Refund): ActionContext {
  return {now: new Date().toISOString(), businessDate, staffId, deviceId};
}

/** The online payment routes, with a gateway whose outcomes a test decides. */
export class FakePayments {
  gatewayStatus: keyof typeof GATEWAY_REFUSALS = 'up';
  /** The status that a new refund gets while the gateway is up. */
  refundStatus: Refund['status'] = 'completed';

  readonly routes: Record<string, RouteHandler> = {
    'POST /payments': ({body, deviceId}) => this.createPayment(body, deviceId),
    'GET /payments/:id': request =>
      this.respondWithOrder(this.getPaymentOrder(getPaymentId(request))),
    'POST /payments/:id/cancel': request =>
      GATEWAY_REFUSALS[this.gatewayStatus] ?? [
        200,
        this.settlePayment('failed', getPaymentId(request)),
      ],
    'POST /payments/:id/refunds': ({body}) => this.createRefund(body),
  };

  constructor(private readonly getStore: () => FakeStore) {}

  listPayments(): Payment[] {
    return this.listOrders()
      .flatMap(order => order.payments)
      .filter(({method}) => method === 'online');
  }

  /** Applies the gateway's outcome, by default to the latest payment. A capture is final. */
  settlePayment(
    status: 'captured' | 'failed',
    paymentId = this.listPayments().at(-1)!.id,
  ): ConfirmedRecord {
    const order = this.getPaymentOrder(paymentId);
    const payment = order.payments.find(({id}) => id === paymentId)!;
    const payments = order.payments.map(row =>
      row === payment && row.status !== 'captured' ? {...row, status} : row,
    );
    return this.getStore().replaceOrder(
      markPaidIfCovered({...order, payments}, buildServerContext(payment)),
    );
  }

  /** Applies the gateway's outcome to `refund`, and stores the refund if it is new. */
  settleRefund(refund: Refund, status: Refund['status']): ConfirmedRecord {
    const stored = this.getPaymentOrder(refund.paymentId);
    const order = {
      ...stored,
      refunds: [
        ...stored.refunds.filter(({id}) => id !== refund.id),
        {...refund, status},
      ],
    };
    const refundedCents = sumAmounts(
      listRefunds(order, 'sale').filter(row => row.status === 'completed'),
    );
    return this.getStore().replaceOrder(
      refundedCents >= order.totalCents
        ? moveOrder(order, 'refunded', buildServerContext(refund))
        : order,
    );
  }

  private createPayment(
    {orderId, ...request}: Schemas['PaymentRequest'],
    deviceId: string,
  ): FakeResponse {
    const order = this.listOrders().find(({id}) => id === orderId);
    if (!order) {
      return [404, {code: 'not_found', message: 'This order was not found.'}];
    }
    if (order.payments.some(({id}) => id === request.id)) {
      return this.respondWithOrder(order);
    }
    if (request.amountCents > calculateDueCents(order)) {
      return [
        409,
        {code: 'conflict', message: 'This order no longer owes that amount.'},
      ];
    }
    const payment: Payment = {
      ...request,
      method: 'online',
      status: 'pending',
      tenderedCents: null,
      providerRef: request.id,
      qrPayload: `https://pay.example.test/${request.id}`,
      deviceId,
      createdAt: new Date().toISOString(),
    };
    return (
      GATEWAY_REFUSALS[this.gatewayStatus] ?? [
        200,
        this.getStore().replaceOrder({
          ...order,
          payments: [...order.payments, payment],
        }),
      ]
    );
  }

  private createRefund(refund: Refund): FakeResponse {
    const order = this.getPaymentOrder(refund.paymentId);
    if (order.refunds.some(({id}) => id === refund.id)) {
      return this.respondWithOrder(order);
    }
    const status = this.gatewayStatus === 'up' ? this.refundStatus : 'pending';
    return [200, this.settleRefund(refund, status)];
  }

  private respondWithOrder(order: Order): FakeResponse {
    return [
      200,
      this.getStore().getConfirmedRecord({type: 'order', record: order}),
    ];
  }

  private getPaymentOrder(paymentId: string): Order {
    return this.listOrders().find(order =>
      order.payments.some(({id}) => id === paymentId),
    )!;
  }

  private listOrders(): Order[] {
    return this.getStore().listRecords('order');
  }
}
