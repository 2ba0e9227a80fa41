import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, Grid, Row} from '../../../components/layout';
import {WaitStatCard} from '../../../components/orders/WaitStatCard';
import {Skeleton} from '../../../components/Skeleton';
import {listDayPoints, listHourPoints} from '../../../domain/reports/charts';
import {
  describeChange,
  getPeriodNames,
} from '../../../domain/reports/comparison';
import {isReportEmpty} from '../../../domain/reports/dayReport';
import type {Period} from '../../../domain/reports/periods';
import type {PeriodReport} from '../../../domain/reports/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBaselineSales} from '../../../hooks/useBaselineSales';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useReportLayout} from '../useReportLayout';
import {ComparisonCard} from './ComparisonCard';
import {ItemSalesCard, WasteCard} from './itemCards';
import {CashCard, SalesCard, TendersCard} from './moneyCards';
import {ReportStats, STAT_COUNT, StatGrid} from './ReportStats';
import {SalesChartCard} from './SalesChartCard';

export function ReportSkeleton() {
  return (
    <>
      <StatGrid>
        {Array.from({length: STAT_COUNT}, (_, index) => (
          <Skeleton key={index} height={130} />
        ))}
      </StatGrid>
      <Skeleton height={420} />
    </>
  );
}

function EmptyReport({period}: {period: Period}) {
  const isUnfinished = period.endDate >= useBusinessDate();
  return (
    <EmptyState
      picture={<IconTile icon="bar-chart-outline" size={72} />}
      title={isUnfinished ? 'No sales yet' : `No sales that ${period.kind}`}
      message={
        isUnfinished
          ? 'The figures appear with the first paid order.'
          : 'Use the arrows or the calendar to choose another date.'
      }
    />
  );
}

interface ReportBodyProps {
  report: PeriodReport;
  period: Period;
}

export const ReportBody = memo(({report, period}: ReportBodyProps) => {
  const layout = useReportLayout();
  const {dayStartHour} = useAppSelector(selectStore);
  const names = getPeriodNames(period, useBusinessDate());
  const baseline = useBaselineSales(period);
  if (isReportEmpty(report)) {
    return <EmptyReport period={period} />;
  }

  const isDay = period.kind === 'day';
  const mainChart = (
    <SalesChartCard
      title={isDay ? 'Sales by hour' : 'Sales by day'}
      subtitle={
        baseline &&
        describeChange(
          report.totals.grossCents,
          baseline.totals.grossCents,
          names.baselinePhrase,
        )
      }
      points={
        isDay
          ? listHourPoints(report, baseline, dayStartHour)
          : listDayPoints(report, baseline, period)
      }
      names={names}
    />
  );
  const itemCards = (
    <Grid grow columnCount={layout === 'medium' ? 2 : 1}>
      <ItemSalesCard items={report.items} />
      <WasteCard waste={report.waste} />
    </Grid>
  );
  return (
    <Column gap="md">
      <ReportStats report={report} isDay={isDay} />
      {layout === 'large' ? (
        <Row align="stretch">
          <Column style={styles.chartColumn}>{mainChart}</Column>
          <Column style={styles.itemColumn}>{itemCards}</Column>
        </Row>
      ) : (
        <>
          {mainChart}
          {itemCards}
        </>
      )}
      <Grid columnCount={layout === 'small' ? 1 : 2}>
        <SalesCard report={report} />
        <Column gap="md" style={styles.stack}>
          {baseline && baseline.totals.orderCount > 0 && (
            <ComparisonCard
              totals={report.totals}
              baselineTotals={baseline.totals}
              baselinePhrase={names.baselinePhrase}
            />
          )}
          <WaitStatCard waitMinutes={report.typicalWaitMinutes} />
        </Column>
        <TendersCard report={report} />
        {isDay ? (
          <CashCard cash={report.cash} />
        ) : (
          <SalesChartCard
            title="Sales by hour"
            points={listHourPoints(report, undefined, dayStartHour)}
            names={names}
          />
        )}
      </Grid>
    </Column>
  );
});

const styles = StyleSheet.create({
  chartColumn: {flex: 3},
  itemColumn: {flex: 2},
  stack: {flexGrow: 1},
});
