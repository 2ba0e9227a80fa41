import {formatCount} from '../../../domain/text';
import {selectUnfinishedDough} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {SectionTile} from './SectionTile';

export function DoughTile() {
  const batchCount = useAppSelector(selectUnfinishedDough).length;
  return (
    <SectionTile
      section="Dough"
      icon="layers"
      summary={formatCount(batchCount, 'batch', 'batches')}
    />
  );
}
