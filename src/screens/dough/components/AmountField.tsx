import {StyleSheet, TextInput} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Field, type FieldProps} from '../../../components/form/Field';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import type {BatchSize, BatchUnit} from '../../../domain/production/batchSize';
import {useTheme} from '../../../theme/ThemeProvider';
import {radii, typography} from '../../../theme/tokens';

const UNIT_LABELS: Record<BatchUnit, string> = {
  kg: 'kg of flour',
  pieces: 'pieces',
};

interface AmountFieldProps extends BatchSize, FieldProps {
  /** For screen readers. The unit is the visible label. */
  label: string;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
}

/** A large number that can be typed or stepped. */
export function AmountField({
  label,
  unit,
  text,
  hint,
  error,
  onChangeText,
  onStep,
}: AmountFieldProps) {
  const {colors, scheme} = useTheme();
  return (
    <Field hint={hint} error={error}>
      <Row>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          onPress={() => onStep(-1)}
        />
        <Column fill>
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            keyboardType={unit === 'kg' ? 'decimal-pad' : 'number-pad'}
            keyboardAppearance={scheme}
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            style={[
              styles.input,
              {
                color: error ? colors.dangerText : colors.text,
                outlineColor: colors.primary,
              },
            ]}
          />
          <Text variant="caption" color="textMuted" align="center">
            {UNIT_LABELS[unit]}
          </Text>
        </Column>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          onPress={() => onStep(1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.display,
    width: '100%',
    padding: 0,
    borderRadius: radii.control,
    textAlign: 'center',
  },
});
