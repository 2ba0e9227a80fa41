import {memo} from 'react';
import {type Choice, listChoices} from '../../../../../components/choices';
import {FormChipsField} from '../../../../../components/form/FormChipsField';
import {
  FormSelectField,
  FormSwitchRow,
} from '../../../../../components/form/formFields';
import {Column} from '../../../../../components/layout';
import {ALLERGEN_LABELS} from '../../../../../domain/menu/allergens';
import type {TaxClass} from '../../../../../domain/types';
import {FormSection} from '../../components/FormSection';
import type {ItemSectionProps} from './ItemSectionProps';

const TAX_CLASS_CHOICES: Choice<TaxClass>[] = [
  {value: 'taxable', label: 'Always taxed', detail: 'At the store’s tax rate'},
  {
    value: 'taxable_if_prepared',
    label: 'Taxed if prepared or dine-in',
    detail: 'A toasted bagel is taxed, a whole one to go is not',
  },
  {value: 'exempt', label: 'Never taxed', detail: 'However it is served'},
];

export const SellingSection = memo(({control}: ItemSectionProps) => {
  return (
    <FormSection startsColumn title="Selling">
      <Column>
        <FormSwitchRow
          control={control}
          name="active"
          label="Active"
          detail="Only active items show on the register."
        />
        <FormSwitchRow
          control={control}
          name="madeToOrder"
          label="Made to order"
          detail="Turn off for what is handed over as it is."
        />
      </Column>
      <FormSelectField
        control={control}
        name="taxClass"
        label="Sales tax"
        choices={TAX_CLASS_CHOICES}
      />
      <FormChipsField
        control={control}
        name="allergens"
        label="Allergens"
        choices={listChoices(ALLERGEN_LABELS)}
      />
    </FormSection>
  );
});
