import type {ComponentProps, ReactNode} from 'react';
import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {Column, ScrollColumn} from '../../../../components/layout';
import {ListGroup, ListRow} from '../../../../components/ListRow';
import {useDialog} from '../../../../components/overlays/dialogs';
import type {MenuRecordType} from '../../../../features/menu/thunks';
import {AddButton} from './AddButton';
import {ListHeading} from './ListHeading';
import {type NamedRecord, ReorderButton} from './ReorderButton';

interface RecordListProps<Entry> {
  type: MenuRecordType;
  records: Entry[];
  listName: string;
  addLabel: string;
  emptyState: ComponentProps<typeof EmptyState>;
  getRowProps(record: Entry): Partial<ComponentProps<typeof ListRow>>;
  /** `record` is undefined to add a new one. */
  renderEditor(record: Entry | undefined, close: () => void): ReactNode;
}

/** A short list whose records can be added, edited and reordered. */
export function RecordList<Entry extends NamedRecord>({
  addLabel,
  emptyState,
  getRowProps,
  renderEditor,
  ...reorderProps
}: RecordListProps<Entry>) {
  const showDialog = useDialog();
  const {records} = reorderProps;

  function openEditor(record?: Entry): void {
    showDialog(close => renderEditor(record, close));
  }

  if (records.length === 0) {
    return (
      <EmptyState {...emptyState}>
        <Button size="large" icon="add" label={addLabel} onPress={openEditor} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column fill>
        <ScrollColumn gap="none">
          <ListHeading title="In register order">
            <ReorderButton {...reorderProps} />
          </ListHeading>
          <ListGroup>
            {records.map(record => (
              <ListRow
                key={record.id}
                title={record.name}
                onPress={() => openEditor(record)}
                {...getRowProps(record)}
              />
            ))}
          </ListGroup>
        </ScrollColumn>
      </Column>
      <AddButton label={addLabel} onPress={openEditor} />
    </>
  );
}
