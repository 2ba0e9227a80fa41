import {
  Field,
  type FieldProps,
  useFieldStyles,
} from '../../../components/form/Field';
import {Row} from '../../../components/layout';
import {Text} from '../../../components/Text';

interface QuantityFieldProps extends FieldProps {
  label: string;
  /** Null until a value is typed. */
  qty: number | null;
  /** Marks the field where a parent shows its error. */
  isInvalid?: boolean;
}

/** Shows the number that the sheet's keypad edits. */
export function QuantityField({
  qty,
  isInvalid,
  ...fieldProps
}: QuantityFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Row
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${fieldProps.label} ${qty ?? 'empty'}`}
        style={[
          fieldStyles.box,
          isInvalid || fieldProps.error
            ? fieldStyles.invalidBox
            : fieldStyles.focusedBox,
        ]}>
        <Text
          fill
          tabular
          variant="statValue"
          align="right"
          color={qty === null ? 'textMuted' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {qty ?? '–'}
        </Text>
      </Row>
    </Field>
  );
}
