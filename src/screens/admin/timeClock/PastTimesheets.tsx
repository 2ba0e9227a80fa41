import {useCallback} from 'react';
import {ServerDataView} from '../../../components/ServerDataView';
import {addDays} from '../../../domain/time';
import {selectTable} from '../../../features/records/selectors';
import {selectTimeEntries} from '../../../features/shifts/timeClockSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useServerData} from '../../../hooks/useServerData';
import type {ApiClient} from '../../../services/ApiClient';
import {fetchTimeEntries} from '../../../services/shiftsApi';
import {Timesheets, type TimesheetsProps} from './Timesheets';

/** This device's versions replace the fetched ones, so a correction shows as soon as it is saved. */
export function PastTimesheets({
  dates,
  onCorrect,
}: Omit<TimesheetsProps, 'entries'>) {
  const localTable = useAppSelector(state => selectTable(state, 'timeEntry'));
  const localEntries = useAppSelector(selectTimeEntries);
  // An overnight entry of the previous date can overlap the week's first entries.
  const startDate = addDays(dates[0], -1);
  const endDate = dates[dates.length - 1];
  const serverData = useServerData(
    useCallback(
      (api: ApiClient) => fetchTimeEntries(api, {startDate, endDate}),
      [startDate, endDate],
    ),
  );
  return (
    <ServerDataView
      state={serverData}
      subject="these hours"
      offlineMessage="Earlier weeks need a connection. This week’s hours are always here.">
      {fetchedEntries => (
        <Timesheets
          entries={[
            ...fetchedEntries.filter(entry => !localTable.has(entry.id)),
            ...localEntries,
          ]}
          dates={dates}
          onCorrect={onCorrect}
        />
      )}
    </ServerDataView>
  );
}
