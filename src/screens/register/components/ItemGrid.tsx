import {FlatList, useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Grid} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {SoldOutSheet} from '../../../components/soldOut/SoldOutSheet';
import {splitIntoChunks} from '../../../domain/collections';
import type {MenuItem} from '../../../domain/types';
import {useGutter, useIsWide} from '../../../hooks/useIsWide';
import {sizes, spacing} from '../../../theme/tokens';
import {CART_BAR_CLEARANCE} from './CartBar';
import {ItemTile} from './ItemTile';

const MIN_COLUMN_WIDTH = 180;
const APPROXIMATE_ROW_HEIGHT = 200;

interface ItemGridProps {
  items: MenuItem[];
  businessDate: string;
  onPressItem(item: MenuItem): void;
}

export function ItemGrid({items, businessDate, onPressItem}: ItemGridProps) {
  const isWide = useIsWide();
  const gutter = useGutter();
  const showDialog = useDialog();
  const {width, height} = useWindowDimensions();
  const gridWidth = width - (isWide ? sizes.railWidth + sizes.cartWidth : 0);
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));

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
      data={splitIntoChunks(items, columnCount)}
      keyExtractor={rowItems => rowItems[0].id}
      renderItem={({item: rowItems}) => (
        <Grid columnCount={columnCount}>
          {rowItems.map(item => (
            <ItemTile
              key={item.id}
              item={item}
              businessDate={businessDate}
              pictureSize={isWide ? 104 : 84}
              onPress={onPressItem}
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
