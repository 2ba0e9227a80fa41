import {z} from 'zod';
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
import {useAppSelector} from '../../../../hooks/redux';
import {NameField} from '../../NameField';
import {RecordSheet} from '../components/RecordSheet';

interface CategorySheetProps {
  /** Undefined to add a new category. */
  category?: Category;
  onClose(): void;
}

export function CategorySheet({category, onClose}: CategorySheetProps) {
  const categories = useAppSelector(selectCategoriesWithItems);
  const items = categories.find(({id}) => id === category?.id)?.items ?? [];
  const form = useZodForm(
    z.object({
      name: buildUniqueNameSchema(MAX_NAME_LENGTH, categories, category?.name),
    }),
    {name: category?.name ?? ''},
  );

  return (
    <RecordSheet
      type="category"
      record={category}
      noun="category"
      width="narrow"
      form={form}
      createRecord={createCategory}
      mergeEdit={mergeFields}
      deleteMessage={
        items.length > 0 ? null : 'It has no items, so nothing else changes.'
      }
      onClose={onClose}>
      <NameField control={form.control} isNew={!category} />
      {items.length > 0 && (
        <Notice
          tone="neutral"
          title="Only an empty category can be deleted"
          message={`First move its items to another one: ${summarizeNames(items)}.`}
        />
      )}
    </RecordSheet>
  );
}
