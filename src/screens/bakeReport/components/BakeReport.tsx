import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {listChoices} from '../../../components/choices';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Column, Grid} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SectionLabel, Text} from '../../../components/Text';
import {
  type DailyResult,
  summarizeResults,
} from '../../../domain/forecast/bakeReport';
import {
  explainMissingForecast,
  SUGGESTION_METHOD,
} from '../../../domain/forecast/forecast';
import {addDays} from '../../../domain/time';
import {selectForecasts} from '../../../features/forecast/selectors';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {ChartCard} from './ChartCard';
import {ProductCard} from './ProductCard';
import {ResultStats} from './ResultStats';

const DAY_COUNTS = {week: 7, fourWeeks: 28};
type Period = keyof typeof DAY_COUNTS;
const PERIOD_CHOICES = listChoices<Period>({
  week: 'Last 7 days',
  fourWeeks: 'Last 4 weeks',
});
const MIN_WINDOW_WIDTH_PER_COLUMN = 400;

export function BakeReport({results}: {results: DailyResult[]}) {
  const {width} = useWindowDimensions();
  const today = useBusinessDate();
  const items = useAppSelector(selectBakedItems);
  const missingReason = explainMissingForecast(
    useAppSelector(selectForecasts),
    today,
  );
  const [period, setPeriod] = useState<Period>('fourWeeks');
  if (results.length === 0) {
    return (
      <EmptyState
        picture={<Illustration name="bagel-plain" size={128} />}
        title="Nothing to report yet"
        message="Sales, waste and sell-outs appear the day after you first sell a baked product. The forecast follows after two weeks."
      />
    );
  }

  const dayCount = DAY_COUNTS[period];
  const firstDate = addDays(today, -dayCount);
  const periodResults = results.filter(({date}) => date >= firstDate);
  return (
    <>
      <Column style={styles.periodControl}>
        <SegmentedControl
          label="Period"
          choices={PERIOD_CHOICES}
          value={period}
          onChange={setPeriod}
        />
      </Column>
      {missingReason && <Notice tone="neutral" {...missingReason} />}
      <ResultStats summary={summarizeResults(periodResults)} />
      <ChartCard results={periodResults} dayCount={dayCount} />
      <Column gap="xs">
        <SectionLabel>Products and suggested pars</SectionLabel>
        <Text variant="caption" color="textMuted">
          {SUGGESTION_METHOD}
        </Text>
      </Column>
      <Grid
        columnCount={Math.max(
          1,
          Math.floor(width / MIN_WINDOW_WIDTH_PER_COLUMN),
        )}>
        {items.map(item => (
          <ProductCard
            key={item.id}
            item={item}
            summary={summarizeResults(
              periodResults.filter(({itemId}) => itemId === item.id),
            )}
          />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({periodControl: {maxWidth: 400}});
