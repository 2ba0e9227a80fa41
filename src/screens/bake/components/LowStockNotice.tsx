import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {formatStartAction} from '../../../domain/production/bake';
import {describeLowStock} from '../../../domain/production/bakePlan';
import {
  suggestBakeQty,
  suggestBakeSource,
} from '../../../domain/production/bakeSource';
import {formatDoughName} from '../../../domain/production/dough';
import {selectBakeSources} from '../../../features/bake/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {PlanRowProps} from './planRowParts';

export function LowStockNotice({
  row,
  onStart,
}: Pick<PlanRowProps, 'row' | 'onStart'>) {
  const source = suggestBakeSource(useAppSelector(selectBakeSources), row.item);
  if (row.toBakeQty === 0) {
    return null;
  }
  const action = formatStartAction(
    row.item,
    suggestBakeQty(row.toBakeQty, source),
  );
  return (
    <Notice
      tone="warning"
      icon="trending-down"
      title={describeLowStock(row)}
      message={
        source
          ? `${action} now from ${formatDoughName(source.dough)}.`
          : 'No dough is ready for it.'
      }
      action={
        source && (
          <Button
            variant="warning"
            label={action}
            onPress={() => onStart(row.item)}
          />
        )
      }
    />
  );
}
