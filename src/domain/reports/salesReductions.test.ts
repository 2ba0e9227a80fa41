/** A refund that spans several payments, while one of its online rows has failed. */
import {TODAY} from '../../../test/bakeBuilders';
import {
  applyDrafts,
  buildMixedSale,
  buildSale,
  refundLines,
} from '../../../test/orderBuilders';
import {buildReportRecords} from '../../../test/reportBuilders';
import type {Order} from '../types';
import {buildDayReport, calculateNonSalesCents} from './dayReport';

function getFigures(order: Order) {
  const report = buildDayReport(buildReportRecords({orders: [order]}), TODAY);
  return {
    taxable: report.taxableCents,
    exempt: report.exemptCents,
    tax: report.totals.taxCents,
    other: calculateNonSalesCents(report),
  };
}

function failRefund(order: Order, failedIndex: number): Order {
  return {
    ...order,
    refunds: order.refunds.map((refund, index) =>
      index === failedIndex ? {...refund, status: 'failed'} : refund,
    ),
  };
}

test('the cash row lowers taxable sales', () => {
  const sale = buildSale(
    {method: 'online', amountCents: 400},
    {amountCents: 471},
  );

  expect(getFigures(failRefund(refundLines(sale), 0))).toEqual({
    taxable: 367,
    exempt: 0,
    tax: 33,
    other: 0,
  });
});

test('the card row and the cash row both lower sales', () => {
  const sale = buildSale(
    {method: 'online', amountCents: 300},
    {method: 'card', amountCents: 300},
    {amountCents: 271},
  );

  expect(getFigures(failRefund(refundLines(sale), 0))).toEqual({
    taxable: 275,
    exempt: 0,
    tax: 25,
    other: 0,
  });
});

test('the cash row is no duplicate of an earlier refund', () => {
  const sale = buildMixedSale(
    {method: 'online', amountCents: 2600},
    {amountCents: 236},
  );
  const order = refundLines(
    refundLines(sale, [{lineId: sale.lines[1].id, qty: 1}]),
  );

  expect(getFigures(failRefund(order, 1))).toEqual({
    taxable: 183,
    exempt: 0,
    tax: 17,
    other: 0,
  });
});

test('half of a refund lowers taxable sales, exempt sales and tax by half', () => {
  const half = {method: 'online', amountCents: 1418} as const;

  expect(
    getFigures(failRefund(refundLines(buildMixedSale(half, half)), 1)),
  ).toEqual({taxable: 200, exempt: 1200, tax: 18, other: 0});
});

test('a retried row counts its lines once', () => {
  const sale = buildSale(
    {method: 'online', amountCents: 400},
    {amountCents: 471},
  );
  const order = failRefund(
    refundLines(sale, [{lineId: sale.lines[0].id, qty: 1}]),
    0,
  );

  expect(getFigures(applyDrafts(order, [order.refunds[0]]))).toEqual({
    taxable: 400,
    exempt: 0,
    tax: 35,
    other: 0,
  });
});
