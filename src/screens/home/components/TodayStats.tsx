import type {ComponentType} from 'react';
import {useWindowDimensions} from 'react-native';
import {Grid} from '../../../components/layout';
import type {Role} from '../../../domain/types';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';
import {OrderCountStat, SalesStat, WaitStat} from './salesStats';
import {BakedStat, OnHandStat, ToBakeStat} from './stockStats';

const ALL_STATS_MIN_WINDOW_WIDTH = 700;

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
