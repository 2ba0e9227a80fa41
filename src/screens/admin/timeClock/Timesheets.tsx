import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ValueRow} from '../../../components/ValueRow';
import {sumBy} from '../../../domain/collections';
import {buildTimesheets, formatWorkedTime} from '../../../domain/shifts/hours';
import type {TimeEntry} from '../../../domain/types';
import {selectAllStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {TimesheetCard} from './TimesheetCard';

export interface TimesheetsProps {
  entries: TimeEntry[];
  dates: string[];
  onCorrect(entry: TimeEntry): void;
}

export function Timesheets({entries, dates, onCorrect}: TimesheetsProps) {
  const staff = useAppSelector(selectAllStaff);
  const timesheets = buildTimesheets(entries, dates);
  if (timesheets.size === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="time-outline" size={72} />}
        title="No hours in this week"
        message="Staff clock in and out where they enter their PIN."
      />
    );
  }
  const totalMinutes = sumBy(
    [...timesheets.values()],
    timesheet => timesheet.totalMinutes,
  );
  return (
    <>
      {staff.map(member => {
        const timesheet = timesheets.get(member.id);
        return (
          timesheet && (
            <TimesheetCard
              key={member.id}
              member={member}
              timesheet={timesheet}
              onCorrect={onCorrect}
            />
          )
        );
      })}
      <Card>
        <ValueRow
          label="All finished shifts"
          value={formatWorkedTime(totalMinutes)}
        />
      </Card>
    </>
  );
}
