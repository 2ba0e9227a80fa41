import type {BoardState} from '../../domain/orders/board';
import {moveOrder} from '../../domain/orders/order';
import {updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

/** Takes the target state, not "next", so that two taps on one card move it once. */
export function advanceOrder(orderId: string, toState: BoardState): AppThunk {
  return updateRecord('order', orderId, (order, context) =>
    moveOrder(order, toState, context),
  );
}
