import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
} from 'react';
import {SectionList, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {
  type CategoryWithItems,
  searchCategories,
} from '../../../../domain/menu/categories';
import type {MenuItem} from '../../../../domain/types';
import {createThemedStyles} from '../../../../theme/createThemedStyles';
import {radii, spacing} from '../../../../theme/tokens';
import {ListHeading} from './ListHeading';

interface ItemSectionListProps {
  categories: CategoryWithItems[];
  query: string;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** The parent's horizontal padding, over which `header` may draw. */
  bleed?: number;
  /** `category` holds only the items that match `query`. */
  renderCategoryAction(category: CategoryWithItems): ReactNode;
  renderRow(item: MenuItem): ReactNode;
}

/** A virtualized list of the items that match `query`, with one card per category. */
export function ItemSectionList({
  categories,
  query,
  header,
  bleed = 0,
  renderCategoryAction,
  renderRow,
}: ItemSectionListProps) {
  const styles = useStyles();
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(
    () =>
      searchCategories(categories, deferredQuery).map(category => ({
        key: category.id,
        category,
        data: category.items,
      })),
    [categories, deferredQuery],
  );
  return (
    <SectionList
      style={[styles.list, {marginHorizontal: -bleed}]}
      contentContainerStyle={{paddingHorizontal: bleed}}
      sections={sections}
      initialNumToRender={14}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="textMuted" align="center" style={styles.emptyText}>
          {deferredQuery
            ? `Nothing matches “${deferredQuery}”. Try another word.`
            : 'No items here yet.'}
        </Text>
      }
      renderSectionHeader={({section: {category}}) => (
        <ListHeading title={category.name}>
          {renderCategoryAction(category)}
        </ListHeading>
      )}
      renderItem={({item, index, section}) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {flex: 1},
  emptyText: {padding: spacing.xxl},
  row: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
