import {memo, useMemo} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Column} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {groupBy} from '../../../domain/collections';
import {formatDayHeading} from '../../../domain/dateLabels';
import {
  matchesOrderQuery,
  sortNewestFirst,
} from '../../../domain/orders/search';
import {selectTable} from '../../../features/records/selectors';
import {cacheConfirmedRecords} from '../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {spacing} from '../../../theme/tokens';
import {useOlderOrders} from '../useOlderOrders';
import {ResultCard} from './ResultCard';
import {SearchFooter} from './SearchFooter';

interface SearchResultsProps {
  query: string;
  selectedId: string | null;
  onOpen(orderId: string): void;
}

export const SearchResults = memo(
  ({query, selectedId, onOpen}: SearchResultsProps) => {
    const dispatch = useAppDispatch();
    const today = useBusinessDate();
    const localOrdersById = useAppSelector(state =>
      selectTable(state, 'order'),
    );
    const olderOrders = useOlderOrders(query);
    const runAction = useRunAction('The order could not be opened');

    const localMatches = useMemo(
      () =>
        [...localOrdersById.values()].filter(order =>
          matchesOrderQuery(order, query),
        ),
      [localOrdersById, query],
    );
    const remoteRecords = olderOrders.records.filter(
      ({record}) => !localOrdersById.has(record.id),
    );
    const orders = sortNewestFirst([
      ...localMatches,
      ...remoteRecords.map(({record}) => record),
    ]);
    const sections = [...groupBy(orders, order => order.businessDate)].map(
      ([key, data]) => ({key, data}),
    );

    const openOrder = useLatestCallback((orderId: string) =>
      runAction(async () => {
        const remoteRecord = remoteRecords.find(
          ({record}) => record.id === orderId,
        );
        if (remoteRecord) {
          await dispatch(cacheConfirmedRecords([remoteRecord]));
        }
        onOpen(orderId);
      }),
    );

    return (
      <SectionList
        sections={sections}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        renderSectionHeader={({section}) => (
          <Column style={styles.heading}>
            <SectionLabel>{formatDayHeading(section.key, today)}</SectionLabel>
          </Column>
        )}
        renderItem={({item: order}) => (
          <ResultCard
            order={order}
            isSelected={order.id === selectedId}
            onPress={openOrder}
          />
        )}
        ListFooterComponent={
          <SearchFooter
            olderOrders={olderOrders}
            query={query}
            hasResults={orders.length > 0}
          />
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  list: {paddingBottom: spacing.lg},
  heading: {paddingVertical: spacing.sm},
});
