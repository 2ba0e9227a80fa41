/** The app and the server each implement the report. This test compares the two. */
import {expect} from '@playwright/test';
import {HeadlessApp} from '../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {buildStoreSetup} from '../dev/seed/storeSetup';
import {createId} from '../src/domain/ids';
import {createOrder} from '../src/domain/orders/order';
import {listRefundableLines} from '../src/domain/orders/refundAmounts';
import {createRefund, draftSaleRefunds} from '../src/domain/orders/refunds';
import {listDates} from '../src/domain/reports/periods';
import type {ActionContext, Order, Payment} from '../src/domain/types';
import {selectRequiredRecord} from '../src/features/records/selectors';
import {saveRecords} from '../src/features/records/thunks';
import {selectDayReport} from '../src/features/reports/selectors';
import {selectDevice} from '../src/features/session/selectors';
import {selectCurrentStaff} from '../src/features/staff/selectors';
import {postPayment, postRefund} from '../src/services/paymentsApi';
import {fetchPeriodReport} from '../src/services/reportsApi';
import {buildCart, buildContext} from '../test/builders';
import {sumDayReports} from '../test/reportBuilders';
import {test} from './support/fixtures';
import {
  buildWeekContext,
  CALENDAR,
  generateWeekRecords,
  WEEK,
} from './support/generatedWeek';

/** Sells a coffee of 327 with a tip of 50 through the fake gateway, which answers `status`. */
async function sellOnline(
  app: HeadlessApp,
  status: Payment['status'],
  context: ActionContext,
): Promise<Order> {
  const record = createOrder(buildCart(), '8.875', context);
  async function syncOrder(): Promise<Order> {
    await app.syncOrThrow();
    return selectRequiredRecord(app.getState(), 'order', record.id);
  }
  await app.dispatch(saveRecords(() => [{type: 'order', record}]));
  await syncOrder();
  await postPayment(app.runtime.api, {
    id: createId(),
    orderId: record.id,
    amountCents: record.totalCents,
    tipCents: 50,
    businessDate: context.businessDate,
    staffId: context.staffId,
  });
  const [{qrPayload}] = (await syncOrder()).payments;
  await fetch(qrPayload!, {
    method: 'POST',
    body: new URLSearchParams({status}),
  });
  return syncOrder();
}

async function recordWeek(app: HeadlessApp): Promise<void> {
  const context = buildWeekContext(
    buildContext({
      staffId: selectCurrentStaff(app.getState()).id,
      deviceId: selectDevice(app.getState()).id,
    }),
    0,
  );
  await app.dispatch(saveRecords(() => generateWeekRecords(context)));
  await sellOnline(app, 'failed', context);
  await sellOnline(app, 'captured', context);
  const order = await sellOnline(app, 'captured', context);
  const [draft] = draftSaleRefunds(
    order,
    listRefundableLines(order),
    'Quality',
  );
  await postRefund(
    app.runtime.api,
    createRefund(order, draft, context.staffId, context),
  );
  await app.syncOrThrow();
}

test('the app’s day reports add up to the server’s week report', async ({
  serverUrl,
  newAccount,
}) => {
  const app = await HeadlessApp.start(new MemoryPlatform(serverUrl));
  await app.signIn(newAccount, buildStoreSetup(CALENDAR));
  await recordWeek(app).finally(() => app.stop());
  const dates = listDates(WEEK);

  const dayReports = dates.map(date => selectDayReport(app.getState(), date));
  const serverDayReports = await Promise.all(
    dates.map(date =>
      fetchPeriodReport(app.runtime.api, {startDate: date, endDate: date}),
    ),
  );
  const weekReport = await fetchPeriodReport(app.runtime.api, WEEK);

  expect(dayReports).toEqual(serverDayReports);
  expect(weekReport).toEqual({
    ...sumDayReports(dayReports),
    typicalWaitMinutes: 7,
  });
  expect(weekReport.hours).toHaveLength(24);
  expect(weekReport.refundedOrderCount).toBeGreaterThan(50);
  expect(weekReport.tenders[2]).toEqual({
    method: 'online',
    amountCents: 327,
    tipCents: 50,
  });
  expect([
    ...Object.values(weekReport.totals),
    ...Object.values(weekReport.cash),
  ]).not.toContain(0);
});
