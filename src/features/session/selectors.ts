import {getDayStart} from '../../domain/time';
import type {Device, Store} from '../../domain/types';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectRequiredRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';

/** Valid only in the `ready` phase. */
export function selectStore(state: RootState): Store {
  return selectRequiredRecord(state, 'store', state.session.current?.storeId);
}

/** Valid only in the `ready` phase. */
export function selectDevice(state: RootState): Device {
  return selectRequiredRecord(state, 'device', state.session.current?.deviceId);
}

export const selectDayStart = createSelector(
  [selectDateArgument, selectStore],
  getDayStart,
);
