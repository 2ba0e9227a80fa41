import {useController, useForm} from 'react-hook-form';
import {FlatList} from 'react-native';
import {Button} from '../../../../components/Button';
import {FormSheet} from '../../../../components/form/FormSheet';
import {Divider, Row} from '../../../../components/layout';
import {ListRow} from '../../../../components/ListRow';
import {useDialog} from '../../../../components/overlays/dialogs';
import {listIds} from '../../../../domain/collections';
import {
  type MenuRecordType,
  reorderMenuRecords,
} from '../../../../features/menu/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {MoveButtons} from './MoveButtons';

export interface NamedRecord {
  id: string;
  name: string;
}

interface ReorderProps {
  type: MenuRecordType;
  listName: string;
  records: NamedRecord[];
}

export function ReorderButton(props: ReorderProps) {
  const showDialog = useDialog();

  function openSheet(): void {
    showDialog(close => <ReorderSheet {...props} onClose={close} />);
  }

  if (props.records.length < 2) {
    return null;
  }
  return (
    <Button
      variant="plain"
      icon="swap-vertical"
      label="Reorder"
      accessibilityLabel={`Reorder ${props.listName}`}
      onPress={openSheet}
    />
  );
}

function ReorderSheet({
  type,
  listName,
  records,
  onClose,
}: ReorderProps & {onClose(): void}) {
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: {entries: records.map(({id, name}) => ({id, name}))},
  });
  const {field} = useController({control: form.control, name: 'entries'});

  function moveEntry(entry: NamedRecord, toIndex: number): void {
    const entries = field.value.filter(({id}) => id !== entry.id);
    entries.splice(toIndex, 0, entry);
    field.onChange(entries);
  }

  return (
    <FormSheet
      holdsList
      title={`Reorder ${listName}`}
      subtitle="The register shows them in this order"
      form={form}
      onSubmit={({entries}) =>
        dispatch(reorderMenuRecords(type, listIds(entries)))
      }
      onClose={onClose}>
      <FlatList
        data={field.value}
        windowSize={3}
        ItemSeparatorComponent={Divider}
        renderItem={({item: entry, index}) => (
          <ListRow
            title={entry.name}
            trailing={
              <Row gap="xs">
                {index > 1 && (
                  <Button
                    variant="plain"
                    label="Top"
                    accessibilityLabel={`Move ${entry.name} to the top`}
                    onPress={() => moveEntry(entry, 0)}
                  />
                )}
                <MoveButtons
                  name={entry.name}
                  index={index}
                  entryCount={field.value.length}
                  onMove={toIndex => moveEntry(entry, toIndex)}
                />
              </Row>
            }
          />
        )}
      />
    </FormSheet>
  );
}
