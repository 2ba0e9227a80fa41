import {useWindowDimensions} from 'react-native';
import {Grid} from '../../../components/layout';
import {StatCard} from '../../../components/StatCard';
import {sumBy} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {describeVariance} from '../../../domain/shifts/cashCount';
import {buildTimesheets, formatWorkedTime} from '../../../domain/shifts/hours';
import {formatCount} from '../../../domain/text';
import {selectDayReport} from '../../../features/reports/selectors';
import {selectClosingDrawers} from '../../../features/shifts/drawerSelectors';
import {selectTimeEntries} from '../../../features/shifts/timeClockSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {getVarianceTone} from '../../drawer/components/DrawerResult';

const SINGLE_ROW_MIN_WINDOW_WIDTH = 1240;

export function SummaryStats({businessDate}: {businessDate: string}) {
  const {width} = useWindowDimensions();
  const currency = useCurrency();
  const {totals, waste} = useAppSelector(state =>
    selectDayReport(state, businessDate),
  );
  const timesheets = [
    ...buildTimesheets(useAppSelector(selectTimeEntries), [
      businessDate,
    ]).values(),
  ];
  return (
    <Grid columnCount={width >= SINGLE_ROW_MIN_WINDOW_WIDTH ? 4 : 2}>
      <StatCard
        label="Net sales"
        icon="trending-up"
        tone="success"
        value={formatMoney(totals.netCents, currency)}
        detail={formatCount(totals.orderCount, 'order')}
      />
      <CashCountStat businessDate={businessDate} />
      <StatCard
        label="Hours"
        icon="time-outline"
        value={formatWorkedTime(
          sumBy(timesheets, timesheet => timesheet.totalMinutes),
        )}
        detail="Finished shifts"
      />
      <StatCard
        label="Waste"
        icon="trash-outline"
        tone="warning"
        value={String(sumBy(waste, product => product.wastedQty))}
        detail={formatCount(waste.length, 'product')}
      />
    </Grid>
  );
}

function CashCountStat({businessDate}: {businessDate: string}) {
  const currency = useCurrency();
  const countedDrawers = useAppSelector(state =>
    selectClosingDrawers(state, businessDate),
  ).filter(({session}) => session.state === 'closed');
  const countedCents = sumBy(
    countedDrawers,
    ({session}) => session.countedCents ?? 0,
  );
  const varianceCents = sumBy(
    countedDrawers,
    drawer => drawer.varianceCents ?? 0,
  );
  return countedDrawers.length === 0 ? (
    <StatCard
      label="Drawer"
      icon="cash-outline"
      tone="neutral"
      value="–"
      detail="Not counted"
    />
  ) : (
    <StatCard
      label="Drawer"
      icon="cash-outline"
      tone={getVarianceTone(varianceCents)}
      value={formatMoney(countedCents, currency)}
      detail={describeVariance(varianceCents, currency)}
    />
  );
}
