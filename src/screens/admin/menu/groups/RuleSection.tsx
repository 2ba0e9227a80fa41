import {useWatch} from 'react-hook-form';
import {
  FormSwitchRow,
  FormTextField,
} from '../../../../components/form/formFields';
import {Grid} from '../../../../components/layout';
import {Notice} from '../../../../components/Notice';
import {explainSelectionLimits} from '../../../../domain/menu/groupForm';
import {FormSection} from '../components/FormSection';
import type {GroupSectionProps} from './GroupSectionProps';

export function RuleSection({control}: GroupSectionProps) {
  const [minSelect, maxSelect] = useWatch({
    control,
    name: ['minSelect', 'maxSelect'],
  });
  const explanation = explainSelectionLimits({minSelect, maxSelect});
  return (
    <FormSection title="How many to choose">
      <Grid columnCount={2}>
        <FormTextField
          control={control}
          name="minSelect"
          label="At least"
          selectTextOnFocus
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="maxSelect"
          label="At most"
          selectTextOnFocus
          inputMode="numeric"
        />
      </Grid>
      {explanation !== null && <Notice tone="primary" title={explanation} />}
      <FormSwitchRow
        control={control}
        name="allowRepeats"
        label="Allow repeats"
        detail="One option can be chosen several times, as in a mixed dozen."
      />
    </FormSection>
  );
}
