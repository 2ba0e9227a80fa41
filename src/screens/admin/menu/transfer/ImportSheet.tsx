import {useState} from 'react';
import {useZodForm} from '../../../../components/form/useZodForm';
import {Sheet} from '../../../../components/overlays/Sheet';
import {listColumnsToPick} from '../../../../domain/menu/transfer/parseMenuFile';
import type {ColumnIndexes} from '../../../../domain/menu/transfer/types';
import {columnsSchema, ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import {PreviewStep} from './PreviewStep';
import type {PickedFile} from './useMenuFilePicker';

type ImportState =
  | {step: 'file'; file?: undefined}
  | {step: 'columns' | 'preview'; file: PickedFile; columns: ColumnIndexes};

const STEP_TITLES = {
  file: 'Import a menu',
  columns: 'Match the columns',
  preview: 'Check the import',
};

export function ImportSheet({onClose}: {onClose(): void}) {
  const [state, setState] = useState<ImportState>({step: 'file'});
  // The idle lock unmounts the steps, but not this component.
  const columnsForm = useZodForm(columnsSchema, {});

  function openFile(file: PickedFile): void {
    const columns = file.table.detectedColumns;
    columnsForm.reset(columns);
    setState({
      step: listColumnsToPick(columns).length > 0 ? 'columns' : 'preview',
      file,
      columns,
    });
  }

  return (
    <Sheet
      title={STEP_TITLES[state.step]}
      subtitle={state.file?.name}
      holdsList={state.step === 'preview'}
      onClose={onClose}>
      {state.step === 'file' && <FileStep onPicked={openFile} />}
      {state.step === 'columns' && (
        <ColumnsStep
          table={state.file.table}
          form={columnsForm}
          onSubmit={columns => setState({...state, step: 'preview', columns})}
        />
      )}
      {state.step === 'preview' && (
        <PreviewStep
          table={state.file.table}
          columns={state.columns}
          onEditColumns={() => setState({...state, step: 'columns'})}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
