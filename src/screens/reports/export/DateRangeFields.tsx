import moment from 'moment-timezone';
import {shallowEqual} from 'react-redux';
import {listChoices} from '../../../components/choices';
import {Field, useFieldStyles} from '../../../components/form/Field';
import {Icon} from '../../../components/Icon';
import {Column, Grid} from '../../../components/layout';
import {usePickDate} from '../../../components/overlays/usePickDate';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {
  type DateRange,
  getPreviousRange,
  isRangeTooLong,
  setRangeBound,
} from './dateRanges';

const PRESETS = listChoices({
  month: 'Last month',
  quarter: 'Last quarter',
  year: 'Last year',
});

interface DateRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function DateRangeFields({range, onChange}: DateRangeFieldsProps) {
  const today = useBusinessDate();
  const pickDate = usePickDate();
  const fieldStyles = useFieldStyles();
  const isTooLong = isRangeTooLong(range);
  const selectedPreset = PRESETS.find(({value}) =>
    shallowEqual(getPreviousRange(today, value), range),
  );

  async function pickBound(
    bound: keyof DateRange,
    title: string,
  ): Promise<void> {
    const date = await pickDate({
      title,
      value: range[bound],
      maximumDate: today,
    });
    if (date) {
      onChange(setRangeBound(range, bound, date));
    }
  }

  function renderBound(bound: keyof DateRange, label: string) {
    const dateText = moment.utc(range[bound]).format('ll');
    return (
      <Field label={label}>
        <Touchable
          label={`${label}: ${dateText}`}
          onPress={() => pickBound(bound, label)}
          style={[fieldStyles.box, isTooLong && fieldStyles.invalidBox]}>
          <Text fill>{dateText}</Text>
          <Icon name="calendar-outline" size={18} color="textMuted" />
        </Touchable>
      </Field>
    );
  }

  return (
    <Column gap="sm">
      <Field error={isTooLong ? 'Export up to one year at a time.' : undefined}>
        <Grid columnCount={2} gap="sm">
          {renderBound('startDate', 'First day')}
          {renderBound('endDate', 'Last day')}
        </Grid>
      </Field>
      <SegmentedControl
        label="Common periods"
        choices={PRESETS}
        value={selectedPreset?.value ?? null}
        onChange={unit => onChange(getPreviousRange(today, unit))}
      />
    </Column>
  );
}
