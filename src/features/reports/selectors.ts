import {
  buildDayReport,
  type ReportRecords,
  sumTendersAndCash,
} from '../../domain/reports/dayReport';
import {calculateSalesTotals} from '../../domain/reports/sales';
import {addDays} from '../../domain/time';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectOrders} from '../orders/selectors';
import {createListSelector, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

const selectReportRecords = createSelector(
  [
    selectOrders,
    createListSelector('drawerSession'),
    createListSelector('cashMovement'),
    createListSelector('stockCount'),
    createListSelector('bakeBatch'),
    (state: RootState) => selectTable(state, 'menuItem'),
    selectStore,
  ],
  (
    orders,
    drawerSessions,
    cashMovements,
    stockCounts,
    bakeBatches,
    itemsById,
    {timeZone},
  ): ReportRecords => ({
    orders,
    drawerSessions,
    cashMovements,
    stockCounts,
    bakeBatches,
    itemsById,
    timeZone,
  }),
);

/** Complete only for today and yesterday, like every selector here. */
export const selectDayReport = createSelector(
  [selectReportRecords, selectDateArgument],
  buildDayReport,
);

// Home stays mounted during every sale, so it uses these rather than the whole report.
export const selectPreviousDayGrossCents = createSelector(
  [selectOrders, selectDateArgument],
  (orders, date) => calculateSalesTotals(orders, addDays(date, -1)).grossCents,
);

export const selectCashExpectedCents = createSelector(
  [selectReportRecords, selectDateArgument],
  (records, date) => sumTendersAndCash(records, date).cash.expectedCents,
);
