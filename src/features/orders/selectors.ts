import {
  buildBoardColumns,
  calculateTypicalWaitMinutes,
} from '../../domain/orders/board';
import {listReviewFlags} from '../../domain/orders/corrections';
import {sortNewestFirst} from '../../domain/orders/search';
import {
  calculateAverageTicketCents,
  calculateSalesTotals,
  listSales,
} from '../../domain/reports/sales';
import {createSelector, selectDateArgument} from '../createSelector';
import {createListSelector} from '../records/selectors';
import {selectDayStart} from '../session/selectors';

export const selectOrders = createListSelector('order');

export const selectOrdersOfDate = createSelector(
  [selectOrders, selectDateArgument],
  (orders, businessDate) =>
    orders.filter(order => order.businessDate === businessDate),
);

export const selectBoardColumns = createSelector(
  [selectOrders, selectDayStart],
  buildBoardColumns,
);

export const selectTypicalWaitMinutes = createSelector(
  [selectOrders, selectDateArgument],
  (orders, businessDate) =>
    calculateTypicalWaitMinutes(listSales(orders, businessDate)),
);

export const selectSalesSummary = createSelector(
  [selectOrders, selectDateArgument],
  (orders, businessDate) => {
    const totals = calculateSalesTotals(orders, businessDate);
    return {...totals, averageTicketCents: calculateAverageTicketCents(totals)};
  },
);

export const selectFlaggedOrders = createSelector([selectOrders], orders =>
  sortNewestFirst(orders.filter(order => listReviewFlags(order).length > 0)),
);
