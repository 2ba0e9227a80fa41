import {StatCard} from '../../../components/StatCard';
import {sumBy} from '../../../domain/collections';
import {formatCount} from '../../../domain/text';
import {useBakePlan} from '../../../hooks/useBakePlan';

export function OnHandStat() {
  const rows = useBakePlan();
  const plannedQty = sumBy(rows, row => row.plannedQty);
  return (
    <StatCard
      label="Bagels on hand"
      icon="basket-outline"
      tone="warning"
      value={String(sumBy(rows, row => row.onHand))}
      detail={
        plannedQty > 0 ? `${plannedQty} more on the way` : 'None on the way'
      }
    />
  );
}

export function ToBakeStat() {
  const rows = useBakePlan().filter(row => row.toBakeQty > 0);
  return (
    <StatCard
      label="To bake"
      icon="flame-outline"
      value={String(sumBy(rows, row => row.toBakeQty))}
      detail={formatCount(rows.length, 'product')}
    />
  );
}

export function BakedStat() {
  const rows = useBakePlan().filter(row => row.bakedQty > 0);
  return (
    <StatCard
      label="Baked today"
      icon="checkmark-done"
      tone="success"
      value={String(sumBy(rows, row => row.bakedQty))}
      detail={formatCount(rows.length, 'product')}
    />
  );
}
