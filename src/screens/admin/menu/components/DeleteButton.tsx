import {Button} from '../../../../components/Button';
import {useConfirm} from '../../../../components/overlays/useConfirm';
import {
  deleteMenuRecord,
  type MenuRecordType,
} from '../../../../features/menu/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {useRunAction} from '../../../../hooks/useAsyncAction';
import type {NamedRecord} from './ReorderButton';

interface DeleteButtonProps {
  label: string;
  type: MenuRecordType;
  record: NamedRecord;
  /** The consequences, shown in the confirmation. */
  message: string;
  confirmLabel?: string;
  onDeleted(): void;
}

export function DeleteButton({
  label,
  type,
  record,
  message,
  confirmLabel = 'Delete',
  onDeleted,
}: DeleteButtonProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction('Not deleted');

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${confirmLabel} ${record.name}?`,
      message,
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteMenuRecord(type, record.id));
      onDeleted();
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      onPress={() => runAction(deleteRecord)}
    />
  );
}
