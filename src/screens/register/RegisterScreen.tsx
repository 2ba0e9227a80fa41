import {useState} from 'react';
import {IconButton} from '../../components/Button';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {joinDetails} from '../../domain/text';
import {selectSellableCategories} from '../../features/menu/selectors';
import {selectDevice, selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsWide} from '../../hooks/useIsWide';
import {CartBar} from './components/CartBar';
import {CartPanel} from './components/CartPanel';
import {CategoryBrowser} from './components/CategoryBrowser';
import {MenuSearch} from './components/MenuSearch';
import {UnpaidOrdersButton} from './components/UnpaidOrdersButton';
import {useCartReconciliation} from './useCartReconciliation';

/** Its own component, so that a change of focus does not re-render the menu and the cart. */
function CartReconciler(): null {
  useCartReconciliation();
  return null;
}

export function RegisterScreen() {
  const isWide = useIsWide();
  const storeName = useAppSelector(state => selectStore(state).name);
  const deviceName = useAppSelector(state => selectDevice(state).name);
  const hasMenu = useAppSelector(
    state => selectSellableCategories(state).length > 0,
  );
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [isSearching, setIsSearching] = useState(false);

  return (
    <Row fill gap="none" align="stretch">
      <Column fill>
        <Screen
          title="Register"
          subtitle={joinDetails(storeName, isWide && deviceName)}
          actions={
            <>
              <SyncBadge />
              {hasMenu && <UnpaidOrdersButton />}
              {hasMenu && (
                <IconButton
                  icon={isSearching ? 'close' : 'search'}
                  label={isSearching ? 'Close search' : 'Search'}
                  onPress={() => setIsSearching(!isSearching)}
                />
              )}
            </>
          }>
          {hasMenu && isSearching ? (
            <MenuSearch />
          ) : (
            <CategoryBrowser categoryId={categoryId} onChange={setCategoryId} />
          )}
        </Screen>
        <CartBar />
      </Column>
      {isWide && <CartPanel />}
      <CartReconciler />
    </Row>
  );
}
