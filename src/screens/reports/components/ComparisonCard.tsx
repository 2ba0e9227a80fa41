import {Badge} from '../../../components/Badge';
import {calculateChangePct} from '../../../domain/reports/comparison';
import {calculateAverageTicketCents} from '../../../domain/reports/sales';
import type {SalesTotals} from '../../../domain/reports/types';
import {formatQty} from '../../../domain/text';
import {useFormatMoney} from '../useFormatMoney';
import {FigureRow} from './FigureRow';
import {ReportCard} from './ReportCard';

interface Figure {
  label: string;
  getValue(totals: SalesTotals): number;
  isCount?: boolean;
}

const FIGURES: Figure[] = [
  {label: 'Gross sales', getValue: totals => totals.grossCents},
  {label: 'Net sales', getValue: totals => totals.netCents},
  {label: 'Orders', getValue: totals => totals.orderCount, isCount: true},
  {label: 'Average ticket', getValue: calculateAverageTicketCents},
];

function ChangeBadge({changePct}: {changePct: number}) {
  if (changePct === 0) {
    return <Badge label="Level" />;
  }
  return changePct > 0 ? (
    <Badge tone="success" icon="arrow-up" label={`Up ${changePct}%`} />
  ) : (
    <Badge tone="danger" icon="arrow-down" label={`Down ${-changePct}%`} />
  );
}

interface ComparisonCardProps {
  totals: SalesTotals;
  baselineTotals: SalesTotals;
  baselinePhrase: string;
}

export function ComparisonCard({
  totals,
  baselineTotals,
  baselinePhrase,
}: ComparisonCardProps) {
  const formatCents = useFormatMoney();
  return (
    <ReportCard title={`Against ${baselinePhrase}`}>
      {FIGURES.map(({label, getValue, isCount}) => {
        const formatValue = isCount ? formatQty : formatCents;
        const value = getValue(totals);
        const baselineValue = getValue(baselineTotals);
        const changePct = calculateChangePct(value, baselineValue);
        return (
          <FigureRow
            key={label}
            label={label}
            detail={`${formatValue(value)}, was ${formatValue(baselineValue)}`}>
            {changePct !== null && <ChangeBadge changePct={changePct} />}
          </FigureRow>
        );
      })}
    </ReportCard>
  );
}
