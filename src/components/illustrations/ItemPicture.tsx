import {selectRecord} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Illustration} from './Illustration';

export function ItemPicture({itemId, size}: {itemId: string; size: number}) {
  const name = useAppSelector(
    state => selectRecord(state, 'menuItem', itemId)?.illustration,
  );
  return <Illustration name={name ?? 'bagel-plain'} size={size} />;
}
