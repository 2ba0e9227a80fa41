import {StyleSheet} from 'react-native';
import {IconButton} from './Button';
import {Row} from './layout';
import {Text} from './Text';

interface StepperProps {
  /** Completes the buttons' labels: "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({label, value, min, max, onChange}: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        tabular
        aria-live="polite"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 28}});
