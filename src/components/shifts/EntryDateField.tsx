import {type Control, useController} from 'react-hook-form';
import {
  type Correction,
  type CorrectionValues,
  getCalendarDate,
} from '../../domain/shifts/correctionForm';
import {formatShiftDate} from '../../domain/shifts/hours';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {Field, useFieldStyles} from '../form/Field';
import {Icon} from '../Icon';
import {usePickDate} from '../overlays/usePickDate';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export function EntryDateField({
  control,
}: {
  control: Control<CorrectionValues, unknown, Correction>;
}) {
  const fieldStyles = useFieldStyles();
  const pickDate = usePickDate();
  const {timeZone} = useAppSelector(selectStore);
  const today = useClockValue(now => getCalendarDate(now, timeZone));
  const {field} = useController({control, name: 'date'});
  const dateLabel = formatShiftDate(field.value);

  async function changeDate(): Promise<void> {
    const date = await pickDate({
      title: 'Date of the shift',
      value: field.value,
      maximumDate: today,
    });
    field.onChange(date ?? field.value);
  }

  return (
    <Field label="Date">
      <Touchable
        label={`Date: ${dateLabel}`}
        onPress={changeDate}
        style={fieldStyles.box}>
        <Text fill>{dateLabel}</Text>
        <Icon name="calendar-outline" color="textMuted" />
      </Touchable>
    </Field>
  );
}
