import {StyleSheet} from 'react-native';
import type {ColorName, TextVariant} from '../../theme/tokens';
import {Column, Row} from '../layout';
import {Text} from '../Text';

interface WeekLayoutProps {
  dayLabels: string[];
  /** Puts each row's label above its quantities, for long labels on a phone. */
  isStacked?: boolean;
}

export interface WeekQuantities {
  label: string;
  quantities: number[];
  color: ColorName;
}

export function WeekHeader({dayLabels, isStacked}: WeekLayoutProps) {
  return (
    <Row aria-hidden gap="none">
      {!isStacked && <Column style={styles.label} />}
      <DayCells
        values={dayLabels.map(label => label.slice(0, 2))}
        variant="badge"
        color="textMuted"
      />
    </Row>
  );
}

export function WeekRow({
  label,
  quantities,
  color,
  dayLabels,
  isStacked,
}: WeekLayoutProps & WeekQuantities) {
  const Container = isStacked ? Column : Row;
  return (
    <Container
      accessible
      role="group"
      aria-label={`${label}: ${quantities.map((qty, index) => `${dayLabels[index]} ${qty}`).join(', ')}`}
      gap={isStacked ? 'xs' : 'none'}>
      <Text
        variant="caption"
        color={color}
        numberOfLines={2}
        style={[styles.labelText, !isStacked && styles.label]}>
        {label}
      </Text>
      <DayCells values={quantities} variant="caption" color={color} />
    </Container>
  );
}

interface DayCellsProps {
  values: (string | number)[];
  variant: TextVariant;
  color: ColorName;
}

function DayCells({values, ...textProps}: DayCellsProps) {
  return (
    <Row gap="xs" style={styles.cells}>
      {values.map((value, index) => (
        <Text
          key={index}
          fill
          tabular
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...textProps}>
          {value}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {width: '31%'},
  labelText: {fontWeight: '700'},
  cells: {flexGrow: 1, flexShrink: 1},
});
