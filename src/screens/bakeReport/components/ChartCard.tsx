import {useState} from 'react';
import {Card} from '../../../components/Card';
import {ChipRow} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {
  type DailyResult,
  summarizeDays,
} from '../../../domain/forecast/bakeReport';
import {FORECAST_METHOD} from '../../../domain/forecast/forecast';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {spacing} from '../../../theme/tokens';
import {ResultChart} from './ResultChart';

const ALL_PRODUCTS = 'all';

interface ChartCardProps {
  results: DailyResult[];
  dayCount: number;
}

export function ChartCard({results, dayCount}: ChartCardProps) {
  const today = useBusinessDate();
  const items = useAppSelector(selectBakedItems);
  const [itemId, setItemId] = useState(ALL_PRODUCTS);
  const chartResults = results.filter(
    result => itemId === ALL_PRODUCTS || result.itemId === itemId,
  );
  return (
    <Card>
      <Text role="heading" variant="heading">
        Forecast against sold
      </Text>
      <ChipRow
        label="Product"
        choices={[
          {value: ALL_PRODUCTS, label: 'All products'},
          ...items.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={itemId}
        onChange={setItemId}
        bleed={spacing.lg}
      />
      <ResultChart
        days={summarizeDays(chartResults, today, dayCount)}
        marksSellOuts={itemId !== ALL_PRODUCTS}
      />
      <Text variant="caption" color="textMuted">
        {FORECAST_METHOD}
      </Text>
    </Card>
  );
}
