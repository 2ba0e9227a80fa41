import type {Control} from 'react-hook-form';
import type {
  GroupEdit,
  GroupFormValues,
} from '../../../../domain/menu/groupForm';

export interface GroupSectionProps {
  control: Control<GroupFormValues, unknown, GroupEdit>;
}
