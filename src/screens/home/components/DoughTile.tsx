import {ValueRow} from '../../../components/ValueRow';
import {formatWeekday} from '../../../domain/dateLabels';
import {formatCount, formatQty} from '../../../domain/text';
import {
  selectReadyPieceCount,
  selectRetardingDough,
} from '../../../features/dough/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMixSheet} from '../../../hooks/useMixSheet';
import {useOverdueDough} from '../../../hooks/useOverdueDough';
import {SectionTile} from './SectionTile';

export function DoughTile() {
  const readyPieceCount = useAppSelector(selectReadyPieceCount);
  const retardingBatches = useAppSelector(selectRetardingDough);
  const {date, toMixQty} = useMixSheet();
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
        label={`To mix for ${formatWeekday(date)}`}
        value={formatQty(toMixQty)}
      />
    </SectionTile>
  );
}
