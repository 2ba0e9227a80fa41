import {useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ServerDataView} from '../../components/ServerDataView';
import {getPeriod, type PeriodKind} from '../../domain/reports/periods';
import {joinDetails} from '../../domain/text';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useIsMedium} from '../../hooks/useIsWide';
import {PeriodControls} from './components/PeriodControls';
import {ReportBody, ReportSkeleton} from './components/ReportBody';
import {BakeReportButton, CloseDayButton} from './components/routeButtons';
import {ExportSheet} from './export/ExportSheet';
import {useReport} from './useReport';
import {useSyncWarnings} from './useSyncWarnings';

export function ReportsScreen() {
  const store = useAppSelector(selectStore);
  const today = useBusinessDate();
  const isMedium = useIsMedium();
  const [kind, setKind] = useState<PeriodKind>('day');
  // Null follows today, so a screen that stays open overnight moves on with it.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const date = chosenDate ?? today;
  const period = useMemo(() => getPeriod(kind, date), [kind, date]);
  const report = useReport(period);
  const {warnings, areAllDevicesSynced} = useSyncWarnings(period);

  return (
    <Screen
      scroll
      title="Reports"
      subtitle={joinDetails(
        store.name,
        areAllDevicesSynced && 'all devices synced',
      )}
      actions={
        <>
          {isMedium && <BakeReportButton />}
          <Button
            label="Export"
            icon="download-outline"
            variant="tinted"
            onPress={() => setIsExportOpen(true)}
          />
          {isMedium && <CloseDayButton />}
        </>
      }
      footer={
        !isMedium && (
          <Row>
            <BakeReportButton />
            <CloseDayButton />
          </Row>
        )
      }>
      <PeriodControls
        period={period}
        date={date}
        onChangeKind={setKind}
        onChangeDate={nextDate =>
          setChosenDate(
            getPeriod(kind, nextDate).endDate >= today ? null : nextDate,
          )
        }
      />
      {report.data && warnings.length > 0 && (
        <Notice
          tone="warning"
          title="Not everything has synced"
          message={warnings.join(' ')}
        />
      )}
      <ServerDataView
        state={report}
        subject="this report"
        offlineMessage="Weeks, months and older days need the connection. Today and yesterday work without it."
        skeleton={<ReportSkeleton />}>
        {data => <ReportBody report={data} period={period} />}
      </ServerDataView>

      {isExportOpen && (
        <ExportSheet
          startDate={period.startDate}
          endDate={period.endDate < today ? period.endDate : today}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
