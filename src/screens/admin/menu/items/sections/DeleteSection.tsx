import {Divider} from '../../../../../components/layout';
import {formatProductName} from '../../../../../domain/forecast/labels';
import type {MenuItem} from '../../../../../domain/types';
import {selectHasLocalOrders} from '../../../../../features/menu/selectors';
import {useAppSelector} from '../../../../../hooks/redux';
import {DeleteButton} from '../../components/DeleteButton';

interface DeleteSectionProps {
  item: MenuItem;
  onDeleted(): void;
}

export function DeleteSection({item, onDeleted}: DeleteSectionProps) {
  const hasOrders = useAppSelector(state =>
    selectHasLocalOrders(state, item.id),
  );
  return (
    <>
      <Divider />
      <DeleteButton
        label="Delete item"
        type="menuItem"
        record={{id: item.id, name: formatProductName(item)}}
        confirmLabel={hasOrders ? 'Deactivate' : 'Delete'}
        message={
          hasOrders
            ? 'It has past orders, so it can’t be deleted. It leaves the register and stays in this list as inactive.'
            : 'It leaves the register on every device. If it was ever sold, it returns to this list as inactive, for your reports.'
        }
        onDeleted={onDeleted}
      />
    </>
  );
}
