import type {RefObject} from 'react';
import {canOpenSection, type Section} from '../../domain/permissions';
import {
  countEndedTimers,
  listUnhandledTimers,
  type Timer,
  TIMER_KINDS,
} from '../../domain/production/timers';
import {
  selectAcknowledgedTimerIds,
  selectAlarmTimers,
} from '../../features/alarms/selectors';
import {acknowledgeTimer} from '../../features/alarms/thunks';
import {
  selectCurrentStaff,
  selectIsLocked,
} from '../../features/staff/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {AlarmStrip} from './AlarmStrip';
import {useValueAfterTouches} from './useValueAfterTouches';

interface SectionNavigation {
  currentSection: Section;
  openSection(section: Section): void;
}

interface EndedTimerBannerProps {
  /** Absent on the lock screen. */
  navigation?: SectionNavigation;
  /** The banner moves the screen, so it appears and disappears only in a pause between these touches. */
  lastTouchMs?: RefObject<number>;
}

/** Names the most urgent ended timer until its batch is moved. */
export function EndedTimerBanner({
  navigation,
  lastTouchMs,
}: EndedTimerBannerProps) {
  const timers = useUnhandledTimers();
  if (!useValueAfterTouches(timers.length > 0, lastTouchMs)) {
    return null;
  }
  return timers.length > 0 ? (
    <TimerStrip
      timer={timers[0]}
      otherCount={timers.length - 1}
      navigation={navigation}
    />
  ) : (
    <AlarmStrip
      tone="neutral"
      icon="checkmark-circle-outline"
      title="Taken care of"
      detail="No timer is waiting"
    />
  );
}

function useUnhandledTimers(): Timer[] {
  const timers = useAppSelector(selectAlarmTimers);
  const acknowledgedIds = useAppSelector(selectAcknowledgedTimerIds);
  const endedCount = useClockValue(now => countEndedTimers(timers, now));
  return listUnhandledTimers(timers.slice(0, endedCount), acknowledgedIds);
}

interface TimerStripProps {
  timer: Timer;
  otherCount: number;
  navigation?: SectionNavigation;
}

function TimerStrip({timer, otherCount, navigation}: TimerStripProps) {
  const dispatch = useAppDispatch();
  const {title, section} = TIMER_KINDS[timer.kind];
  const isPermitted = useAppSelector(
    state =>
      !selectIsLocked(state) &&
      canOpenSection(selectCurrentStaff(state).role, section),
  );
  const canOpen =
    isPermitted && navigation && navigation.currentSection !== section;
  // Ready dough may rest for hours, so it need not be moved to clear the banner.
  const isDoughReady = timer.kind === 'doughReady';
  return (
    <AlarmStrip
      tone={isDoughReady ? 'success' : 'danger'}
      icon="alarm-outline"
      title={title}
      detail={timer.batchName}
      suffix={otherCount > 0 ? `${otherCount} more` : undefined}
      onPress={canOpen ? () => navigation.openSection(section) : undefined}
      action={
        isDoughReady
          ? {
              label: 'Got it',
              onPress: () => dispatch(acknowledgeTimer(timer.id)),
            }
          : undefined
      }
    />
  );
}
