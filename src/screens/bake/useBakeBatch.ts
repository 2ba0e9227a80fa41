import {useConfirm} from '../../components/overlays/useConfirm';
import {cancelBake} from '../../domain/production/bake';
import {
  formatDoughName,
  isDoughUnfinished,
} from '../../domain/production/dough';
import type {ActionContext, BakeBatch, DoughBatch} from '../../domain/types';
import {selectBakeName} from '../../features/bake/selectors';
import {selectRecord} from '../../features/records/selectors';
import {updateRecord} from '../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';

type BakeUpdate = (bake: BakeBatch, context: ActionContext) => BakeBatch;

interface BakeBatchControls {
  name: string;
  dough: DoughBatch | undefined;
  updateBake(update: BakeUpdate): Promise<void>;
  requestCancel(): Promise<void>;
}

export function useBakeBatch(bake: BakeBatch): BakeBatchControls {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction('Batch not saved');
  const name = useAppSelector(state => selectBakeName(state, bake));
  const dough = useAppSelector(state =>
    selectRecord(state, 'doughBatch', bake.doughBatchId),
  );

  function updateBake(update: BakeUpdate): Promise<void> {
    return runAction(() =>
      dispatch(updateRecord('bakeBatch', bake.id, update)),
    );
  }

  async function requestCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel ${name}?`,
      message:
        dough && isDoughUnfinished(dough)
          ? `Nothing is added to stock, and the pieces go back to ${formatDoughName(dough)}.`
          : 'Nothing is added to stock.',
      confirmLabel: 'Cancel batch',
      cancelLabel: 'Keep batch',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateBake(cancelBake);
    }
  }

  return {name, dough, updateBake, requestCancel};
}
