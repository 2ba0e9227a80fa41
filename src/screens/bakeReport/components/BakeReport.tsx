import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CardList} from '../../../components/CardList';
import {listChoices} from '../../../components/choices';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SectionLabel, Text} from '../../../components/Text';
import {groupBy} from '../../../domain/collections';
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
import {useIsMedium} from '../../../hooks/useIsWide';
import {AllParsButton} from './AllParsButton';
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
  const isMedium = useIsMedium();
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
  const resultsByItemId = groupBy(periodResults, ({itemId}) => itemId);
  const Heading = isMedium ? Row : Column;
  return (
    <CardList
      entries={items}
      columnCount={Math.max(1, Math.floor(width / MIN_WINDOW_WIDTH_PER_COLUMN))}
      initialNumToRender={3}
      windowSize={5}
      getKey={item => item.id}
      renderCard={item => (
        <ProductCard
          item={item}
          summary={summarizeResults(resultsByItemId.get(item.id) ?? [])}
        />
      )}
      header={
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
          <Heading gap="sm">
            <Column fill={isMedium} gap="xs">
              <SectionLabel>Products and suggested pars</SectionLabel>
              <Text variant="caption" color="textMuted">
                {SUGGESTION_METHOD}
              </Text>
            </Column>
            <AllParsButton />
          </Heading>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({periodControl: {maxWidth: 400}});
