import {type BoardState, moveOnBoard} from '../../domain/orders/board';
import {updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

/** Takes the target state, not "next", so that two taps on one card move it once. */
export function advanceOrder(orderId: string, toState: BoardState): AppThunk {
  return updateRecord('order', orderId, (order, context) =>
    moveOnBoard(order, toState, context),
  );
}
