import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListRow';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {MissedClockOuts} from '../../../components/shifts/MissedClockOuts';
import {StaffRow} from '../../../components/shifts/StaffRow';
import {TimeEntrySheet} from '../../../components/shifts/TimeEntrySheet';
import {formatCount} from '../../../domain/text';
import type {TimeEntry} from '../../../domain/types';
import {clockOutEveryone} from '../../../features/shifts/timeClockThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useOpenTimeEntries} from '../../../hooks/useOpenTimeEntries';
import {FinishedStep} from './FinishedStep';
import {StepHeader} from './StepHeader';

export function StaffStep() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const formatTimestamp = useFormatTimestamp();
  const {isRunning, runAction} = useAsyncAction('No one was clocked out');
  const {running, missed} = useOpenTimeEntries();
  const [editedEntry, setEditedEntry] = useState<TimeEntry | null>(null);
  const peopleLabel = formatCount(running.length, 'person', 'people');

  async function requestClockOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Clock out ${peopleLabel}?`,
      message: 'Their hours end now. It is saved as a correction in your name.',
      confirmLabel: 'Clock out',
    });
    if (isConfirmed) {
      await dispatch(clockOutEveryone('Clocked out at closing'));
    }
  }

  if (running.length + missed.length === 0) {
    return (
      <FinishedStep
        title="No one is on the clock"
        message="Hours and corrections are in Admin, under Time clock."
      />
    );
  }
  return (
    <>
      {running.length > 0 && (
        <>
          <StepHeader
            title={`${peopleLabel} on the clock`}
            message="If someone has already left, tap their name and enter the time.">
            <Button
              icon="time-outline"
              label="Clock everyone out now"
              busy={isRunning}
              onPress={() => runAction(requestClockOut)}
            />
          </StepHeader>
          <ListGroup>
            {running.map(entry => (
              <StaffRow
                key={entry.id}
                staffId={entry.staffId}
                detail={`Since ${formatTimestamp(entry.clockInAt)}`}
                onPress={() => setEditedEntry(entry)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <MissedClockOuts onCorrect={setEditedEntry} />
      {editedEntry && (
        <TimeEntrySheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
