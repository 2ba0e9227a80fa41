import {ListGroup, ListRow} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {formatDoughName, getStateStart} from '../../../domain/production/dough';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatTime} from '../../../domain/time';
import type {DoughBatch} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {DoughDetailSheet} from './DoughDetailSheet';
import {DoughBadge} from './doughStatus';

export function FinishedDoughList({batches}: {batches: DoughBatch[]}) {
  const showDialog = useDialog();
  const {timeZone} = useAppSelector(selectStore);

  function openDetail(doughId: string): void {
    showDialog(close => <DoughDetailSheet doughId={doughId} onClose={close} />);
  }

  return (
    <ListGroup title="Finished today">
      {batches.map(dough => (
        <ListRow
          key={dough.id}
          title={formatDoughName(dough)}
          detail={joinDetails(
            formatCount(dough.expectedPieces, 'piece'),
            formatTime(getStateStart(dough), timeZone),
            dough.state === 'discarded' && dough.discardReason,
          )}
          trailing={<DoughBadge dough={dough} />}
          onPress={() => openDetail(dough.id)}
        />
      ))}
    </ListGroup>
  );
}
