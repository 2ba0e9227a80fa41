import {
  buildBoardColumns,
  calculateTypicalWaitMinutes,
} from '../../domain/orders/board';
import {listReviewFlags} from '../../domain/orders/corrections';
import {summarizeSales} from '../../domain/orders/salesSummary';
import {sortNewestFirst} from '../../domain/orders/search';
import {getDayStart} from '../../domain/time';
import {createSelector} from '../createSelector';
import {createListSelector} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

export const selectOrders = createListSelector('order');

function selectDateArgument(_state: RootState, businessDate: string): string {
  return businessDate;
}

export const selectOrdersOfDate = createSelector(
  [selectOrders, selectDateArgument],
  (orders, businessDate) =>
    orders.filter(order => order.businessDate === businessDate),
);

export const selectBoardColumns = createSelector(
  [selectOrders, selectStore, selectDateArgument],
  (orders, store, businessDate) =>
    buildBoardColumns(orders, getDayStart(businessDate, store)),
);

export const selectTypicalWaitMinutes = createSelector(
  [selectOrdersOfDate],
  calculateTypicalWaitMinutes,
);

export const selectSalesSummary = createSelector(
  [selectOrdersOfDate],
  summarizeSales,
);

export const selectFlaggedOrders = createSelector([selectOrders], orders =>
  sortNewestFirst(orders.filter(order => listReviewFlags(order).length > 0)),
);
