import {memo} from 'react';
import type {ItemSales, ProductWaste} from '../../../domain/reports/types';
import {formatQty} from '../../../domain/text';
import {useFormatMoney} from '../useFormatMoney';
import {RankingCard} from './RankingCard';

export const ItemSalesCard = memo(({items}: {items: ItemSales[]}) => {
  const formatCents = useFormatMoney();
  return (
    <RankingCard
      title="Sales by item"
      visibleCount={4}
      barColor="primary"
      emptyMessage="Nothing sold."
      items={items.map(({itemId, name, qty, grossCents}) => ({
        itemId,
        name,
        value: `${formatQty(qty)} · ${formatCents(grossCents)}`,
        fraction: grossCents / Math.max(1, items[0].grossCents),
      }))}
    />
  );
});

export const WasteCard = memo(({waste}: {waste: ProductWaste[]}) => {
  return (
    <RankingCard
      title="Waste by product"
      visibleCount={3}
      barColor="warning"
      emptyMessage="No waste logged."
      items={waste.map(({itemId, name, wastedQty, ovenLossQty, bakedQty}) => ({
        itemId,
        name,
        // Carried-over stock can be wasted on a day with a smaller bake.
        value:
          wastedQty <= bakedQty
            ? `${formatQty(wastedQty)} of ${formatQty(bakedQty)} baked`
            : `${formatQty(wastedQty)} wasted`,
        detail: ovenLossQty > 0 && `${formatQty(ovenLossQty)} lost in the oven`,
        fraction: wastedQty / Math.max(wastedQty, bakedQty),
      }))}
    />
  );
});
