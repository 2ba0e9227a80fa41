import type {MenuItem} from '../../domain/types';
import type {Choice} from '../choices';
import {ItemPicture} from '../illustrations/ItemPicture';

export function listItemChoices(items: MenuItem[]): Choice<string>[] {
  return items.map(({id, name}) => ({
    value: id,
    label: name,
    picture: <ItemPicture itemId={id} size={40} />,
  }));
}
