import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {listItemChoices} from '../../../components/form/itemChoices';
import {SelectField} from '../../../components/form/SelectField';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {
  type DailyResult,
  summarizeDays,
} from '../../../domain/forecast/bakeReport';
import {FORECAST_METHOD} from '../../../domain/forecast/forecast';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useIsMedium} from '../../../hooks/useIsWide';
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
  const isMedium = useIsMedium();
  const Heading = isMedium ? Row : Column;
  const chartResults = results.filter(
    result => itemId === ALL_PRODUCTS || result.itemId === itemId,
  );
  return (
    <Card>
      <Heading gap="md" align={isMedium ? 'flex-start' : 'stretch'}>
        <Column fill={isMedium} gap="xxs">
          <Text role="heading" variant="heading">
            Forecast against sold
          </Text>
          <Text variant="caption" color="textMuted">
            {FORECAST_METHOD}
          </Text>
        </Column>
        <Column style={isMedium && styles.productField}>
          <SelectField
            label="Product"
            choices={[
              {
                value: ALL_PRODUCTS,
                label: 'All products',
                picture: <Illustration name="dozen" size={40} />,
              },
              ...listItemChoices(items),
            ]}
            value={itemId}
            onChange={setItemId}
          />
        </Column>
      </Heading>
      <ResultChart
        days={summarizeDays(chartResults, today, dayCount)}
        marksSellOuts={itemId !== ALL_PRODUCTS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({productField: {width: 260}});
