import {useState} from 'react';
import {Sheet} from '../../../../components/overlays/Sheet';
import {listColumnsToPick} from '../../../../domain/menu/transfer/parseMenuFile';
import type {ColumnIndexes} from '../../../../domain/menu/transfer/types';
import {ColumnsStep} from './ColumnsStep';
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

  function openFile(file: PickedFile): void {
    const columns = file.table.detectedColumns;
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
          initialColumns={state.columns}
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
