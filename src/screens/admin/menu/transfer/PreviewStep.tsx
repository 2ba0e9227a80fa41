import {useMemo} from 'react';
import {Button} from '../../../../components/Button';
import {Row} from '../../../../components/layout';
import {showToast} from '../../../../components/overlays/toasts';
import {
  type MenuTable,
  readMenuFile,
} from '../../../../domain/menu/transfer/parseMenuFile';
import {planImport} from '../../../../domain/menu/transfer/planImport';
import type {ColumnIndexes} from '../../../../domain/menu/transfer/types';
import {formatCount} from '../../../../domain/text';
import {importMenuFile, selectMenu} from '../../../../features/menu/transfer';
import {useAppDispatch, useAppSelector} from '../../../../hooks/redux';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useCurrency} from '../../../../hooks/useCurrency';
import {PlanList} from './PlanList';

interface PreviewStepProps {
  table: MenuTable;
  columns: ColumnIndexes;
  onEditColumns(): void;
  onDone(): void;
}

export function PreviewStep({
  table,
  columns,
  onEditColumns,
  onDone,
}: PreviewStepProps) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const menu = useAppSelector(selectMenu);
  const {isRunning, runAction} = useAsyncAction('The menu was not imported');
  const file = useMemo(
    () => readMenuFile(table, columns, currency),
    [table, columns, currency],
  );
  const plan = useMemo(
    () => planImport(file, menu, currency),
    [file, menu, currency],
  );
  const rowCount = plan.entries.filter(
    ({outcome}) => outcome === 'added' || outcome === 'changed',
  ).length;

  async function importRows(): Promise<void> {
    await dispatch(importMenuFile(file));
    showToast({
      tone: 'success',
      title: `${formatCount(rowCount, 'row')} imported`,
    });
    onDone();
  }

  return (
    <>
      <PlanList plan={plan} />
      <Row gap="sm">
        <Button
          size="large"
          variant="secondary"
          label="Columns"
          disabled={isRunning}
          onPress={onEditColumns}
        />
        {rowCount > 0 ? (
          <Button
            fill
            size="large"
            label={`Import ${formatCount(rowCount, 'row')}`}
            busy={isRunning}
            onPress={() => runAction(importRows)}
          />
        ) : (
          <Button fill size="large" label="Done" onPress={onDone} />
        )}
      </Row>
    </>
  );
}
