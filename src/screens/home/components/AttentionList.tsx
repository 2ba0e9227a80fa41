import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useDoughAttentionItems} from '../useDoughAttentionItems';
import {useOrderAttentionItems} from '../useOrderAttentionItems';
import {useShiftAttentionItems} from '../useShiftAttentionItems';
import {useStockAttentionItems} from '../useStockAttentionItems';

export function AttentionList() {
  const items = [
    ...useStockAttentionItems(),
    ...useOrderAttentionItems(),
    ...useDoughAttentionItems(),
    ...useShiftAttentionItems(),
  ];
  return (
    <>
      {items.map(({key, icon, tone, ...rowProps}) => (
        <ListRow
          key={key}
          role="button"
          leading={<IconTile icon={icon} tone={tone} />}
          {...rowProps}
        />
      ))}
      {items.length === 0 && (
        <ListRow
          leading={<IconTile icon="checkmark-done" tone="success" />}
          title="All caught up"
          detail="Nothing is waiting on you"
        />
      )}
    </>
  );
}
