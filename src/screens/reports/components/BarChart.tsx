import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {formatCompactMoney} from '../../../domain/money';
import {type ChartPoint, listAxisTicks} from '../../../domain/reports/charts';
import {useCurrency} from '../../../hooks/useCurrency';
import {createThemedStyles} from '../../../theme/createThemedStyles';

const LABEL_HEIGHT = 24;
const MAX_LABEL_FONT_SCALE = 1.15;
/** At `MAX_LABEL_FONT_SCALE`. */
const LABEL_CHARACTER_WIDTH = 8.5;
const BAR_RADIUS = 6;

interface BarChartProps {
  points: ChartPoint[];
  hasBaseline: boolean;
  /** Returns what a screen reader says for the point. */
  describePoint(point: ChartPoint): string;
}

export function BarChart({points, hasBaseline, describePoint}: BarChartProps) {
  const styles = useStyles();
  const currency = useCurrency();
  const {width} = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(width);
  const ticks = listAxisTicks(
    Math.max(...points.flatMap(point => [point.cents, point.baselineCents])),
  );
  const getBarHeight = (cents: number) =>
    `${(100 * cents) / Math.max(...ticks)}%` as const;
  const labelWidth =
    LABEL_CHARACTER_WIDTH *
    Math.max(...points.map(point => point.axisLabel.length + 1));
  const labelStep = Math.ceil((labelWidth * points.length) / plotWidth);

  return (
    <Row gap="sm" align="stretch" style={styles.chart}>
      <Column aria-hidden justify="space-between" style={styles.valueAxis}>
        {ticks.map(cents => (
          <View key={cents} style={styles.label}>
            <Text
              tabular
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              variant="caption"
              color="textMuted"
              align="right">
              {formatCompactMoney(cents, currency)}
            </Text>
          </View>
        ))}
      </Column>
      <Row
        fill
        gap="none"
        align="stretch"
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        {points.map((point, index) => (
          <Column
            key={point.name}
            fill
            accessible
            role="img"
            aria-label={describePoint(point)}
            align="center">
            <View style={styles.bars}>
              <View
                style={[
                  styles.bar,
                  styles.currentBar,
                  {height: getBarHeight(point.cents)},
                ]}
              />
              {hasBaseline && (
                <View
                  style={[
                    styles.bar,
                    styles.baselineBar,
                    {height: getBarHeight(point.baselineCents)},
                  ]}
                />
              )}
            </View>
            <View style={[styles.label, styles.labelAnchor]}>
              {index % labelStep === 0 && (
                <Text
                  variant="caption"
                  color="textMuted"
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  align="center"
                  style={[styles.axisLabel, {width: labelWidth}]}>
                  {point.axisLabel}
                </Text>
              )}
            </View>
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {flexGrow: 1, minHeight: 220},
  valueAxis: {flexDirection: 'column-reverse', marginBottom: LABEL_HEIGHT / 2},
  label: {height: LABEL_HEIGHT, justifyContent: 'center'},
  labelAnchor: {alignItems: 'center'},
  // A label may be wider than its bar.
  axisLabel: {position: 'absolute'},
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginTop: LABEL_HEIGHT / 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: {borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS},
  currentBar: {width: '48%', backgroundColor: colors.primary},
  baselineBar: {
    width: '24%',
    marginLeft: '5%',
    backgroundColor: colors.textMuted,
    opacity: 0.3,
  },
}));
