import {type Control, useController} from 'react-hook-form';
import {formatShortDate} from '../../domain/dateLabels';
import type {
  Correction,
  CorrectionValues,
} from '../../domain/shifts/correctionForm';
import {getCalendarDate} from '../../domain/time';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {DateField} from '../form/DateField';

export function EntryDateField({
  control,
}: {
  control: Control<CorrectionValues, unknown, Correction>;
}) {
  const {timeZone} = useAppSelector(selectStore);
  const today = useClockValue(now => getCalendarDate(now, timeZone));
  const {field} = useController({control, name: 'date'});

  return (
    <DateField
      label="Date"
      value={field.value}
      maximumDate={today}
      formatValue={formatShortDate}
      onChange={field.onChange}
    />
  );
}
