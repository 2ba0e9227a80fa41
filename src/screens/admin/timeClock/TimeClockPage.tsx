import {useState} from 'react';
import {Button, IconButton} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {MissedClockOuts} from '../../../components/shifts/MissedClockOuts';
import {
  type CorrectionTarget,
  TimeEntrySheet,
} from '../../../components/shifts/TimeEntrySheet';
import {Text} from '../../../components/Text';
import {formatPeriod, getPeriod} from '../../../domain/reports/periods';
import {listWeekDates} from '../../../domain/shifts/hours';
import {addDays} from '../../../domain/time';
import {selectTimeEntries} from '../../../features/shifts/timeClockSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import type {AdminPageProps} from '../AdminPageProps';
import {PastTimesheets} from './PastTimesheets';
import {Timesheets} from './Timesheets';

const RECENT_WEEK_NAMES = ['This week', 'Last week'];

export function TimeClockPage({onBack}: AdminPageProps) {
  const today = useBusinessDate();
  const localEntries = useAppSelector(selectTimeEntries);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [target, setTarget] = useState<CorrectionTarget | null>(null);
  const date = addDays(today, -7 * weeksAgo);
  const dates = listWeekDates(date);

  return (
    <Screen
      scroll
      title="Time clock"
      onBack={onBack}
      subtitle="Hours worked, week by week"
      mainAction={
        <Button
          size="large"
          icon="add"
          label="Add entry"
          onPress={() => setTarget({date})}
        />
      }>
      <MissedClockOuts onCorrect={entry => setTarget({entry})} />
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <Column fill gap="xxs">
          <Text variant="heading" align="center">
            {RECENT_WEEK_NAMES[weeksAgo] ?? `${weeksAgo} weeks ago`}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {formatPeriod(getPeriod('week', date), today)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      {weeksAgo === 0 ? (
        <Timesheets
          entries={localEntries}
          dates={dates}
          onCorrect={entry => setTarget({entry})}
        />
      ) : (
        <PastTimesheets dates={dates} onCorrect={entry => setTarget({entry})} />
      )}
      {target && <TimeEntrySheet {...target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
