import {ListGroup} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import type {BakeBatch} from '../../../domain/types';
import {
  selectPlannedBakes,
  selectRunningBakes,
} from '../../../features/bake/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {CardSection} from './CardSection';
import {FinishBatchSheet} from './FinishBatchSheet';
import {PlannedBatchRow} from './PlannedBatchRow';
import {RunningBatchCard} from './RunningBatchCard';

export function BatchList() {
  const runningBakes = useAppSelector(selectRunningBakes);
  const plannedBakes = useAppSelector(selectPlannedBakes);
  const showDialog = useDialog();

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
}
