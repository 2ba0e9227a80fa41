import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/Text';
import {useDoughAttentionItems} from '../useDoughAttentionItems';
import {useOrderAttentionItems} from '../useOrderAttentionItems';
import {useStockAttentionItems} from '../useStockAttentionItems';

export function AttentionCard() {
  const items = [
    ...useStockAttentionItems(),
    ...useOrderAttentionItems(),
    ...useDoughAttentionItems(),
  ];
  return (
    <Card gap="xs" style={styles.card}>
      <SectionLabel>Needs attention</SectionLabel>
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
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
