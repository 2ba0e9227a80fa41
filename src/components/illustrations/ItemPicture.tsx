import type {MenuItem} from '../../domain/types';
import {selectRecord} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Illustration} from './Illustration';
import {ItemPhoto} from './ItemPhoto';

interface PictureProps extends Partial<
  Pick<MenuItem, 'illustration' | 'photoKey'>
> {
  size: number;
}

export function Picture({
  illustration = 'bagel-plain',
  photoKey,
  size,
}: PictureProps) {
  const fallback = <Illustration name={illustration} size={size} />;
  return photoKey ? (
    <ItemPhoto photoKey={photoKey} size={size} fallback={fallback} />
  ) : (
    fallback
  );
}

export function ItemPicture({itemId, size}: {itemId: string; size: number}) {
  const item = useAppSelector(state => selectRecord(state, 'menuItem', itemId));
  return (
    <Picture
      illustration={item?.illustration}
      photoKey={item?.photoKey}
      size={size}
    />
  );
}
