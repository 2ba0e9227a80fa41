import {moveOnBoard} from '../../domain/orders/board';
import {listClosingOrders} from '../../domain/shifts/closingOrders';
import {getDayEnd} from '../../domain/time';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectOrders} from '../orders/selectors';
import {selectRequiredRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';

export const selectClosingOrders = createSelector(
  [selectOrders, selectStore, selectDateArgument],
  (orders, store, businessDate) =>
    listClosingOrders(orders, getDayEnd(businessDate, store)),
);

/** Skips the ready state, so that closing time does not distort the typical wait. */
export function handOffOrders(orderIds: string[]): AppThunk {
  return saveRecords((state, context) =>
    orderIds.map(id => ({
      type: 'order',
      record: moveOnBoard(
        selectRequiredRecord(state, 'order', id),
        'completed',
        context,
      ),
    })),
  );
}
