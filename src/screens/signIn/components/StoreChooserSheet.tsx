import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {sortBy} from '../../../domain/collections';
import {formatCount, joinDetails, normalizeText} from '../../../domain/text';
import type {StoreChoice} from '../../../features/session/storeChoices';
import {useAppSelector} from '../../../hooks/redux';

function describeUnsyncedRecords({
  unsyncedSaleCount,
  unsyncedRecordCount,
}: StoreChoice): string | undefined {
  if (unsyncedRecordCount === 0) {
    return undefined;
  }
  const records =
    unsyncedSaleCount > 0
      ? formatCount(unsyncedSaleCount, 'sale')
      : formatCount(unsyncedRecordCount, 'change');
  return `${records} not synced`;
}

interface StoreChooserSheetProps {
  stores: StoreChoice[];
  onClose(storeId?: string): void;
}

export function StoreChooserSheet({stores, onClose}: StoreChooserSheetProps) {
  const lastStoreId = useAppSelector(state => state.preferences.lastStoreId);
  return (
    <Sheet
      title="Choose a store"
      subtitle="This device works for one store at a time"
      width="narrow"
      onClose={() => onClose()}>
      {stores.some(store => store.unsyncedRecordCount > 0) && (
        <Notice
          tone="warning"
          title="Some work has not synced"
          message="It stays on this device, and syncs when you sign in to its store."
        />
      )}
      <ListGroup>
        {sortBy(stores, store => normalizeText(store.name)).map(store => (
          <ListRow
            key={store.id}
            leading={
              <IconTile
                icon="storefront"
                tone={store.unsyncedRecordCount > 0 ? 'warning' : 'primary'}
                size={40}
              />
            }
            title={store.name}
            detail={joinDetails(
              describeUnsyncedRecords(store),
              store.id === lastStoreId && 'Last used here',
            )}
            onPress={() => onClose(store.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
