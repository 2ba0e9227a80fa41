import {Children, memo, type PropsWithChildren} from 'react';
import {Column, Grid} from '../../../components/layout';
import {StatCard} from '../../../components/StatCard';
import type {PeriodReport} from '../../../domain/reports/types';
import {formatCount, formatQty} from '../../../domain/text';
import {useFormatMoney} from '../useFormatMoney';
import {type ReportLayout, useReportLayout} from '../useReportLayout';

export const STAT_COUNT = 5;

const COLUMN_COUNTS: Record<
  ReportLayout,
  {firstRow: number; otherRows: number}
> = {
  small: {firstRow: 1, otherRows: 2},
  medium: {firstRow: 2, otherRows: 3},
  large: {firstRow: STAT_COUNT, otherRows: 0},
};

/** Lays out STAT_COUNT children without an empty cell. */
export function StatGrid({children}: PropsWithChildren) {
  const {firstRow, otherRows} = COLUMN_COUNTS[useReportLayout()];
  const cells = Children.toArray(children);
  return (
    <Column gap="md">
      <Grid columnCount={firstRow}>{cells.slice(0, firstRow)}</Grid>
      {otherRows > 0 && (
        <Grid columnCount={otherRows}>{cells.slice(firstRow)}</Grid>
      )}
    </Column>
  );
}

interface ReportStatsProps {
  report: PeriodReport;
  isDay: boolean;
}

export const ReportStats = memo(({report, isDay}: ReportStatsProps) => {
  const formatCents = useFormatMoney();
  const {totals, cash} = report;
  return (
    <StatGrid>
      <StatCard
        label="Gross sales"
        icon="trending-up"
        tone="success"
        value={formatCents(totals.grossCents)}
        detail={`Net ${formatCents(totals.netCents)}`}
      />
      <StatCard
        label="Orders"
        icon="receipt-outline"
        value={formatQty(totals.orderCount)}
        detail={`Average ${formatCents(report.averageTicketCents)}`}
      />
      <StatCard
        label="Tax"
        icon="business-outline"
        value={formatCents(totals.taxCents)}
        detail="After refunds"
      />
      <StatCard
        label="Refunds"
        icon="return-down-back"
        tone="danger"
        value={formatCents(totals.refundCents)}
        detail={`${formatCount(report.refundedOrderCount, 'order')}, before tax`}
      />
      {isDay ? (
        <StatCard
          label="Cash expected"
          icon="cash-outline"
          tone="success"
          value={formatCents(cash.expectedCents)}
          detail={
            cash.floatCents > 0
              ? `Includes ${formatCents(cash.floatCents)} float`
              : 'No opening float'
          }
        />
      ) : (
        <StatCard
          label="Tips"
          icon="heart-outline"
          tone="success"
          value={formatCents(report.tipCents)}
          detail="Not part of sales"
        />
      )}
    </StatGrid>
  );
});
