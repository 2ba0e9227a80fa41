import {useEffect, useRef} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Grid} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {SoldOutSheet} from '../../../components/soldOut/SoldOutSheet';
import {splitIntoChunks} from '../../../domain/collections';
import type {MenuItem} from '../../../domain/types';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useGutter, useIsWide} from '../../../hooks/useIsWide';
import {sizes, spacing} from '../../../theme/tokens';
import {useAddItem} from '../useAddItem';
import {CART_BAR_CLEARANCE} from './CartBar';
import {ItemTile} from './ItemTile';

const MIN_COLUMN_WIDTH = 180;
const APPROXIMATE_ROW_HEIGHT = 200;

interface ItemGridProps {
  items: MenuItem[];
  /** Identifies the category or query. The grid scrolls to its top when this changes. */
  filterKey: string;
}

/** Keys its tiles by position, so that a new category updates them instead of mounting new ones. */
export function ItemGrid({items, filterKey}: ItemGridProps) {
  const isWide = useIsWide();
  const gutter = useGutter();
  const showDialog = useDialog();
  const {width, height} = useWindowDimensions();
  const gridWidth = width - (isWide ? sizes.railWidth + sizes.cartWidth : 0);
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const businessDate = useBusinessDate();
  const addItem = useAddItem(businessDate);
  const listRef = useRef<FlatList<MenuItem[]>>(null);
  const previousFilterKeyRef = useRef(filterKey);

  useEffect(() => {
    if (filterKey !== previousFilterKeyRef.current) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
    previousFilterKeyRef.current = filterKey;
  }, [filterKey]);

  function openSoldOutSheet(): void {
    showDialog(close => <SoldOutSheet onClose={close} />);
  }

  if (items.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="search" size={72} />}
        title="No items match"
        message="Check the spelling, or try a shorter word."
      />
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={splitIntoChunks(items, columnCount)}
      keyExtractor={(_rowItems, index) => String(index)}
      renderItem={({item: rowItems}) => (
        <Grid columnCount={columnCount}>
          {rowItems.map((item, index) => (
            <ItemTile
              key={index}
              item={item}
              businessDate={businessDate}
              pictureSize={isWide ? 104 : 84}
              onPress={addItem}
            />
          ))}
        </Grid>
      )}
      ListFooterComponent={
        <Button
          variant="plain"
          icon="ban-outline"
          label="Mark items sold out"
          onPress={openSoldOutSheet}
        />
      }
      initialNumToRender={Math.ceil(height / APPROXIMATE_ROW_HEIGHT)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        gap: spacing.md,
        paddingBottom: isWide ? gutter : CART_BAR_CLEARANCE,
      }}
    />
  );
}
