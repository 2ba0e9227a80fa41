import {memo} from 'react';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {isSourceReady} from '../../../domain/production/bakeSource';
import {formatDoughName} from '../../../domain/production/dough';
import {formatCount} from '../../../domain/text';
import {selectBakeSources} from '../../../features/bake/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';

export const ReadyDoughList = memo(() => {
  const navigation = useAppNavigation();
  const sources = useAppSelector(selectBakeSources).filter(isSourceReady);
  return (
    <ListGroup title="Dough ready to bake">
      {sources.map(({dough, remainingPieces}) => (
        <ListRow
          key={dough.id}
          title={formatDoughName(dough)}
          trailing={
            <Text tabular>{formatCount(remainingPieces, 'piece')}</Text>
          }
        />
      ))}
      {sources.length === 0 && (
        <ListRow
          title="No dough is ready"
          detail="Open Dough prep"
          onPress={() => navigation.navigate('Dough')}
        />
      )}
    </ListGroup>
  );
});
