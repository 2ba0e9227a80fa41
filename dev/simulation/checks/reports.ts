import {sumBy} from '../../../src/domain/collections';
import type {PeriodReport} from '../../../src/domain/reports/types';
import {selectDayReport} from '../../../src/features/reports/selectors';
import {fetchPeriodReport} from '../../../src/services/reportsApi';
import type {SimulatedStore} from '../SimulatedStore';
import {listDifferences, reportProblems} from './violations';

function listLedgerDifferences(
  {ledger, replica}: SimulatedStore,
  date: string,
  {totals, cash, tenders}: PeriodReport,
): string[] {
  const expected = ledger.getDayTotals(date);
  const sales = [...replica.orderSummaries.values()].filter(
    order => order.paidDate === date,
  );
  return listDifferences(
    {
      tenders: Object.fromEntries(
        tenders.map(({method, ...amounts}) => [method, amounts]),
      ),
      cashCents: cash.expectedCents,
      orderCount: totals.orderCount,
      grossCents: totals.grossCents,
      discountCents: totals.discountCents,
      chargedTaxCents: totals.taxCents + totals.refundTaxCents,
    },
    {
      tenders: expected.tenders,
      cashCents:
        expected.drawerCents +
        expected.tenders.cash.amountCents +
        expected.tenders.cash.tipCents,
      orderCount: sales.length,
      grossCents: sumBy(sales, order => order.subtotalCents),
      discountCents: sumBy(sales, order => order.discountCents),
      chargedTaxCents: sumBy(sales, order => order.taxCents),
    },
    'server: report',
  );
}

/** Compares the server's reports with the ledger, and with each device's for `localDates`. */
export async function checkReports(
  store: SimulatedStore,
  localDates: string[],
): Promise<void> {
  for (const date of new Set([...localDates, ...store.ledger.changedDates])) {
    const report = await fetchPeriodReport(store.replica.api, {
      startDate: date,
      endDate: date,
    });
    const devices = localDates.includes(date) ? store.devices : [];
    reportProblems(store, 'reports', date, [
      ...listLedgerDifferences(store, date, report),
      ...devices.flatMap(device =>
        listDifferences(
          selectDayReport(device.getState(), date),
          report,
          `${device.name}: report`,
        ),
      ),
    ]);
  }
}
