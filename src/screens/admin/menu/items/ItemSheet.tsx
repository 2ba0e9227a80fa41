import {useState} from 'react';
import {FormColumns} from '../../../../components/form/FormColumns';
import {FormSheet} from '../../../../components/form/FormSheet';
import {useZodForm} from '../../../../components/form/useZodForm';
import {showToast} from '../../../../components/overlays/toasts';
import type {Confirmation} from '../../../../components/overlays/useConfirm';
import {
  buildItemSchema,
  getItemFormValues,
  getNewItemFormValues,
  type ItemEdit,
  NEW_CATEGORY_ID,
} from '../../../../domain/menu/itemForm';
import type {MenuItem} from '../../../../domain/types';
import {
  selectCategoriesWithItems,
  selectMenuItems,
  selectModifierGroups,
} from '../../../../features/menu/selectors';
import {saveItem} from '../../../../features/menu/thunks';
import {useAppDispatch, useAppSelector} from '../../../../hooks/redux';
import {useCurrency} from '../../../../hooks/useCurrency';
import {useRecipeForm} from '../../recipes/recipeForm';
import {BakingSection} from './sections/BakingSection';
import {DeleteSection} from './sections/DeleteSection';
import {DetailsSection} from './sections/DetailsSection';
import {ModifiersSection} from './sections/ModifiersSection';
import {PictureSection} from './sections/PictureSection';
import {SellingSection} from './sections/SellingSection';
import {usePhotoUpload} from './usePhotoUpload';

const DISCARD_RECIPE: Confirmation = {
  title: 'Save without the recipe?',
  message:
    'The recipe that you started here is not finished, and will be discarded.',
  confirmLabel: 'Save item',
  cancelLabel: 'Keep editing',
};

interface ItemSheetProps {
  /** Undefined to add a new item. */
  item?: MenuItem;
  defaultCategoryId?: string;
  onClose(): void;
}

export function ItemSheet({item, defaultCategoryId, onClose}: ItemSheetProps) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const items = useAppSelector(selectMenuItems);
  const categories = useAppSelector(selectCategoriesWithItems);
  const groups = useAppSelector(selectModifierGroups);
  const [initialValues] = useState(() =>
    item
      ? getItemFormValues(item, groups, currency)
      : getNewItemFormValues(
          defaultCategoryId ?? categories[0]?.id ?? NEW_CATEGORY_ID,
          currency,
        ),
  );
  const form = useZodForm(
    buildItemSchema({item, items, categories, currency}),
    initialValues,
  );
  // The idle lock unmounts the sheet's fields and dialogs, but not this component.
  const newRecipeForm = useRecipeForm();
  const hasUnfinishedRecipe = newRecipeForm.formState.isDirty;
  const upload = usePhotoUpload(photoKey =>
    form.setValue('photoKey', photoKey, {shouldDirty: true}),
  );

  async function saveEdit(edit: ItemEdit): Promise<void> {
    await dispatch(saveItem(item, initialValues.groupIds, edit));
    // A new item is the last of its category, and usually off screen.
    if (!item) {
      showToast({tone: 'success', title: `${edit.name} added`});
    }
  }

  return (
    <FormSheet
      title={item?.name ?? 'New item'}
      width="wide"
      form={form}
      isBusy={upload.activeSource !== null}
      hasOtherEdits={hasUnfinishedRecipe}
      getConfirmation={() => (hasUnfinishedRecipe ? DISCARD_RECIPE : null)}
      onSubmit={saveEdit}
      onClose={onClose}>
      <FormColumns>
        <>
          <DetailsSection control={form.control} isNew={!item} />
          <PictureSection
            control={form.control}
            isNew={!item}
            upload={upload}
          />
          <BakingSection control={form.control} newRecipeForm={newRecipeForm} />
        </>
        <>
          <SellingSection control={form.control} />
          <ModifiersSection control={form.control} />
        </>
      </FormColumns>
      {item && <DeleteSection item={item} onDeleted={onClose} />}
    </FormSheet>
  );
}
