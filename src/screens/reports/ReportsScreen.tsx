import {useState} from 'react';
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
import {PeriodControls} from './components/PeriodControls';
import {ReportBody, ReportSkeleton} from './components/ReportBody';
import {BakeReportButton, CloseDayButton} from './components/routeButtons';
import {ExportSheet} from './export/ExportSheet';
import {useReport} from './useReport';
import {useReportLayout} from './useReportLayout';
import {useSyncWarnings} from './useSyncWarnings';

export function ReportsScreen() {
  const store = useAppSelector(selectStore);
  const today = useBusinessDate();
  const isLarge = useReportLayout() === 'large';
  const [kind, setKind] = useState<PeriodKind>('day');
  // Null follows today, so a screen that stays open overnight moves on with it.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const date = chosenDate ?? today;
  const period = getPeriod(kind, date);
  const report = useReport(period);
  const {warnings, areAllDevicesSynced} = useSyncWarnings(period);

  const controls = (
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
  );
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
          {isLarge && controls}
          <Button
            label="Export"
            icon="download-outline"
            variant="tinted"
            onPress={() => setIsExportOpen(true)}
          />
          {isLarge && <CloseDayButton />}
        </>
      }
      footer={
        !isLarge && (
          <Row justify="flex-end">
            <BakeReportButton />
            <CloseDayButton />
          </Row>
        )
      }>
      {!isLarge && controls}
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
      {isLarge && (
        <Row justify="flex-end">
          <BakeReportButton />
        </Row>
      )}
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
