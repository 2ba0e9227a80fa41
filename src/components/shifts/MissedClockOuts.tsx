import {formatDateTime} from '../../domain/time';
import type {TimeEntry} from '../../domain/types';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useOpenTimeEntries} from '../../hooks/useOpenTimeEntries';
import {useStaffName} from '../../hooks/useStaffName';
import {Button} from '../Button';
import {Notice} from '../Notice';

interface MissedClockOutsProps {
  onCorrect(entry: TimeEntry): void;
}

export function MissedClockOuts({onCorrect}: MissedClockOutsProps) {
  return useOpenTimeEntries().missed.map(entry => (
    <MissedClockOutNotice key={entry.id} entry={entry} onCorrect={onCorrect} />
  ));
}

function MissedClockOutNotice({
  entry,
  onCorrect,
}: MissedClockOutsProps & {entry: TimeEntry}) {
  const {timeZone} = useAppSelector(selectStore);
  const name = useStaffName(entry.staffId);
  return (
    <Notice
      tone="warning"
      title={`${name} didn’t clock out`}
      message={`Clocked in ${formatDateTime(entry.clockInAt, timeZone)}. No hours count until it is fixed.`}
      action={
        <Button
          variant="warning"
          label="Fix"
          accessibilityLabel={`Fix the entry of ${name}`}
          onPress={() => onCorrect(entry)}
        />
      }
    />
  );
}
