import {StatCard} from '../../../components/StatCard';
import {formatMoney} from '../../../domain/money';
import {formatMinutes} from '../../../domain/time';
import {
  selectSalesSummary,
  selectTypicalWaitMinutes,
} from '../../../features/orders/selectors';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useCurrency} from '../../../hooks/useCurrency';

function useSalesSummary(): ReturnType<typeof selectSalesSummary> {
  const businessDate = useBusinessDate();
  return useAppSelector(state => selectSalesSummary(state, businessDate));
}

export function SalesStat() {
  const currency = useCurrency();
  const {grossCents} = useSalesSummary();
  return (
    <StatCard
      label="Sales today"
      icon="trending-up"
      tone="success"
      value={formatMoney(grossCents, currency)}
      detail="Before tax"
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
  return (
    <StatCard
      label="Typical wait"
      icon="timer-outline"
      value={waitMinutes === null ? '–' : formatMinutes(waitMinutes)}
      detail="From paid to ready"
    />
  );
}
