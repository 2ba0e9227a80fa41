import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/tokens';
import {Column, Row} from '../layout';
import {Text} from '../Text';

interface WeekRow {
  label: string;
  quantities: number[];
  color: ColorName;
}

interface WeekTableProps {
  dayLabels: string[];
  rows: WeekRow[];
}

/** Quantities by day, narrow enough for seven days on a phone. */
export function WeekTable({dayLabels, rows}: WeekTableProps) {
  return (
    <Column gap="sm">
      <Row aria-hidden gap="none">
        <Column style={styles.label} />
        {dayLabels.map(dayLabel => (
          <Text
            key={dayLabel}
            fill
            variant="badge"
            color="textMuted"
            align="right">
            {dayLabel.slice(0, 2)}
          </Text>
        ))}
      </Row>
      {rows.map(({label, quantities, color}, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          role="group"
          aria-label={`${label}: ${quantities.map((qty, index) => `${dayLabels[index]} ${qty}`).join(', ')}`}
          gap="none">
          <Text
            variant="caption"
            color={color}
            numberOfLines={2}
            style={styles.label}>
            {label}
          </Text>
          {quantities.map((qty, index) => (
            <Text
              key={dayLabels[index]}
              fill
              tabular
              variant="caption"
              color={color}
              align="right"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {qty}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({label: {width: '27%'}});
