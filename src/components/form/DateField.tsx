import {Icon} from '../Icon';
import {usePickDate} from '../overlays/usePickDate';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, useFieldStyles} from './Field';

interface DateFieldProps {
  label: string;
  value: string;
  maximumDate: string;
  /** Marks the field where a parent shows its error. */
  isInvalid?: boolean;
  formatValue(date: string): string;
  onChange(date: string): void;
}

export function DateField({
  label,
  value,
  maximumDate,
  isInvalid,
  formatValue,
  onChange,
}: DateFieldProps) {
  const fieldStyles = useFieldStyles();
  const pickDate = usePickDate();
  const dateText = formatValue(value);

  async function chooseDate(): Promise<void> {
    const date = await pickDate({title: label, value, maximumDate});
    if (date) {
      onChange(date);
    }
  }

  return (
    <Field label={label}>
      <Touchable
        label={`${label}: ${dateText}`}
        onPress={chooseDate}
        style={[fieldStyles.box, isInvalid && fieldStyles.invalidBox]}>
        <Text fill numberOfLines={1} adjustsFontSizeToFit>
          {dateText}
        </Text>
        <Icon name="calendar-outline" size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}
