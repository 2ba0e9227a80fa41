import {type ComponentRef, memo, useRef} from 'react';
import {ScrollView} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/layout';
import {Header} from '../../../components/Screen';
import {formatCount} from '../../../domain/text';
import {
  selectCart,
  selectCartTitle,
  selectCartUnitCount,
} from '../../../features/cart/selectors';
import {useAppSelector, useGetState} from '../../../hooks/redux';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {sizes, spacing} from '../../../theme/tokens';
import {CartOptions, CustomerButton} from './cartControls';
import {CartFooter, CartTotals} from './CartFooter';
import {CartLines} from './CartLines';
import {CartMenuButton} from './CartMenuButton';
import {StockNotice} from './StockNotice';

/** The cart, docked beside the menu. Each part subscribes to only what it shows. */
export const CartPanel = memo(() => {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.panel}>
      <Row gap="sm">
        <Column fill>
          <CartHeader />
        </Column>
        <Column style={styles.customer}>
          <CustomerButton />
        </Column>
        <CartMenuButton />
      </Row>
      <CartOptions />
      <CartBody />
      <StockNotice />
      <CartTotals />
      <CartFooter />
    </Column>
  );
});

function CartHeader() {
  return (
    <Header
      title={useAppSelector(selectCartTitle)}
      subtitle={formatCount(useAppSelector(selectCartUnitCount), 'item')}
    />
  );
}

function CartBody() {
  const styles = useStyles();
  const getState = useGetState();
  const getLineCount = () => selectCart(getState()).lines.length;
  const isEmpty = useAppSelector(state => selectCartUnitCount(state) === 0);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousLineCountRef = useRef(getLineCount());

  function scrollToNewLine(): void {
    const lineCount = getLineCount();
    if (lineCount > previousLineCountRef.current) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
    previousLineCountRef.current = lineCount;
  }

  return isEmpty ? (
    <EmptyState
      picture={<IconTile icon="basket-outline" tone="neutral" size={64} />}
      title="Nothing yet"
      message="Tap an item to start the order."
    />
  ) : (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewLine}
      style={styles.lines}
      contentContainerStyle={styles.linesContent}>
      <CartLines />
    </ScrollView>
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
  customer: {maxWidth: '42%'},
  // An expanded line's outline extends into the panel's padding.
  lines: {marginHorizontal: -spacing.lg},
  linesContent: {paddingHorizontal: spacing.lg},
}));
