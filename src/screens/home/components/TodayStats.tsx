import {Grid} from '../../../components/layout';
import {StatCard} from '../../../components/StatCard';
import {formatMoney} from '../../../domain/money';
import {formatMinutes} from '../../../domain/time';
import {
  selectSalesSummary,
  selectTypicalWaitMinutes,
} from '../../../features/orders/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';

export function TodayStats() {
  const isWide = useIsWide();
  const currency = useCurrency();
  const businessDate = useBusinessDate();
  const sales = useAppSelector(state =>
    selectSalesSummary(state, businessDate),
  );
  const waitMinutes = useAppSelector(state =>
    selectTypicalWaitMinutes(state, businessDate),
  );
  return (
    <Grid columnCount={isWide ? 3 : 2} gap={isWide ? 'lg' : 'md'}>
      <StatCard
        label="Sales today"
        icon="trending-up"
        tone="success"
        value={formatMoney(sales.grossCents, currency)}
        detail="Before tax"
      />
      <StatCard
        label="Orders"
        icon="receipt-outline"
        value={String(sales.orderCount)}
        detail={`Average ${formatMoney(sales.averageTicketCents, currency)}`}
      />
      {isWide && (
        <StatCard
          label="Typical wait"
          icon="timer-outline"
          value={waitMinutes === null ? '–' : formatMinutes(waitMinutes)}
          detail="From paid to ready"
        />
      )}
    </Grid>
  );
}
