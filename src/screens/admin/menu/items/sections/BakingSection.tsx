import {useWatch} from 'react-hook-form';
import {
  FormSwitchRow,
  FormTextField,
} from '../../../../../components/form/formFields';
import {Grid} from '../../../../../components/layout';
import {WEEKDAY_NAMES} from '../../../../../domain/openingHours';
import {DEFAULT_OVEN_MINUTES} from '../../../../../domain/production/bake';
import {FormSection} from '../../components/FormSection';
import type {ItemSectionProps} from './ItemSectionProps';
import {RecipeField, type RecipeFieldProps} from './RecipeField';

export function BakingSection({control, newRecipeForm}: RecipeFieldProps) {
  const isBaked = useWatch({control, name: 'bakedProduct'});

  return (
    <FormSection title="Baking">
      <FormSwitchRow
        control={control}
        name="bakedProduct"
        label="Baked here"
        detail="Puts it on the Bake plan and counts its stock."
      />
      {isBaked && (
        <>
          <ParFields control={control} />
          <Grid columnCount={2}>
            <FormTextField
              control={control}
              name="baking.boilSeconds"
              label="Boil"
              suffix="sec"
              selectTextOnFocus
              inputMode="numeric"
            />
            <FormTextField
              control={control}
              name="baking.ovenMinutes"
              label="Oven"
              suffix="min"
              inputMode="numeric"
              placeholder={String(DEFAULT_OVEN_MINUTES)}
              selectTextOnFocus
            />
          </Grid>
          <RecipeField control={control} newRecipeForm={newRecipeForm} />
        </>
      )}
    </FormSection>
  );
}

function ParFields({control}: ItemSectionProps) {
  const [hasWeekdayPars, parLevel] = useWatch({
    control,
    name: ['hasWeekdayPars', 'baking.parLevel'],
  });
  return (
    <>
      <FormTextField
        control={control}
        name="baking.parLevel"
        label="Par"
        suffix="pieces"
        selectTextOnFocus
        inputMode="numeric"
        hint="How many the Bake plan aims to have on hand."
      />
      <FormSwitchRow
        control={control}
        name="hasWeekdayPars"
        label="Different par on some days"
        detail="A day left empty uses the par above."
      />
      {hasWeekdayPars && (
        <Grid columnCount={2}>
          {WEEKDAY_NAMES.map((dayName, dayIndex) => (
            <FormTextField
              key={dayName}
              control={control}
              name={`baking.weekdayPars.${dayIndex}`}
              label={dayName}
              placeholder={parLevel}
              inputMode="numeric"
            />
          ))}
        </Grid>
      )}
    </>
  );
}
