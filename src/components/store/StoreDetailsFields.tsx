import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import type {z} from 'zod';
import {CURRENCIES} from '../../domain/currencies';
import type {storeDetailsSchema} from '../../domain/storeSettings';
import {
  formatTimeZone,
  formatTimeZoneRegion,
  listTimeZones,
} from '../../domain/timeZones';
import {FormSelectField, FormTextField} from '../form/formFields';
import {buildDecimalMask} from '../form/masks';
import {Grid} from '../layout';

const CURRENCY_CHOICES = Object.entries(CURRENCIES).map(
  ([code, {name, symbol}]) => ({
    value: code,
    label: `${code} (${symbol})`,
    detail: name,
  }),
);

/** The fields of `storeDetailsSchema`. It needs a FormProvider above it. */
export function StoreDetailsFields() {
  const {control, getValues} =
    useFormContext<z.input<typeof storeDetailsSchema>>();
  const [timeZoneChoices] = useState(() =>
    listTimeZones(getValues('timeZone')).map(timeZone => ({
      value: timeZone,
      label: formatTimeZone(timeZone),
      detail: formatTimeZoneRegion(timeZone),
    })),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Store name"
        autoCapitalize="words"
      />
      <Grid columnCount={2}>
        <FormTextField
          control={control}
          name="taxRatePct"
          label="Tax rate"
          suffix="%"
          inputMode="decimal"
          mask={buildDecimalMask}
        />
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          choices={CURRENCY_CHOICES}
        />
      </Grid>
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        choices={timeZoneChoices}
      />
    </>
  );
}
