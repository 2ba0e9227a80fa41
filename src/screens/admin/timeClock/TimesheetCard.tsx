import {Fragment, useState} from 'react';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/layout';
import {StaffRow} from '../../../components/shifts/StaffRow';
import {Text} from '../../../components/Text';
import {WEEKDAY_NAMES} from '../../../domain/openingHours';
import {
  formatCompactWorkedTime,
  formatWorkedTime,
  type Timesheet,
} from '../../../domain/shifts/hours';
import {ROLE_LABELS} from '../../../domain/staff';
import {getWeekdayIndex} from '../../../domain/time';
import type {StaffMember, TimeEntry} from '../../../domain/types';
import {useOpenTimeEntries} from '../../../hooks/useOpenTimeEntries';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useIsWidePage} from '../PageColumns';
import {TimeEntryRow} from './TimeEntryRow';

interface TimesheetCardProps {
  member: StaffMember;
  timesheet: Timesheet;
  onCorrect(entry: TimeEntry): void;
}

export function TimesheetCard({
  member,
  timesheet,
  onCorrect,
}: TimesheetCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const {running, missed} = useOpenTimeEntries();
  const isWidePage = useIsWidePage();
  const runningDate = timesheet.workedEntries.find(({entry}) =>
    running.some(({id}) => id === entry.id),
  )?.entry.businessDate;
  return (
    <Card gap="sm" style={[styles.card, isWidePage && styles.wideCard]}>
      <Column
        gap={isWidePage ? 'xl' : 'sm'}
        style={isWidePage && styles.summaryRow}>
        <Column style={isWidePage && styles.person}>
          <StaffRow
            role="button"
            staffId={member.id}
            detail={runningDate ? 'On the clock' : ROLE_LABELS[member.role]}
            trailing={
              <Row gap="xs">
                <Text variant="bodyStrong" tabular>
                  {isWidePage
                    ? formatWorkedTime(timesheet.totalMinutes)
                    : formatCompactWorkedTime(timesheet.totalMinutes)}
                </Text>
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={18}
                  color="textMuted"
                />
              </Row>
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Column>
        <Row fill={isWidePage} gap="xs">
          {timesheet.days.map(day => (
            <DayCell
              key={day.date}
              {...day}
              isOnClock={day.date === runningDate}
            />
          ))}
        </Row>
      </Column>
      {isExpanded && (
        <Column>
          {timesheet.workedEntries.map((row, index) => (
            <Fragment key={row.entry.id}>
              {index > 0 && <Divider />}
              <TimeEntryRow
                {...row}
                isMissed={missed.some(({id}) => id === row.entry.id)}
                onPress={() => onCorrect(row.entry)}
              />
            </Fragment>
          ))}
        </Column>
      )}
    </Card>
  );
}

function DayCell({
  date,
  workedMinutes,
  isOnClock,
}: Timesheet['days'][number] & {isOnClock: boolean}) {
  const styles = useStyles();
  const weekdayName = WEEKDAY_NAMES[getWeekdayIndex(date)];
  const hasHours = workedMinutes > 0;
  const isWorked = hasHours || isOnClock;
  const emptyText = isOnClock ? 'Now' : '–';
  const color = isWorked ? 'primaryText' : 'textMuted';
  return (
    <Column
      fill
      accessible
      role="group"
      aria-label={`${weekdayName} ${formatWorkedTime(workedMinutes)}`}
      gap="xxs"
      align="center"
      style={[styles.day, isWorked && styles.workedDay]}>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {weekdayName.slice(0, 3)}
      </Text>
      <Text
        variant="badge"
        color={color}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit>
        {hasHours ? formatCompactWorkedTime(workedMinutes) : emptyText}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {paddingTop: spacing.sm},
  wideCard: {paddingBottom: spacing.sm},
  summaryRow: {flexDirection: 'row'},
  person: {width: '44%'},
  day: {
    paddingVertical: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  workedDay: {backgroundColor: colors.primaryTint},
}));
