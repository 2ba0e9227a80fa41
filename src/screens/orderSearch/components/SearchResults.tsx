import {SectionList, StyleSheet} from 'react-native';
import {useCardStyles} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {OrderRow} from '../../../components/orders/OrderRow';
import {SectionLabel} from '../../../components/Text';
import {groupBy} from '../../../domain/collections';
import {formatDayHeading} from '../../../domain/dateLabels';
import {formatMoney} from '../../../domain/money';
import {
  matchesOrderQuery,
  sortNewestFirst,
} from '../../../domain/orders/search';
import {formatTime} from '../../../domain/time';
import {selectTable} from '../../../features/records/selectors';
import {cacheConfirmedRecords} from '../../../features/records/thunks';
import {selectStore} from '../../../features/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {spacing} from '../../../theme/tokens';
import {useOlderOrders} from '../useOlderOrders';
import {SearchFooter} from './SearchFooter';

interface SearchResultsProps {
  query: string;
  selectedId: string | null;
  onOpen(orderId: string): void;
}

export function SearchResults({query, selectedId, onOpen}: SearchResultsProps) {
  const cardStyles = useCardStyles();
  const dispatch = useAppDispatch();
  const today = useBusinessDate();
  const {currency, timeZone} = useAppSelector(selectStore);
  const localOrdersById = useAppSelector(state => selectTable(state, 'order'));
  const olderOrders = useOlderOrders(query);
  const runAction = useRunAction('The order could not be opened');

  const remoteRecords = olderOrders.records.filter(
    ({record}) => !localOrdersById.has(record.id),
  );
  const orders = sortNewestFirst([
    ...[...localOrdersById.values()].filter(order =>
      matchesOrderQuery(order, query),
    ),
    ...remoteRecords.map(({record}) => record),
  ]);
  const sections = [...groupBy(orders, order => order.businessDate)].map(
    ([key, data]) => ({key, data}),
  );

  async function openOrder(orderId: string): Promise<void> {
    const remoteRecord = remoteRecords.find(
      ({record}) => record.id === orderId,
    );
    if (remoteRecord) {
      await dispatch(cacheConfirmedRecords([remoteRecord]));
    }
    onOpen(orderId);
  }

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
        <Column
          style={[
            cardStyles.card,
            styles.card,
            order.id === selectedId && cardStyles.selected,
          ]}>
          <OrderRow
            order={order}
            detail={formatTime(order.createdAt, timeZone)}
            value={formatMoney(order.totalCents, currency)}
            onPress={() => runAction(() => openOrder(order.id))}
          />
        </Column>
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
}

const styles = StyleSheet.create({
  list: {paddingBottom: spacing.lg},
  heading: {paddingVertical: spacing.sm},
  card: {paddingHorizontal: spacing.lg, marginBottom: spacing.sm},
});
