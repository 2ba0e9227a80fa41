import {useFormContext} from 'react-hook-form';
import {MAX_PIN_LENGTH} from '../../domain/pin';
import {FormTextField} from '../form/formFields';
import {Grid} from '../layout';

interface PinValues {
  pin: string;
  repeatedPin: string;
}

/** The arguments of the zod refinement that compares the two fields. */
export const PIN_MATCH_REFINEMENT = [
  ({pin, repeatedPin}: PinValues) => pin === repeatedPin,
  {path: ['repeatedPin'], message: 'The two PINs differ.'},
] satisfies [unknown, unknown];

const INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: MAX_PIN_LENGTH,
} as const;

/** A new PIN, typed twice. It needs a FormProvider above it. */
export function PinFields({label, hint}: {label: string; hint: string}) {
  const {control} = useFormContext<PinValues>();
  return (
    <Grid columnCount={2}>
      <FormTextField
        control={control}
        name="pin"
        dependentName="repeatedPin"
        label={label}
        hint={hint}
        {...INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="repeatedPin"
        label="Repeat PIN"
        {...INPUT_PROPS}
      />
    </Grid>
  );
}
