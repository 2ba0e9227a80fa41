import {useController} from 'react-hook-form';
import {selectMenuItems} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import type {GroupSectionProps} from './GroupSectionProps';

/** Binds the group's `itemIds` field. Its value may include deleted items, which `items` omits. */
export function useServedItems(control: GroupSectionProps['control']) {
  const {field, fieldState} = useController({control, name: 'itemIds'});
  const selectedIds = new Set(field.value);
  const items = useAppSelector(selectMenuItems).filter(({id}) =>
    selectedIds.has(id),
  );
  return {field, fieldState, selectedIds, items};
}
