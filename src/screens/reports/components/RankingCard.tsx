import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Row} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/text';
import {type ColorName, spacing} from '../../../theme/tokens';
import {ReportCard} from './ReportCard';

interface RankedItem {
  itemId: string;
  name: string;
  value: string;
  detail?: string | false;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
}

interface RankingCardProps {
  title: string;
  items: RankedItem[];
  /** How many of `items` the card shows. A sheet shows them all. */
  visibleCount: number;
  barColor: ColorName;
  emptyMessage: string;
}

function RankedItemRow({
  item,
  barColor,
}: {
  item: RankedItem;
  barColor: ColorName;
}) {
  const {itemId, name, value, detail, fraction} = item;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}: ${joinDetails(value, detail)}`}>
      <ItemPicture itemId={itemId} size={36} />
      <Column fill aria-hidden gap="xs">
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Text tabular>{value}</Text>
        </Row>
        <ProgressBar label={name} fraction={fraction} color={barColor} />
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function RankingCard({
  title,
  items,
  visibleCount,
  barColor,
  emptyMessage,
}: RankingCardProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ReportCard
      title={title}
      action={
        items.length > visibleCount && (
          <Button
            label={`All ${items.length}`}
            accessibilityLabel={`All ${items.length}: ${title}`}
            variant="plain"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }>
      {items.slice(0, visibleCount).map(item => (
        <RankedItemRow key={item.itemId} item={item} barColor={barColor} />
      ))}
      {items.length === 0 && <Text color="textMuted">{emptyMessage}</Text>}
      {isSheetOpen && (
        <Sheet holdsList title={title} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            tabIndex={0}
            data={items}
            keyExtractor={item => item.itemId}
            renderItem={({item}) => (
              <Column style={styles.sheetRow}>
                <RankedItemRow item={item} barColor={barColor} />
              </Column>
            )}
            initialNumToRender={16}
            windowSize={5}
          />
        </Sheet>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  name: {flexShrink: 1, marginRight: spacing.sm},
  sheetRow: {paddingBottom: spacing.lg},
});
