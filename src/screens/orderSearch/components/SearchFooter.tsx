import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {LIST_ROW_HEIGHT} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Skeleton} from '../../../components/Skeleton';
import type {OlderOrders} from '../useOlderOrders';

interface SearchFooterProps {
  olderOrders: OlderOrders;
  query: string;
  hasResults: boolean;
}

export function SearchFooter({
  olderOrders: {status, errorMessage, loadNextPage},
  query,
  hasResults,
}: SearchFooterProps) {
  switch (status) {
    case 'loading':
      return (
        <Column
          accessible
          role="progressbar"
          aria-label="Searching older orders"
          gap="sm">
          <Skeleton height={LIST_ROW_HEIGHT} />
          <Skeleton height={LIST_ROW_HEIGHT} />
        </Column>
      );
    case 'offline':
      return (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title="Older orders need the network"
          message={`${hasResults ? 'These are the matches' : 'Nothing matches'} on this device, which keeps today and yesterday.`}
        />
      );
    case 'failed':
      return (
        <Column gap="sm">
          <Notice
            tone="danger"
            title="Couldn’t load older orders"
            message={errorMessage}
          />
          <Button
            variant="secondary"
            label="Try again"
            onPress={loadNextPage}
          />
        </Column>
      );
    case 'hasMore':
      return (
        <Button
          variant="secondary"
          label="Show older orders"
          onPress={loadNextPage}
        />
      );
    case 'complete':
      return hasResults ? null : (
        <EmptyState
          picture={<IconTile icon="search" size={72} />}
          title={query ? `No order matches “${query}”` : 'No orders yet'}
          message={
            query
              ? 'Search by a number such as 146 or L3, a name, or at least four digits of a phone number.'
              : 'Every order is listed here once it is rung up.'
          }
        />
      );
  }
}
