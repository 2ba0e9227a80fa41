import {useEffect} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {suggestIllustration} from '../../../../domain/menu/illustrations';
import {selectRecord} from '../../../../features/records/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import type {ItemSectionProps} from './sections/ItemSectionProps';

/** Sets the illustration from the item's name and category, until its field is touched. */
export function useSuggestedIllustration(
  control: ItemSectionProps['control'],
  isEnabled: boolean,
): void {
  const {
    field: {onChange},
    fieldState: {isTouched},
  } = useController({control, name: 'illustration'});
  const [name, categoryId, newCategoryName] = useWatch({
    control,
    name: ['name', 'categoryId', 'newCategoryName'],
  });
  const categoryName =
    useAppSelector(
      state => selectRecord(state, 'category', categoryId)?.name,
    ) ?? newCategoryName;
  useEffect(() => {
    if (isEnabled && !isTouched && name !== '') {
      onChange(suggestIllustration(name, categoryName));
    }
  }, [isEnabled, isTouched, name, categoryName, onChange]);
}
