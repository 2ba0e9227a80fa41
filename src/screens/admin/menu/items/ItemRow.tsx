import {memo} from 'react';
import {Badge} from '../../../../components/Badge';
import {ItemPicture} from '../../../../components/illustrations/ItemPicture';
import {Column} from '../../../../components/layout';
import {ListRow} from '../../../../components/ListRow';
import {Text} from '../../../../components/Text';
import {formatMoney} from '../../../../domain/money';
import type {MenuItem} from '../../../../domain/types';
import {selectItemModifierGroups} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useCurrency} from '../../../../hooks/useCurrency';

interface ItemRowProps {
  item: MenuItem;
  onPress(item: MenuItem): void;
}

export const ItemRow = memo(({item, onPress}: ItemRowProps) => {
  const currency = useCurrency();
  const groupNames = useAppSelector(state =>
    selectItemModifierGroups(state, item.id)
      .map(group => group.name)
      .join(', '),
  );
  return (
    <ListRow
      leading={<ItemPicture itemId={item.id} size={44} />}
      title={item.name}
      truncate="detail"
      detail={groupNames}
      trailing={
        <Column align="flex-end" gap="xxs">
          <Text
            tabular
            variant="bodyStrong"
            color={item.active ? 'text' : 'textMuted'}>
            {formatMoney(item.priceCents, currency)}
          </Text>
          {!item.active && <Badge label="Inactive" />}
        </Column>
      }
      onPress={() => onPress(item)}
    />
  );
});
