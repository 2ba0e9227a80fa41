import fc from 'fast-check';
import {BAGEL, COFFEE} from '../../../test/builders';
import {
  addTestPayments,
  applyDrafts,
  buildOpenOrder,
  buildSale,
  failPendingRefunds,
  refundLines,
} from '../../../test/orderBuilders';
import {sumBy} from '../collections';
import {createId} from '../ids';
import type {Order} from '../types';
import {allocateCents} from './allocation';
import {sumAmounts, sumTips} from './balances';
import {createLine} from './cart';
import {createCustomDiscount} from './discounts';
import {isRefundable, listRefundableLines} from './refundAmounts';
import {
  convertOnlineToCash,
  draftExcessReversals,
  findOutstandingRefund,
} from './refunds';

function refundOneUnit(order: Order) {
  return refundLines(order, [{lineId: order.lines[0].id, qty: 1}]);
}

test('2 × 400 with tax 71 refunds 436, then 435, then is refunded with no third refund', () => {
  const partlyRefunded = refundOneUnit(buildSale({}));
  const refunded = refundOneUnit(partlyRefunded);

  expect(partlyRefunded.state).toBe('paid');
  expect(refunded.refunds).toMatchObject([
    {amountCents: 436, taxCents: 36},
    {amountCents: 435, taxCents: 35},
  ]);
  expect(refunded.state).toBe('refunded');
  expect(isRefundable(refunded)).toBe(false);
});

test('an open order is not refundable', () => {
  expect(isRefundable(buildSale({amountCents: 500}))).toBe(false);
});

test('a split sale gets one row per payment, the online row first and with the lines', () => {
  const order = buildSale(
    {method: 'online', amountCents: 400},
    {amountCents: 471},
  );

  expect(refundLines(order).refunds).toMatchObject([
    {
      method: 'online',
      status: 'pending',
      amountCents: 400,
      taxCents: 33,
      lines: [{qty: 2}],
    },
    {
      method: 'cash',
      status: 'completed',
      amountCents: 471,
      taxCents: 38,
      lines: [],
    },
  ]);
});

test('a pending refund blocks another refund without making the order refunded', () => {
  const order = refundLines(buildSale({method: 'online'}));

  expect(order.state).toBe('paid');
  expect(isRefundable(order)).toBe(false);
});

test('the tip goes back with the last unit', () => {
  const order = refundOneUnit(
    refundOneUnit(buildSale({method: 'card', tipCents: 150})),
  );

  expect(order.refunds.map(refund => refund.tipCents)).toEqual([0, 150]);
});

test('a free item of an online sale is refunded without the gateway', () => {
  const lines = [createLine({...BAGEL, priceCents: 0}), createLine(COFFEE)];
  const order = addTestPayments(buildOpenOrder({lines}), {method: 'online'});

  expect(refundOneUnit(order).refunds).toMatchObject([
    {method: 'cash', amountCents: 0, lines: [{qty: 1}]},
  ]);
});

test('a row’s tax fits its amount when reversals have left less than the tax', () => {
  const sale = buildSale({});
  const [row] = refundLines(sale).refunds;
  const order = applyDrafts(sale, [
    {...row, kind: 'reversal', amountCents: 821, taxCents: 0, lines: []},
  ]);

  expect(refundLines(order).refunds[1]).toMatchObject({
    amountCents: 50,
    taxCents: 4,
  });
});

test('repeating an online refund from the same version gives the same id', () => {
  const order = buildSale({method: 'online'});

  expect(refundOneUnit(order).refunds[0].id).toBe(
    refundOneUnit(order).refunds[0].id,
  );
  expect(refundOneUnit(order).refunds[0].id).not.toBe(
    refundLines(order).refunds[0].id,
  );
});

describe('a failed online refund', () => {
  const buildFailedRefund = () =>
    failPendingRefunds(refundOneUnit(buildSale({method: 'online'})));

  test('counts for nothing', () => {
    expect(refundLines(buildFailedRefund()).refunds[1]).toMatchObject({
      amountCents: 871,
      lines: [{qty: 2}],
    });
  });

  test('is retried under a new id', () => {
    const order = buildFailedRefund();

    const {refunds} = applyDrafts(order, [findOutstandingRefund(order)!]);

    expect(refunds[1]).toMatchObject({status: 'pending', amountCents: 436});
    expect(refunds[1].id).not.toBe(refunds[0].id);
  });

  test('is no longer outstanding once it is given in cash', () => {
    const order = buildFailedRefund();

    expect(
      findOutstandingRefund(
        applyDrafts(order, [convertOnlineToCash(order.refunds[0])]),
      ),
    ).toBeUndefined();
  });

  test('is no longer outstanding once the whole order is refunded', () => {
    expect(
      findOutstandingRefund(refundLines(buildFailedRefund())),
    ).toBeUndefined();
  });

  test('leaves only its own part of a split refund to give back', () => {
    const order = failPendingRefunds(
      refundLines(
        buildSale({method: 'online', amountCents: 400}, {amountCents: 471}),
      ),
    );

    expect(refundLines(order).refunds.slice(2)).toMatchObject([
      {method: 'online', amountCents: 400, taxCents: 33},
    ]);
  });
});

describe('draftExcessReversals', () => {
  test('reverses a second payment with its tip, and leaves the sale', () => {
    const order = buildSale({}, {method: 'card', tipCents: 100});

    expect(applyDrafts(order, draftExcessReversals(order))).toMatchObject({
      state: 'paid',
      refunds: [
        {
          kind: 'reversal',
          method: 'card',
          amountCents: 871,
          tipCents: 100,
          taxCents: 0,
        },
      ],
    });
  });

  test('keeps the tip of a payment that is only partly in excess', () => {
    const order = buildSale(
      {amountCents: 300},
      {method: 'card', tipCents: 100},
    );

    expect(draftExcessReversals(order)).toMatchObject([
      {amountCents: 300, tipCents: 0},
    ]);
  });

  test('returns everything that a voided order received', () => {
    expect(
      draftExcessReversals({...buildSale({amountCents: 500}), state: 'voided'}),
    ).toMatchObject([{amountCents: 500}]);
  });

  test('returns nothing for an exactly paid order', () => {
    expect(draftExcessReversals(buildSale({}))).toEqual([]);
  });
});

const saleArbitrary = fc
  .record({
    lines: fc.array(
      fc.record({
        priceCents: fc.nat(5000),
        qty: fc.integer({min: 1, max: 13}),
        taxClass: fc.constantFrom('taxable', 'exempt'),
      }),
      {minLength: 1, maxLength: 5},
    ),
    discountMilliPct: fc.option(fc.integer({min: 1, max: 100_000})),
    tenders: fc.array(
      fc.record({
        method: fc.constantFrom('cash', 'card', 'online'),
        weight: fc.integer({min: 1, max: 9}),
        tipCents: fc.nat(500),
      }),
      {minLength: 1, maxLength: 4},
    ),
  })
  .map(({lines, discountMilliPct, tenders}) => {
    const order = buildOpenOrder({
      lines: lines.map(({qty, ...item}) =>
        createLine({...BAGEL, ...item}, {qty}),
      ),
      discount:
        discountMilliPct === null
          ? null
          : createCustomDiscount(
              {kind: 'percent', value: discountMilliPct},
              createId(),
            ),
    });
    const amounts = allocateCents(
      order.totalCents,
      tenders.map(tender => tender.weight),
    );
    return addTestPayments(
      order,
      ...tenders.map(({method, tipCents}, index) => ({
        method,
        tipCents,
        amountCents: amounts[index],
      })),
    );
  });

test('any sequence of partial refunds adds up to exactly what was paid, tax and tips included', () => {
  fc.assert(
    fc.property(saleArbitrary, fc.gen(), (sale, generateValue) => {
      let order = sale;
      while (isRefundable(order)) {
        const lines = listRefundableLines(order).map(
          ({lineId, qty}, index) => ({
            lineId,
            qty: generateValue(fc.integer, {
              min: index === 0 ? 1 : 0,
              max: qty,
            }),
          }),
        );
        order = refundLines(
          order,
          lines.filter(({qty}) => qty > 0),
        );
      }

      expect(sumBy(order.refunds, refund => refund.taxCents)).toBe(
        sale.taxCents,
      );
      expect(
        order.refunds.filter(refund => refund.taxCents > refund.amountCents),
      ).toEqual([]);
      for (const payment of sale.payments) {
        const refunds = order.refunds.filter(
          refund => refund.paymentId === payment.id,
        );
        expect([sumAmounts(refunds), sumTips(refunds)]).toEqual([
          payment.amountCents,
          payment.tipCents,
        ]);
      }
    }),
    {seed: 436, numRuns: 300},
  );
});
