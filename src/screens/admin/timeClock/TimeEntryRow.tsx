import {Badge, type BadgeProps} from '../../../components/Badge';
import {Column} from '../../../components/layout';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatShortDate} from '../../../domain/dateLabels';
import {formatWorkedTime, type WorkedEntry} from '../../../domain/shifts/hours';
import {joinDetails} from '../../../domain/text';
import {formatTime} from '../../../domain/time';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useStaffName} from '../../../hooks/useStaffName';

const LONG_SHIFT_MINUTES = 12 * 60;

interface TimeEntryRowProps extends WorkedEntry {
  isMissed: boolean;
  onPress(): void;
}

function getBadge({
  entry,
  workedMinutes,
  hasOverlap,
  isMissed,
}: TimeEntryRowProps): BadgeProps | null {
  if (entry.clockOutAt === null) {
    return isMissed
      ? {tone: 'warning', label: 'No clock-out'}
      : {tone: 'success', label: 'On the clock'};
  }
  if (hasOverlap) {
    return {tone: 'warning', label: 'Overlap'};
  }
  return workedMinutes > LONG_SHIFT_MINUTES
    ? {tone: 'warning', label: 'Long shift'}
    : null;
}

export function TimeEntryRow(props: TimeEntryRowProps) {
  const {entry, workedMinutes, hasOverlap, onPress} = props;
  const {timeZone} = useAppSelector(selectStore);
  const managerName = useStaffName(entry.correctedById);
  const clockInTime = formatTime(entry.clockInAt, timeZone);
  const badge = getBadge(props);
  return (
    <ListRow
      title={formatShortDate(entry.businessDate)}
      detail={joinDetails(
        entry.clockOutAt
          ? `${clockInTime} – ${formatTime(entry.clockOutAt, timeZone)}`
          : `Since ${clockInTime}`,
        hasOverlap && 'Time shared with another entry counts once',
        entry.correctionReason && `${managerName}: “${entry.correctionReason}”`,
      )}
      trailing={
        <Column gap="xxs" align="flex-end">
          {entry.clockOutAt && (
            <Text variant="bodyStrong" tabular>
              {formatWorkedTime(workedMinutes)}
            </Text>
          )}
          {badge && <Badge {...badge} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}
