import moment from 'moment';
import {View} from 'react-native';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import type {DaySummary} from '../../../domain/forecast/bakeReport';
import {formatQty, joinDetails} from '../../../domain/text';
import {createThemedStyles} from '../../../theme/createThemedStyles';

const CHART_HEIGHT = 150;
const DAYS_PER_WEEK = 7;

interface ResultChartProps {
  days: DaySummary[];
  /** Off for all products together, because one of them sells out on most days. */
  marksSellOuts: boolean;
}

function formatDate(date: string): string {
  return moment.utc(date).format('MMM D');
}

/** Each day's sales as a bar, with a mark at its forecast. */
export function ResultChart({days, marksSellOuts}: ResultChartProps) {
  const styles = useStyles();
  const maxQty = Math.max(
    1,
    ...days.map(day => Math.max(day.soldQty, day.expectedQty ?? 0)),
  );
  const getHeight = (qty: number) => `${(100 * qty) / maxQty}%` as const;
  const legend = [
    {label: 'Sold', style: [styles.bar, styles.swatch]},
    {label: 'Forecast', style: [styles.swatch, styles.mark]},
    ...(marksSellOuts
      ? [{label: 'Sold out', style: [styles.soldOutBar, styles.swatch]}]
      : []),
  ];
  return (
    <Column gap="sm">
      <Row aria-hidden wrap>
        <Text fill variant="caption" color="textMuted">
          {formatQty(maxQty)}
        </Text>
        {legend.map(({label, style}) => (
          <Row key={label} gap="xs">
            <View style={style} />
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <Row gap="none" align="stretch" style={styles.plot}>
        {days.map(({date, soldQty, expectedQty, soldOutCount}) => {
          const isSoldOut = marksSellOuts && soldOutCount > 0;
          return (
            <Column
              key={date}
              fill
              accessible
              role="img"
              aria-label={joinDetails(
                `${formatDate(date)}: sold ${soldQty}`,
                expectedQty !== null && `forecast ${expectedQty}`,
                isSoldOut && 'sold out',
              )}
              align="center"
              justify="flex-end">
              <View
                style={[
                  styles.bar,
                  isSoldOut && styles.soldOutBar,
                  {height: getHeight(soldQty)},
                ]}
              />
              {expectedQty !== null && (
                <View
                  style={[
                    styles.mark,
                    styles.overlay,
                    {bottom: getHeight(expectedQty)},
                  ]}
                />
              )}
            </Column>
          );
        })}
      </Row>
      <DateAxis dates={days.map(day => day.date)} />
    </Column>
  );
}

/** Names each day of one week, or the first day of each of several weeks. */
function DateAxis({dates}: {dates: string[]}) {
  const isOneWeek = dates.length <= DAYS_PER_WEEK;
  return (
    <Row aria-hidden gap="none">
      {dates
        .filter((_date, index) => isOneWeek || index % DAYS_PER_WEEK === 0)
        .map(date => (
          <Text
            key={date}
            fill
            variant="caption"
            color="textMuted"
            align={isOneWeek ? 'center' : undefined}>
            {isOneWeek ? moment.utc(date).format('ddd') : formatDate(date)}
          </Text>
        ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: {
    height: CHART_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: {
    width: '60%',
    maxWidth: 56,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.primary,
  },
  soldOutBar: {backgroundColor: colors.warning},
  mark: {height: 3, borderRadius: 2, backgroundColor: colors.text},
  overlay: {position: 'absolute', width: '88%', maxWidth: 72, marginBottom: -1},
  swatch: {width: 12, height: 12, borderRadius: 4},
}));
