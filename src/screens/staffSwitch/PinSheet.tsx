import {useState} from 'react';
import type {Choice} from '../../components/choices';
import {Sheet} from '../../components/overlays/Sheet';
import {showToast} from '../../components/overlays/toasts';
import {SegmentedControl} from '../../components/SegmentedControl';
import {PinEntry} from '../../components/staff/PinEntry';
import {StaffAvatar} from '../../components/staff/StaffAvatar';
import {formatShortDate} from '../../domain/dateLabels';
import {
  calculateShiftMinutes,
  formatWorkedTime,
} from '../../domain/shifts/hours';
import {ROLE_LABELS} from '../../domain/staff';
import {joinDetails} from '../../domain/text';
import {formatTime} from '../../domain/time';
import type {StaffMember} from '../../domain/types';
import {selectStore} from '../../features/session/selectors';
import {clockIn, clockOut} from '../../features/shifts/timeClockThunks';
import {staffUnlocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {useOpenTimeEntries} from '../../hooks/useOpenTimeEntries';
import {useRuntime} from '../../hooks/useRuntime';

type PinAction = 'unlock' | 'clockIn' | 'clockOut';

const PIN_ACTIONS: Record<PinAction, Choice<PinAction> & {prompt?: string}> = {
  unlock: {value: 'unlock', label: 'Unlock', icon: 'lock-open-outline'},
  clockIn: {
    value: 'clockIn',
    label: 'Clock in',
    icon: 'time-outline',
    prompt: 'Enter your PIN to clock in',
  },
  clockOut: {
    value: 'clockOut',
    label: 'Clock out',
    icon: 'time-outline',
    prompt: 'Enter your PIN to clock out',
  },
};

interface PinSheetProps {
  member: StaffMember;
  onClose(): void;
}

/** Clocking in also unlocks the app. Clocking out leaves it locked. */
export function PinSheet({member, onClose}: PinSheetProps) {
  const dispatch = useAppDispatch();
  const {clock} = useRuntime();
  const {timeZone} = useAppSelector(selectStore);
  const runAction = useRunAction('Your time was not saved');
  const [action, setAction] = useState<PinAction>('unlock');
  const {running, missed} = useOpenTimeEntries();
  const runningEntry = running.find(entry => entry.staffId === member.id);
  const missedEntry = missed.find(entry => entry.staffId === member.id);

  async function startShift(): Promise<void> {
    await dispatch(clockIn(member.id));
    showToast({
      tone: missedEntry ? 'warning' : 'success',
      title: `Clocked in at ${formatTime(clock.getNow(), timeZone)}`,
      message:
        missedEntry &&
        `You didn’t clock out on ${formatShortDate(missedEntry.businessDate)}. Tell a manager.`,
    });
    dispatch(staffUnlocked(member.id));
  }

  async function endShift(): Promise<void> {
    const now = clock.getNow();
    await dispatch(clockOut(member.id));
    showToast({
      tone: 'success',
      title: `Clocked out at ${formatTime(now, timeZone)}`,
      message:
        runningEntry &&
        `You worked ${formatWorkedTime(calculateShiftMinutes(runningEntry.clockInAt, now))}.`,
    });
    onClose();
  }

  return (
    <Sheet
      title={member.displayName}
      subtitle={joinDetails(
        ROLE_LABELS[member.role],
        runningEntry && `since ${formatTime(runningEntry.clockInAt, timeZone)}`,
      )}
      leading={<StaffAvatar member={member} />}
      width="narrow"
      onClose={onClose}>
      <SegmentedControl
        label="Unlock or use the time clock"
        choices={[
          PIN_ACTIONS.unlock,
          runningEntry ? PIN_ACTIONS.clockOut : PIN_ACTIONS.clockIn,
        ]}
        value={action}
        onChange={setAction}
      />
      <PinEntry
        staffId={member.id}
        prompt={PIN_ACTIONS[action].prompt}
        onVerified={() =>
          action === 'unlock'
            ? dispatch(staffUnlocked(member.id))
            : runAction(action === 'clockIn' ? startShift : endShift)
        }
      />
    </Sheet>
  );
}
