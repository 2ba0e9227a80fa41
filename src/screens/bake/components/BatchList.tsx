import {memo} from 'react';
import {ListGroup} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {moveToOven} from '../../../domain/production/bake';
import type {BakeBatch} from '../../../domain/types';
import {
  selectPlannedBakes,
  selectRunningBakes,
} from '../../../features/bake/selectors';
import {updateRecord} from '../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {waitForDoubleTapTimeout} from '../waitForDoubleTapTimeout';
import {CardSection} from './CardSection';
import {FinishBatchSheet} from './FinishBatchSheet';
import {PlannedBatchRow} from './PlannedBatchRow';
import {RunningBatchCard} from './RunningBatchCard';

export const BatchList = memo(() => {
  const runningBakes = useAppSelector(selectRunningBakes);
  const plannedBakes = useAppSelector(selectPlannedBakes);
  const showDialog = useDialog();
  const dispatch = useAppDispatch();
  const runAction = useRunAction('Batch not saved');

  async function moveBakeToOven(bake: BakeBatch): Promise<void> {
    await dispatch(updateRecord('bakeBatch', bake.id, moveToOven));
    await waitForDoubleTapTimeout();
  }

  function openFinishSheet(bake: BakeBatch): void {
    showDialog(close => <FinishBatchSheet bake={bake} onClose={close} />);
  }
  return (
    <>
      {runningBakes.length > 0 && (
        <CardSection title="Running now">
          {runningBakes.map(({bake, timer}) => (
            <RunningBatchCard
              key={bake.id}
              bake={bake}
              timer={timer}
              onMoveToOven={() => runAction(() => moveBakeToOven(bake))}
              onFinish={() => openFinishSheet(bake)}
            />
          ))}
        </CardSection>
      )}
      {plannedBakes.length > 0 && (
        <ListGroup title="Planned for later">
          {plannedBakes.map(bake => (
            <PlannedBatchRow key={bake.id} bake={bake} />
          ))}
        </ListGroup>
      )}
    </>
  );
});
