import {buildDayReport} from '../../src/domain/reports/dayReport';
import {listDates} from '../../src/domain/reports/periods';
import type {
  DateRange,
  PeriodReport,
  SalesTrend,
} from '../../src/domain/reports/types';
import {buildReportRecords, sumDayReports} from '../reportBuilders';
import type {FakeServer} from './FakeServer';

/** Reports the store's orders. Drawers and waste are left out. */
export function attachReportRoutes(server: FakeServer) {
  function buildReport(range: DateRange, until?: string): PeriodReport {
    const orders = server
      .store!.listRecords('order')
      .filter(order => !until || order.createdAt <= until);
    const records = buildReportRecords({orders});
    return {
      ...sumDayReports(
        listDates(range).map(date => buildDayReport(records, date)),
      ),
      typicalWaitMinutes: null,
    };
  }

  server.routes['GET /reports/period'] = ({params: {startDate, endDate}}) => [
    200,
    buildReport({startDate, endDate}),
  ];
  server.routes['GET /reports/trend'] = ({
    params: {startDate, endDate, until},
  }) => {
    const {days, hours} = buildReport({startDate, endDate});
    const {totals} = buildReport({startDate, endDate}, until);
    return [200, {totals, days, hours} satisfies SalesTrend];
  };
}
