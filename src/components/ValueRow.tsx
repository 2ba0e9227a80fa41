import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from './layout';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  emphasis?: 'muted' | 'strong' | 'total';
}

const MUTED = {variant: 'body', color: 'textMuted'} as const;
const TEXT_PROPS = {
  muted: {label: MUTED, value: MUTED},
  strong: {label: MUTED, value: {variant: 'bodyStrong'}},
  total: {label: {variant: 'title'}, value: {variant: 'title'}},
} as const;

/** A label and its figure, which a screen reader announces together. */
export const ValueRow = memo(
  ({label, value, emphasis = 'strong'}: ValueRowProps) => {
    return (
      <Row accessible role="group" aria-label={`${label} ${value}`}>
        <Text fill {...TEXT_PROPS[emphasis].label}>
          {label}
        </Text>
        <Text
          tabular
          align="right"
          style={styles.value}
          {...TEXT_PROPS[emphasis].value}>
          {value}
        </Text>
      </Row>
    );
  },
);

const styles = StyleSheet.create({value: {maxWidth: '66%'}});
