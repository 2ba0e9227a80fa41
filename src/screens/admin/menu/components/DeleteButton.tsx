import {Button} from '../../../../components/Button';
import {useConfirm} from '../../../../components/overlays/useConfirm';
import {deleteMenuRecord, type MenuRecordType} from '../../../../features/menu/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import type {NamedRecord} from './ReorderButton';

interface DeleteButtonProps {
  label: string;
  type: MenuRecordType;
  record: NamedRecord;
  /** The consequences, shown in the confirmation. */
  message: string;
  onDeleted(): void;
}

export function DeleteButton({label, type, record, message, onDeleted}: DeleteButtonProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAsyncAction('Not deleted');

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({title: `Delete ${record.name}?`, message, confirmLabel: 'Delete', isDestructive: true});
    if (isConfirmed) {
      await dispatch(deleteMenuRecord(type, record.id));
      onDeleted();
    }
  }

  return <Button variant="danger" icon="trash-outline" label={label} onPress={() => runAction(deleteRecord)} />;
}
