import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, ScrollColumn} from '../../../components/layout';
import {Header} from '../../../components/Screen';
import {formatCount} from '../../../domain/text';
import {selectCartUnitCount} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {sizes, spacing} from '../../../theme/tokens';
import {CartOptions} from './cartControls';
import {CartFooter} from './CartFooter';
import {CartLines} from './CartLines';
import {StockNotice} from './StockNotice';

/** The cart, docked beside the menu. Each part subscribes to only what it shows. */
export function CartPanel() {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.panel}>
      <CartHeader />
      <CartOptions />
      <CartBody />
      <StockNotice />
      <CartFooter />
    </Column>
  );
}

function CartHeader() {
  return (
    <Header
      title="New order"
      subtitle={formatCount(useAppSelector(selectCartUnitCount), 'item')}
    />
  );
}

function CartBody() {
  const isEmpty = useAppSelector(state => selectCartUnitCount(state) === 0);
  return isEmpty ? (
    <EmptyState
      picture={<IconTile icon="basket-outline" tone="neutral" size={64} />}
      title="Nothing yet"
      message="Tap an item to start the order."
    />
  ) : (
    <ScrollColumn>
      <CartLines />
    </ScrollColumn>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: sizes.cartWidth,
    padding: 20,
    paddingTop: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
