import type {ComponentType} from 'react';
import {useWindowDimensions} from 'react-native';
import {Grid} from '../../../components/layout';
import {StatCard} from '../../../components/StatCard';
import {formatMoney} from '../../../domain/money';
import {
  describeChange,
  getPeriodNames,
} from '../../../domain/reports/comparison';
import {getPeriod} from '../../../domain/reports/periods';
import type {Role} from '../../../domain/types';
import {selectSalesSummary} from '../../../features/orders/selectors';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBaselineSales} from '../../../hooks/useBaselineSales';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';
import {OrderCountStat, WaitStat} from './salesStats';
import {BakedStat, OnHandStat, ToBakeStat} from './stockStats';

const ALL_STATS_MIN_WINDOW_WIDTH = 700;

function SalesStat() {
  const currency = useCurrency();
  const today = useBusinessDate();
  const {grossCents} = useAppSelector(state =>
    selectSalesSummary(state, today),
  );
  const period = getPeriod('day', today);
  const baseline = useBaselineSales(period);
  const {baselinePhrase} = getPeriodNames(period, today);
  const change =
    baseline &&
    describeChange(grossCents, baseline.totals.grossCents, baselinePhrase);
  return (
    <StatCard
      label="Sales today"
      icon="trending-up"
      tone="success"
      value={formatMoney(grossCents, currency)}
      detail={change ?? 'Before tax'}
    />
  );
}

const STATS_BY_ROLE: Record<
  Role,
  {all: ComponentType[]; phone: ComponentType[]}
> = {
  manager: {
    all: [SalesStat, OrderCountStat, WaitStat, OnHandStat],
    phone: [SalesStat, OnHandStat],
  },
  cashier: {
    all: [OrderCountStat, WaitStat, OnHandStat],
    phone: [WaitStat, OnHandStat],
  },
  kitchen: {
    all: [OrderCountStat, WaitStat, OnHandStat],
    phone: [WaitStat, OnHandStat],
  },
  baker: {
    all: [OnHandStat, ToBakeStat, BakedStat],
    phone: [OnHandStat, ToBakeStat],
  },
};

export function TodayStats() {
  const isWide = useIsWide();
  const {width} = useWindowDimensions();
  const {role} = useAppSelector(selectCurrentStaff);
  const stats =
    STATS_BY_ROLE[role][width >= ALL_STATS_MIN_WINDOW_WIDTH ? 'all' : 'phone'];
  return (
    <Grid columnCount={stats.length} gap={isWide ? 'lg' : 'md'}>
      {stats.map((Stat, index) => (
        <Stat key={index} />
      ))}
    </Grid>
  );
}
