import type {Control} from 'react-hook-form';
import type {
  ItemEdit,
  ItemFormValues,
} from '../../../../../domain/menu/itemForm';

export interface ItemSectionProps {
  control: Control<ItemFormValues, unknown, ItemEdit>;
}
