import {ValueRow} from '../../../components/ValueRow';
import {isBeforeRetard} from '../../../domain/production/dough';
import {formatCount} from '../../../domain/text';
import {
  selectReadyPieceCount,
  selectRetardingDough,
} from '../../../features/dough/selectors';
import {selectUnfinishedDough} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useOverdueDough} from '../../../hooks/useOverdueDough';
import {SectionTile} from './SectionTile';

export function DoughTile() {
  const readyPieceCount = useAppSelector(selectReadyPieceCount);
  const retardingBatches = useAppSelector(selectRetardingDough);
  const benchBatches = useAppSelector(selectUnfinishedDough).filter(
    isBeforeRetard,
  );
  const overdueCount = useOverdueDough().length;
  return (
    <SectionTile
      section="Dough"
      icon="layers"
      summary={`${formatCount(readyPieceCount, 'piece')} ready`}
      badge={
        overdueCount > 0 && {tone: 'danger', label: `${overdueCount} overdue`}
      }>
      <ValueRow
        label="Retarding"
        value={formatCount(retardingBatches.length, 'batch', 'batches')}
      />
      <ValueRow
        label="On the bench"
        value={formatCount(benchBatches.length, 'batch', 'batches')}
      />
    </SectionTile>
  );
}
