import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/overlays/toasts';
import {describeRunOut} from '../../../domain/forecast/runOut';
import {
  formatBakeName,
  formatStartAction,
  startBake,
} from '../../../domain/production/bake';
import {formatDoughName} from '../../../domain/production/dough';
import {addBakeBatch} from '../../../features/bake/thunks';
import {updateRecord} from '../../../features/records/thunks';
import {selectStore} from '../../../features/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {RunOutAlert} from '../../../hooks/useStockAlerts';
import {waitForDoubleTapTimeout} from '../waitForDoubleTapTimeout';

function describeRemedy({row, qty, plannedBake, source}: RunOutAlert): string {
  const action = formatStartAction(row.item, qty);
  if (plannedBake) {
    return `${action} now. The batch is already planned.`;
  }
  return source
    ? `${action} now from ${formatDoughName(source.dough)}.`
    : `${qty} more would sell today, but no dough is ready.`;
}

export function RunOutNotice({runOut}: {runOut: RunOutAlert}) {
  const dispatch = useAppDispatch();
  const {timeZone} = useAppSelector(selectStore);
  const {isRunning, runAction} = useAsyncAction('Batch not saved');
  const {row, qty, plannedBake, source} = runOut;

  async function startBatch(): Promise<void> {
    await dispatch(
      plannedBake
        ? updateRecord('bakeBatch', plannedBake.id, startBake)
        : addBakeBatch(
            row.item,
            {qty, doughBatchId: source?.dough.id ?? null, approvedById: null},
            'started',
          ),
    );
    showToast({
      tone: 'success',
      title: `${formatBakeName(qty, row.item.name)} started`,
    });
    await waitForDoubleTapTimeout();
  }

  return (
    <Notice
      tone="warning"
      icon="trending-down"
      title={describeRunOut(runOut, timeZone)}
      message={describeRemedy(runOut)}
      action={
        (plannedBake || source) && (
          <Button
            variant="warning"
            label={formatStartAction(row.item, qty)}
            disabled={isRunning}
            onPress={() => runAction(startBatch)}
          />
        )
      }
    />
  );
}
