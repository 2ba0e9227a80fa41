import {
  buildContextAt,
  buildDoneBakeRecord,
  buildOvenRecord,
  PLAIN,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {
  BAGEL,
  buildContext,
  buildPaidOrder,
  COFFEE,
} from '../../../test/builders';
import {
  addTestPayments,
  applyDrafts,
  buildMixedSale,
  buildOpenOrder,
  buildSale,
  failPendingRefunds,
  refundLines,
  refundOnTwoDevices,
} from '../../../test/orderBuilders';
import {buildReportRecords} from '../../../test/reportBuilders';
import {collectShortfall, correctTender} from '../orders/corrections';
import {createCustomDiscount} from '../orders/discounts';
import {moveOrder} from '../orders/order';
import {draftExcessReversals} from '../orders/refunds';
import {createWasteEntry} from '../production/stockEntries';
import type {Order} from '../types';
import {
  buildDayReport,
  calculateNonSalesCents,
  isReportEmpty,
} from './dayReport';

function buildReport(orders: Order[], date = TODAY) {
  return buildDayReport(buildReportRecords({orders}), date);
}

function getNetTaxAndCash(order: Order, date = TODAY) {
  const {totals, cash} = buildReport([order], date);
  return [totals.netCents, totals.taxCents, cash.expectedCents];
}

test('net sales are gross less discounts and refunds without their tax', () => {
  const discount = createCustomDiscount(
    {kind: 'percent', value: 10_000},
    'manager',
  );
  const sale = buildSale({});

  const report = buildReport([
    addTestPayments(buildOpenOrder({discount}), {}),
    refundLines(sale, [{lineId: sale.lines[0].id, qty: 1}]),
  ]);

  expect(report.totals).toEqual({
    grossCents: 1600,
    discountCents: 80,
    refundCents: 400,
    netCents: 1120,
    taxCents: 99,
    refundTaxCents: 36,
    orderCount: 2,
  });
});

test('open and voided orders leave the report empty', () => {
  const voidedOrder = moveOrder(buildOpenOrder(), 'voided', buildContext());

  expect(isReportEmpty(buildReport([buildOpenOrder(), voidedOrder]))).toBe(
    true,
  );
});

test('an order counts on the date on which it became paid', () => {
  const order = {...buildSale({}), businessDate: YESTERDAY};

  expect(getNetTaxAndCash(order, YESTERDAY)).toEqual([0, 0, 0]);
  expect(getNetTaxAndCash(order)).toEqual([800, 71, 871]);
});

test('a refund counts on the date that it is given', () => {
  const sale = buildSale({});
  jest.setSystemTime(Date.parse('2026-01-17T14:00:00Z'));
  const order = refundLines(sale);

  expect(getNetTaxAndCash(order)).toEqual([800, 71, 871]);
  expect(getNetTaxAndCash(order, TOMORROW)).toEqual([-800, -71, -871]);
});

test('a part payment is a tender but no sale', () => {
  const report = buildReport([buildSale({amountCents: 300, method: 'card'})]);

  expect(calculateNonSalesCents(report)).toBe(300);
  expect(isReportEmpty(report)).toBe(false);
});

test('a duplicate refund lowers cash twice and sales once', () => {
  expect(getNetTaxAndCash(refundOnTwoDevices(buildSale({})))).toEqual([
    0, 0, -871,
  ]);
});

test('collecting a duplicate refund back restores only the cash', () => {
  const order = collectShortfall(
    refundOnTwoDevices(buildSale({})),
    'cash',
    buildContext(),
  );

  expect(getNetTaxAndCash(order)).toEqual([0, 0, 0]);
});

test('a refund netted against a duplicate lowers sales by its whole value', () => {
  const sale = buildMixedSale({});
  const order = refundOnTwoDevices(sale, [{lineId: sale.lines[0].id, qty: 1}]);

  expect(getNetTaxAndCash(refundLines(order))).toEqual([0, 0, 0]);
});

test('returning an overpayment leaves sales unchanged', () => {
  const order = buildSale({}, {});

  expect(
    getNetTaxAndCash(applyDrafts(order, draftExcessReversals(order))),
  ).toEqual([800, 71, 871]);
});

test('an online refund counts while pending, but not once it has failed', () => {
  const order = refundLines(buildSale({method: 'online'}));

  expect(getNetTaxAndCash(order)).toEqual([0, 0, 0]);
  expect(getNetTaxAndCash(failPendingRefunds(order))).toEqual([800, 71, 0]);
});

test('a corrected tender moves its amount and tip to the other method', () => {
  const sale = buildSale({tipCents: 100});

  const report = buildReport([
    correctTender(sale, sale.payments[0], 'manager', buildContext()),
  ]);

  expect(report.tenders).toEqual([
    {method: 'cash', amountCents: 0, tipCents: 0},
    {method: 'card', amountCents: 871, tipCents: 100},
    {method: 'online', amountCents: 0, tipCents: 0},
  ]);
});

test('refunding an exempt line lowers only exempt sales', () => {
  const sale = buildMixedSale({});
  const order = refundLines(sale, [{lineId: sale.lines[1].id, qty: 1}]);

  expect(buildReport([sale])).toMatchObject({
    taxableCents: 400,
    exemptCents: 2400,
  });
  expect(buildReport([order])).toMatchObject({
    taxableCents: 400,
    exemptCents: 0,
  });
});

test('lists the item with the highest sales first', () => {
  expect(buildReport([buildPaidOrder(), buildSale({})]).items).toEqual([
    {itemId: BAGEL.id, name: 'Bagel', qty: 2, grossCents: 800},
    {itemId: COFFEE.id, name: 'Coffee', qty: 1, grossCents: 300},
  ]);
});

test('the hour that daylight saving repeats is one row', () => {
  const orders = ['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z'].map(
    paidAt => buildPaidOrder({paidAt}),
  );

  expect(buildReport(orders, '2026-11-01').hours).toEqual([
    {hour: 1, grossCents: 600, orderCount: 2},
  ]);
});

test('waste adds oven losses to logged waste', () => {
  const records = buildReportRecords({
    itemsById: new Map([[PLAIN.id, PLAIN]]),
    bakeBatches: [
      buildDoneBakeRecord(48, '07:00', 2).record,
      buildOvenRecord(24, '08:50').record,
    ],
    stockCounts: [TODAY, YESTERDAY].map(date =>
      createWasteEntry(PLAIN.id, 9, 'stale', buildContextAt('08:00', date)),
    ),
  });

  expect(buildDayReport(records, TODAY).waste).toEqual([
    {
      itemId: PLAIN.id,
      name: 'Plain',
      wastedQty: 11,
      ovenLossQty: 2,
      bakedQty: 48,
    },
  ]);
});
