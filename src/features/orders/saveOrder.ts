import type {ActionContext, Order} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk, RootState} from '../reduxStore';
import {numberIfOffline, scheduleProvisionalNumber} from './provisionalNumbers';

/**
 * Saves an order that may be new, and ensures that it gets a number.
 * Saves nothing if `buildOrder` returns null or the saved version.
 */
export function saveOrder(
  orderId: string,
  buildOrder: (state: RootState, context: ActionContext) => Order | null,
): AppThunk {
  return async dispatch => {
    await dispatch(
      saveRecords((state, context) => {
        const order = buildOrder(state, context);
        return !order || order === selectRecord(state, 'order', orderId)
          ? []
          : [{type: 'order', record: numberIfOffline(state, order)}];
      }),
    );
    dispatch(scheduleProvisionalNumber(orderId));
  };
}
