import {z} from 'zod';
import {FormTextField} from '../../../../components/form/formFields';
import {FormSheet} from '../../../../components/form/FormSheet';
import {useZodForm} from '../../../../components/form/useZodForm';
import {Notice} from '../../../../components/Notice';
import {mergeFields} from '../../../../domain/edits';
import {
  buildUniqueNameSchema,
  MAX_NAME_LENGTH,
} from '../../../../domain/menu/fieldSchemas';
import {createCategory} from '../../../../domain/menu/records';
import {summarizeNames} from '../../../../domain/names';
import type {Category} from '../../../../domain/types';
import {selectCategoriesWithItems} from '../../../../features/menu/selectors';
import {appendMenuRecord} from '../../../../features/menu/thunks';
import {updateRecord} from '../../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../../hooks/redux';
import {DeleteButton} from '../components/DeleteButton';

interface CategorySheetProps {
  /** Undefined to add a new category. */
  category?: Category;
  onClose(): void;
}

export function CategorySheet({category, onClose}: CategorySheetProps) {
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategoriesWithItems);
  const items = categories.find(({id}) => id === category?.id)?.items ?? [];
  const form = useZodForm(
    z.object({
      name: buildUniqueNameSchema(MAX_NAME_LENGTH, categories, category?.name),
    }),
    {name: category?.name ?? ''},
  );

  function saveCategory(edit: {name: string}): Promise<void> {
    return dispatch(
      category
        ? updateRecord('category', category.id, latest =>
            mergeFields(latest, category, edit),
          )
        : appendMenuRecord({type: 'category', record: createCategory(edit)}),
    );
  }

  return (
    <FormSheet
      title={category?.name ?? 'New category'}
      width="narrow"
      form={form}
      onSubmit={saveCategory}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="off"
        autoFocus={!category}
      />
      {items.length > 0 && (
        <Notice
          tone="neutral"
          title="Only an empty category can be deleted"
          message={`First move its items to another one: ${summarizeNames(items)}.`}
        />
      )}
      {category && items.length === 0 && (
        <DeleteButton
          label="Delete category"
          type="category"
          record={category}
          message="It has no items, so nothing else changes."
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
