import type {ComponentType} from 'react';
import {Grid} from '../../../components/layout';
import type {Role} from '../../../domain/types';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsMedium, useIsWide} from '../../../hooks/useIsWide';
import {OrderCountStat, SalesStat, WaitStat} from './salesStats';
import {BakedStat, OnHandStat, ToBakeStat} from './stockStats';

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
  const isMedium = useIsMedium();
  const {role} = useAppSelector(selectCurrentStaff);
  const stats = STATS_BY_ROLE[role][isMedium ? 'all' : 'phone'];
  return (
    <Grid columnCount={stats.length} gap={isWide ? 'lg' : 'md'}>
      {stats.map((Stat, index) => (
        <Stat key={index} />
      ))}
    </Grid>
  );
}
