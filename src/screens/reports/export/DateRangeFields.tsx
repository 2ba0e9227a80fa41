import moment from 'moment-timezone';
import {shallowEqual} from 'react-redux';
import {listChoices} from '../../../components/choices';
import {DateField} from '../../../components/form/DateField';
import {Field} from '../../../components/form/Field';
import {Column, Grid} from '../../../components/layout';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {DateRange} from '../../../domain/reports/types';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {getPreviousRange, isRangeTooLong, setRangeBound} from './dateRanges';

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
  const isTooLong = isRangeTooLong(range);
  const selectedPreset = PRESETS.find(({value}) =>
    shallowEqual(getPreviousRange(today, value), range),
  );

  function renderBound(bound: keyof DateRange, label: string) {
    return (
      <DateField
        label={label}
        value={range[bound]}
        maximumDate={today}
        isInvalid={isTooLong}
        formatValue={date => moment.utc(date).format('ll')}
        onChange={date => onChange(setRangeBound(range, bound, date))}
      />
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
