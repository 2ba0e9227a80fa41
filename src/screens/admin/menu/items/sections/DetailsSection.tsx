import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {
  FormSelectField,
  FormTextField,
} from '../../../../../components/form/formFields';
import {CURRENCIES} from '../../../../../domain/currencies';
import {NEW_CATEGORY_ID} from '../../../../../domain/menu/itemForm';
import {selectCategoriesWithItems} from '../../../../../features/menu/selectors';
import {useAppSelector} from '../../../../../hooks/redux';
import {useCurrency} from '../../../../../hooks/useCurrency';
import {NameField} from '../../../NameField';
import {listRecordChoices} from '../../components/recordChoices';
import type {ItemSectionProps} from './ItemSectionProps';

export const DetailsSection = memo(
  ({control, isNew}: ItemSectionProps & {isNew: boolean}) => {
    const currency = useCurrency();
    const categories = useAppSelector(selectCategoriesWithItems);
    const categoryId = useWatch({control, name: 'categoryId'});
    return (
      <>
        <NameField control={control} isNew={isNew} />
        <FormTextField
          control={control}
          name="priceCents"
          label="Price"
          prefix={CURRENCIES[currency].symbol}
          inputMode="decimal"
          selectTextOnFocus
        />
        {categories.length > 0 && (
          <FormSelectField
            control={control}
            name="categoryId"
            label="Category"
            choices={[
              ...listRecordChoices(categories),
              {value: NEW_CATEGORY_ID, label: 'New category', icon: 'add'},
            ]}
          />
        )}
        {categoryId === NEW_CATEGORY_ID && (
          <FormTextField
            control={control}
            name="newCategoryName"
            label="Category name"
            hint="A tab on the register, such as Bagels or Drinks."
          />
        )}
      </>
    );
  },
);
