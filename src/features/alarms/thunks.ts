import {listUnhandledTimers, TIMER_KINDS} from '../../domain/production/timers';
import {addMilliseconds, SECOND_MS} from '../../domain/time';
import {MAX_PENDING_ALARMS} from '../../platform/types';
import {
  acknowledgedTimersChanged,
  notificationsRequested,
} from '../preferences/slice';
import type {AppThunk} from '../reduxStore';
import {selectAcknowledgedTimerIds, selectAlarmTimers} from './selectors';

const DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;

/** Returns the latest deadline whose alarm the system should have delivered by `now`. */
export function getDeliveryCutoff(now: string): string {
  return addMilliseconds(now, -DELIVERY_TIMEOUT_MS);
}

/** Makes the system's alarms match the records. It is idempotent, but calls must not overlap. */
export function reconcileAlarms(): AppThunk {
  return async (_dispatch, getState, {clock, platform: {notifications}}) => {
    const timers = selectAlarmTimers(getState());
    const access = await notifications.getAccess('timers');
    const {pendingIds, displayedIds} = await notifications.listAlarmIds();
    const now = clock.getNow();
    const endedTimers = listUnhandledTimers(
      timers.filter(timer => timer.endsAt <= now),
      selectAcknowledgedTimerIds(getState()),
    );
    const undeliveredTimers = endedTimers.filter(timer =>
      pendingIds.includes(timer.id),
    );
    const runningTimers = timers
      .filter(timer => timer.endsAt > now)
      .slice(0, MAX_PENDING_ALARMS - undeliveredTimers.length);

    const expectedIds = [...endedTimers, ...runningTimers].map(({id}) => id);
    const obsoleteIds = [...pendingIds, ...displayedIds].filter(
      id => !expectedIds.includes(id),
    );
    await Promise.all(obsoleteIds.map(id => notifications.cancelAlarm(id)));
    if (access === 'denied') {
      return;
    }

    // Scheduling a late alarm displays it, so an open app does not wait for an inexact one.
    const lateTimers = undeliveredTimers.filter(
      timer => timer.endsAt <= getDeliveryCutoff(now),
    );
    // Pending alarms are scheduled again: the clock offset or the exact alarm permission
    // may have changed, and Android drops them on a force-stop while they stay listed.
    await Promise.all(
      [...lateTimers, ...runningTimers].map(timer =>
        notifications.scheduleAlarm({
          id: timer.id,
          title: TIMER_KINDS[timer.kind].title,
          body: timer.batchName,
          triggerAtMs: Date.parse(timer.endsAt) - clock.getOffsetMs(),
        }),
      ),
    );
  };
}

/** Hides an ended timer on this device, and prunes the ids of timers that no longer exist. */
export function acknowledgeTimer(timerId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const acknowledgedTimerIds = selectAcknowledgedTimerIds(getState());
    const timerIds = selectAlarmTimers(getState())
      .map(({id}) => id)
      .filter(id => id === timerId || acknowledgedTimerIds.includes(id));
    dispatch(acknowledgedTimersChanged(timerIds));
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, {platform}) => {
    // After a failed prompt, as after a refused one, the app offers the system settings.
    await platform.notifications.requestPermission().catch(() => {});
    dispatch(notificationsRequested());
  };
}

/** Acknowledges the dough that became ready before now, which is no news to a new device. */
export function acknowledgeReadyDough(): AppThunk<void> {
  return (dispatch, getState, {clock}) =>
    selectAlarmTimers(getState())
      .filter(
        ({kind, endsAt}) => kind === 'doughReady' && endsAt < clock.getNow(),
      )
      .forEach(({id}) => dispatch(acknowledgeTimer(id)));
}
