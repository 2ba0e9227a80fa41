import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import {
  selectCashExpectedCents,
  selectPreviousDayGrossCents,
} from '../../../features/reports/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useCurrency} from '../../../hooks/useCurrency';
import {SectionTile} from './SectionTile';

export function ReportsTile() {
  const currency = useCurrency();
  const today = useBusinessDate();
  const yesterdayCents = useAppSelector(state =>
    selectPreviousDayGrossCents(state, today),
  );
  const cashCents = useAppSelector(state =>
    selectCashExpectedCents(state, today),
  );
  return (
    <SectionTile
      section="Reports"
      icon="bar-chart"
      summary="Sales, cash and waste">
      <ValueRow
        label="Yesterday"
        value={formatMoney(yesterdayCents, currency)}
      />
      <ValueRow
        label="Cash expected"
        value={formatMoney(cashCents, currency)}
      />
    </SectionTile>
  );
}
