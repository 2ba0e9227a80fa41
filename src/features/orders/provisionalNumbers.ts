import {sortBy} from '../../domain/collections';
import {addProvisionalNumber, hasNumber} from '../../domain/orders/numbers';
import type {Order} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import {updateRecord} from '../records/thunks';
import type {AppThunk, RootState} from '../reduxStore';
import {selectDevice} from '../session/selectors';
import {selectIsOffline} from '../syncStatus/selectors';
import {selectOrders} from './selectors';

const NUMBER_TIMEOUT_MS = 1500;

function ensureNumber(state: RootState, order: Order): Order {
  return hasNumber(order)
    ? order
    : addProvisionalNumber(
        order,
        selectDevice(state).name,
        selectOrders(state),
      );
}

/** Numbers a new order at once if the device already knows that it is offline. */
export function numberIfOffline(state: RootState, order: Order): Order {
  return selectIsOffline(state) ? ensureNumber(state, order) : order;
}

function assignProvisionalNumber(orderId: string): AppThunk {
  return async (dispatch, getState) => {
    const order = selectRecord(getState(), 'order', orderId);
    if (order && !hasNumber(order)) {
      const save = updateRecord(
        'order',
        orderId,
        latest => ensureNumber(getState(), latest),
        {
          staffId: order.createdBy,
        },
      );
      // The sale is already on disk, and the next failed sync cycle tries this again.
      await dispatch(save).catch(() => {});
    }
  };
}

/** Gives the order a provisional number if the server has not numbered it in 1.5 s. */
export function scheduleProvisionalNumber(orderId: string): AppThunk<void> {
  return dispatch => {
    setTimeout(
      () => dispatch(assignProvisionalNumber(orderId)),
      NUMBER_TIMEOUT_MS,
    );
  };
}

export function assignProvisionalNumbers(): AppThunk<void> {
  return (dispatch, getState) => {
    const unnumberedOrders = selectOrders(getState()).filter(
      order => !hasNumber(order),
    );
    for (const {id} of sortBy(unnumberedOrders, order => order.createdAt)) {
      dispatch(assignProvisionalNumber(id));
    }
  };
}
