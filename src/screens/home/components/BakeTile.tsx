import {formatCount} from '../../../domain/text';
import {selectUnfinishedBakes} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {SectionTile} from './SectionTile';

export function BakeTile() {
  const batchCount = useAppSelector(selectUnfinishedBakes).length;
  return (
    <SectionTile
      section="Bake"
      icon="flame"
      summary={formatCount(batchCount, 'batch', 'batches')}
    />
  );
}
