import {sortBy} from '../../domain/collections';
import {
  listBakeTimers,
  listDoughTimers,
  type Timer,
} from '../../domain/production/timers';
import type {NotificationChannel} from '../../platform/types';
import {createSelector} from '../createSelector';
import {
  selectUnfinishedBakes,
  selectUnfinishedDough,
} from '../production/selectors';
import {selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectIsStoreOpen} from '../session/selectors';

const NO_TIMERS: Timer[] = [];

export function selectIsChannelEnabled(
  state: RootState,
  channel: NotificationChannel,
): boolean {
  return state.preferences.enabledChannels[channel];
}

export function selectHasRequestedNotifications(state: RootState): boolean {
  return state.preferences.hasRequestedNotifications;
}

export function selectAcknowledgedTimerIds(state: RootState): string[] {
  return state.preferences.acknowledgedTimerIds;
}

const selectTimers = createSelector(
  [
    selectUnfinishedBakes,
    selectUnfinishedDough,
    (state: RootState) => selectTable(state, 'menuItem'),
  ],
  (bakes, doughBatches, items) =>
    sortBy(
      [
        ...bakes.flatMap(bake =>
          listBakeTimers(bake, items.get(bake.itemId)?.name),
        ),
        ...doughBatches.flatMap(listDoughTimers),
      ],
      timer => timer.endsAt,
    ),
);

/** Returns the running and ended timers for which this device raises alarms, in deadline order. */
export function selectAlarmTimers(state: RootState): Timer[] {
  return selectIsStoreOpen(state) &&
    !state.preferences.isPickupScreenOn &&
    selectIsChannelEnabled(state, 'timers')
    ? selectTimers(state)
    : NO_TIMERS;
}
