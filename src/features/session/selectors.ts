import {getDayStart} from '../../domain/time';
import type {Device, Store} from '../../domain/types';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectRequiredRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';

export function selectIsStoreOpen({session}: RootState): boolean {
  return session.phase === 'loadingOrders' || session.phase === 'ready';
}

/** Valid only while `selectIsStoreOpen`. */
export function selectStore(state: RootState): Store {
  return selectRequiredRecord(state, 'store', state.session.current?.storeId);
}

/** Valid only while `selectIsStoreOpen`. */
export function selectDevice(state: RootState): Device {
  return selectRequiredRecord(state, 'device', state.session.current?.deviceId);
}

export const selectDayStart = createSelector(
  [selectDateArgument, selectStore],
  getDayStart,
);
