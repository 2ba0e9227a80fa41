import {useCallback} from 'react';
import {isPeriodOnDevice, type Period} from '../../domain/reports/periods';
import type {PeriodReport} from '../../domain/reports/types';
import {selectDayReport} from '../../features/reports/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {usePolledServerData} from '../../hooks/usePolledServerData';
import type {ServerData} from '../../hooks/useServerData';
import type {ApiClient} from '../../services/ApiClient';
import {fetchPeriodReport} from '../../services/reportsApi';

/** Computes today and yesterday on the device, and fetches every other period. */
export function useReport(period: Period): ServerData<PeriodReport> {
  const {startDate, endDate} = period;
  const isOnDevice = isPeriodOnDevice(period, useBusinessDate());
  const localReport = useAppSelector(state =>
    isOnDevice ? selectDayReport(state, startDate) : null,
  );
  const fetchReport = useCallback(
    (api: ApiClient) => fetchPeriodReport(api, {startDate, endDate}),
    [startDate, endDate],
  );
  const serverReport = usePolledServerData(isOnDevice ? null : fetchReport);
  return localReport
    ? {status: 'loaded', data: localReport, reload: serverReport.reload}
    : serverReport;
}
