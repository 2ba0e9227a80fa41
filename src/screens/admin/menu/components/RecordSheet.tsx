import type {PropsWithChildren} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {FormSheet} from '../../../../components/form/FormSheet';
import type {SheetProps} from '../../../../components/overlays/Sheet';
import type {RecordOf} from '../../../../domain/types';
import {
  appendMenuRecord,
  type MenuRecordType,
  type TypedMenuRecord,
} from '../../../../features/menu/thunks';
import {updateRecord} from '../../../../features/records/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {DeleteButton} from './DeleteButton';

interface RecordSheetProps<
  Type extends MenuRecordType,
  Values extends FieldValues,
  Edit,
> extends Pick<SheetProps, 'width' | 'onClose'> {
  type: Type;
  /** Undefined to add a new record. */
  record: RecordOf<Type> | undefined;
  /** Completes "New …" and "Delete …". */
  noun: string;
  form: UseFormReturn<Values, unknown, Edit>;
  /** The consequences of deleting `record`, or null if it cannot be deleted. */
  deleteMessage: string | null;
  createRecord(edit: Edit): RecordOf<Type>;
  mergeEdit(
    latest: RecordOf<Type>,
    original: RecordOf<Type>,
    edit: Edit,
  ): RecordOf<Type>;
}

/** Adds, edits or deletes one record of a `RecordList`. `children` are its fields. */
export function RecordSheet<
  Type extends MenuRecordType,
  Values extends FieldValues,
  Edit,
>({
  type,
  record,
  noun,
  deleteMessage,
  createRecord,
  mergeEdit,
  children,
  ...sheetProps
}: PropsWithChildren<RecordSheetProps<Type, Values, Edit>>) {
  const dispatch = useAppDispatch();

  function saveRecord(edit: Edit): Promise<void> {
    return dispatch(
      record
        ? updateRecord(type, record.id, latest =>
            mergeEdit(latest, record, edit),
          )
        : appendMenuRecord({
            type,
            record: createRecord(edit),
          } as TypedMenuRecord),
    );
  }

  return (
    <FormSheet
      title={record?.name ?? `New ${noun}`}
      onSubmit={saveRecord}
      {...sheetProps}>
      {children}
      {record && deleteMessage !== null && (
        <DeleteButton
          label={`Delete ${noun}`}
          type={type}
          record={record}
          message={deleteMessage}
          onDeleted={sheetProps.onClose}
        />
      )}
    </FormSheet>
  );
}
