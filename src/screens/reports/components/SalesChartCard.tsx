import {useState} from 'react';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import type {ChartPoint} from '../../../domain/reports/charts';
import type {PeriodNames} from '../../../domain/reports/comparison';
import {useFormatMoney} from '../useFormatMoney';
import {BarChart} from './BarChart';
import {ReportCard} from './ReportCard';

interface SalesChartCardProps {
  title: string;
  subtitle?: string | null;
  points: ChartPoint[];
  names: PeriodNames;
}

export function SalesChartCard({
  title,
  subtitle,
  points,
  names,
}: SalesChartCardProps) {
  const formatCents = useFormatMoney();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const hasBaseline = points.some(point => point.baselineCents > 0);
  const describeBaseline = (point: ChartPoint) =>
    hasBaseline ? `${names.baseline}: ${formatCents(point.baselineCents)}` : '';

  if (!hasBaseline && points.every(point => point.cents === 0)) {
    return (
      <ReportCard title={title}>
        <Text color="textMuted">No sales to chart.</Text>
      </ReportCard>
    );
  }
  return (
    <ReportCard
      title={title}
      subtitle={subtitle}
      action={
        <Button
          label="Figures"
          accessibilityLabel={`Figures: ${title}`}
          variant="plain"
          onPress={() => setIsTableOpen(true)}
        />
      }>
      {hasBaseline && (
        <Row wrap gap="sm">
          <Badge tone="primary" icon="square" label={names.current} />
          <Badge icon="square" label={names.baseline} />
        </Row>
      )}
      <BarChart
        points={points}
        hasBaseline={hasBaseline}
        describePoint={point =>
          `${point.name}: ${formatCents(point.cents)}. ${describeBaseline(point)}`.trim()
        }
      />
      {isTableOpen && (
        <Sheet
          title={title}
          subtitle={names.current}
          width="narrow"
          onClose={() => setIsTableOpen(false)}>
          <ListGroup>
            {points.map(point => (
              <ListRow
                key={point.name}
                title={point.name}
                detail={describeBaseline(point)}
                trailing={
                  <Text tabular variant="bodyStrong">
                    {formatCents(point.cents)}
                  </Text>
                }
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </ReportCard>
  );
}
