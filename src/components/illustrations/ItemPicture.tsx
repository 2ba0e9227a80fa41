import {memo} from 'react';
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

interface ItemPictureProps {
  itemId: string;
  size: number;
}

export const ItemPicture = memo(({itemId, size}: ItemPictureProps) => {
  const item = useAppSelector(state => selectRecord(state, 'menuItem', itemId));
  return (
    <Picture
      illustration={item?.illustration}
      photoKey={item?.photoKey}
      size={size}
    />
  );
});
