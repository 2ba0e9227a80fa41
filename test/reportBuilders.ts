import {groupBy, sortBy, sumBy} from '../src/domain/collections';
import type {ReportRecords} from '../src/domain/reports/dayReport';
import {
  calculateAverageTicketCents,
  rankItemRows,
} from '../src/domain/reports/sales';
import type {PeriodReport} from '../src/domain/reports/types';

export function buildReportRecords(
  fields: Partial<ReportRecords>,
): ReportRecords {
  return {
    orders: [],
    drawerSessions: [],
    cashMovements: [],
    stockCounts: [],
    bakeBatches: [],
    itemsById: new Map(),
    timeZone: 'America/New_York',
    ...fields,
  };
}

/** Sums each amount, count and quantity. Other fields come from the first row. */
function sumFields<Row extends object>(rows: Row[]): Row {
  const sums = Object.keys(rows[0])
    .filter(key => /(cents|count|qty)$/i.test(key))
    .map(key => [key, sumBy(rows, row => Number(row[key as keyof Row]))]);
  return {...rows[0], ...Object.fromEntries(sums)};
}

function sumRowsByKey<Row extends object>(rows: Row[], key: keyof Row): Row[] {
  return [...groupBy(rows, row => row[key]).values()].map(sumFields);
}

/** Adds day reports up. The typical wait is a median, which has no sum. */
export function sumDayReports(
  reports: PeriodReport[],
): Omit<PeriodReport, 'typicalWaitMinutes'> {
  const totals = sumFields(reports.map(report => report.totals));
  return {
    ...sumFields(reports),
    totals,
    averageTicketCents: calculateAverageTicketCents(totals),
    days: reports.flatMap(report => report.days),
    hours: sortBy(
      sumRowsByKey(
        reports.flatMap(report => report.hours),
        'hour',
      ),
      row => row.hour,
    ),
    tenders: sumRowsByKey(
      reports.flatMap(report => report.tenders),
      'method',
    ),
    cash: sumFields(reports.map(report => report.cash)),
    items: rankItemRows(
      sumRowsByKey(
        reports.flatMap(report => report.items),
        'itemId',
      ),
      row => row.grossCents,
    ),
    waste: rankItemRows(
      sumRowsByKey(
        reports.flatMap(report => report.waste),
        'itemId',
      ),
      row => row.wastedQty,
    ),
  };
}
