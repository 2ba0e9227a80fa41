import {WaitStatCard} from '../../../components/orders/WaitStatCard';
import {StatCard} from '../../../components/StatCard';
import {formatMoney} from '../../../domain/money';
import {
  describeChange,
  getPeriodNames,
} from '../../../domain/reports/comparison';
import {getPeriod} from '../../../domain/reports/periods';
import {
  selectSalesSummary,
  selectTypicalWaitMinutes,
} from '../../../features/orders/selectors';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBaselineSales} from '../../../hooks/useBaselineSales';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useCurrency} from '../../../hooks/useCurrency';

function useSalesSummary(): ReturnType<typeof selectSalesSummary> {
  const businessDate = useBusinessDate();
  return useAppSelector(state => selectSalesSummary(state, businessDate));
}

export function SalesStat() {
  const currency = useCurrency();
  const today = useBusinessDate();
  const {grossCents} = useSalesSummary();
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

export function OrderCountStat() {
  const currency = useCurrency();
  const isManager = useAppSelector(selectIsManagerUnlocked);
  const {orderCount, averageTicketCents} = useSalesSummary();
  return (
    <StatCard
      label="Orders"
      icon="receipt-outline"
      value={String(orderCount)}
      detail={
        isManager
          ? `Average ${formatMoney(averageTicketCents, currency)}`
          : 'Paid today'
      }
    />
  );
}

export function WaitStat() {
  const businessDate = useBusinessDate();
  const waitMinutes = useAppSelector(state =>
    selectTypicalWaitMinutes(state, businessDate),
  );
  return <WaitStatCard waitMinutes={waitMinutes} />;
}
