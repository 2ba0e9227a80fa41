import {useState} from 'react';
import {ListGroup} from '../../../components/ListRow';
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
  const [finishingId, setFinishingId] = useState<string | null>(null);
  const finishingBake = runningBakes.find(
    ({bake}) => bake.id === finishingId,
  )?.bake;
  return (
    <>
      {runningBakes.length > 0 && (
        <CardSection title="Running now">
          {runningBakes.map(({bake, timer}) => (
            <RunningBatchCard
              key={bake.id}
              bake={bake}
              timer={timer}
              onFinish={() => setFinishingId(bake.id)}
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
      {finishingBake && (
        <FinishBatchSheet
          bake={finishingBake}
          onClose={() => setFinishingId(null)}
        />
      )}
    </>
  );
}
