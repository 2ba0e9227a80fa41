import {useEffect, useRef} from 'react';
import {showToast} from '../../components/overlays/toasts';
import {countEndedTimers} from '../../domain/production/timers';
import {
  selectAcknowledgedTimerIds,
  selectAlarmTimers,
  selectHasRequestedNotifications,
} from '../../features/alarms/selectors';
import {getDeliveryCutoff, reconcileAlarms} from '../../features/alarms/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useForegroundCount} from '../../hooks/useForegroundCount';
import {useRuntime} from '../../hooks/useRuntime';

/** Reconciles the system's alarms whenever one of their inputs changes. */
export function AlarmScheduler(): null {
  const dispatch = useAppDispatch();
  const {clock} = useRuntime();
  // In any other phase the records are not loaded, and valid alarms would be cancelled.
  const areTimersKnown = useAppSelector(
    ({session}) => session.phase === 'ready' || session.phase === 'signedOut',
  );
  const timers = useAppSelector(selectAlarmTimers);
  const acknowledgedIds = useAppSelector(selectAcknowledgedTimerIds);
  const hasRequested = useAppSelector(selectHasRequestedNotifications);
  const foregroundCount = useForegroundCount();
  const clockOffsetMs = useClockValue(() => clock.getOffsetMs());
  const endedCount = useClockValue(now =>
    countEndedTimers(timers, getDeliveryCutoff(now)),
  );
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    if (areTimersKnown) {
      lastRun.current = lastRun.current
        .then(() => dispatch(reconcileAlarms()))
        .catch(showFailureToast);
    }
  }, [
    dispatch,
    areTimersKnown,
    timers,
    acknowledgedIds,
    hasRequested,
    foregroundCount,
    clockOffsetMs,
    endedCount,
  ]);
  return null;
}

function showFailureToast(): void {
  showToast({
    tone: 'danger',
    title: 'Could not update the alarms',
    message: 'Keep the app open to see when a timer ends.',
  });
}
