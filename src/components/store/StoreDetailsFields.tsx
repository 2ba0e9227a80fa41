import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {CURRENCIES} from '../../domain/currencies';
import {formatCompactMoney, formatMoney} from '../../domain/money';
import {convertToMilliPct} from '../../domain/percent';
import type {storeDetailsSchema} from '../../domain/storeSettings';
import {calculateTaxCents, parseTaxRate} from '../../domain/tax';
import {
  formatTimeZone,
  formatTimeZoneRegion,
  listTimeZones,
} from '../../domain/timeZones';
import type {Currency} from '../../domain/types';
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

const SAMPLE_SALE_CENTS = 10_000;

/** Shows the rate's effect, which exposes 0.08 typed for 8%. */
function describeTaxRate(text: string, currency: Currency): string {
  const taxRatePct = parseTaxRate(text);
  if (taxRatePct === null) {
    return 'Like 8.875';
  }
  const taxCents = calculateTaxCents({
    taxableCents: SAMPLE_SALE_CENTS,
    taxRateMilliPct: convertToMilliPct(taxRatePct),
  });
  return `${formatMoney(taxCents, currency)} on ${formatCompactMoney(SAMPLE_SALE_CENTS, currency)}`;
}

/** The fields of `storeDetailsSchema`. It needs a FormProvider above it. */
export function StoreDetailsFields() {
  const {control, getValues} =
    useFormContext<z.input<typeof storeDetailsSchema>>();
  const [taxRateText, currency] = useWatch({
    control,
    name: ['taxRatePct', 'currency'],
  });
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
          hint={describeTaxRate(taxRateText, currency)}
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
