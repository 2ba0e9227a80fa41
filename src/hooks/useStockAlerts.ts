import {useMemo} from 'react';
import {sortBy} from '../domain/collections';
import {predictRunOut, type RunOut} from '../domain/forecast/runOut';
import type {BakePlanRow} from '../domain/production/bakePlan';
import {
  type BakeSource,
  suggestBakeQty,
  suggestBakeSource,
} from '../domain/production/bakeSource';
import type {BakeBatch} from '../domain/types';
import {
  selectBakeSources,
  selectStartableBakes,
} from '../features/bake/selectors';
import {useAppSelector} from './redux';
import {useBusinessDate} from './useBusinessDate';
import {useOutlook} from './useOutlook';

/** A run-out with the batch that prevents it. `qty` is that batch's quantity. */
export interface RunOutAlert extends RunOut {
  /** A batch that is planned for today and only has to start. */
  plannedBake: BakeBatch | undefined;
  source: BakeSource | undefined;
}

interface StockAlerts {
  /** Earliest first. */
  runOuts: RunOutAlert[];
  /** The products without a forecast that are low against par. */
  lowRows: BakePlanRow[];
}

export function useStockAlerts(): StockAlerts {
  const {today, outlooks} = useOutlook();
  const businessDate = useBusinessDate();
  const sources = useAppSelector(selectBakeSources);
  const plannedBakes = useAppSelector(selectStartableBakes);
  const runOuts = useMemo(
    () =>
      sortBy(
        outlooks.flatMap(outlook => predictRunOut(outlook, today) ?? []),
        runOut => runOut.runsOutAt,
      ),
    [outlooks, today],
  );

  function addBatch(runOut: RunOut): RunOutAlert {
    const {item} = runOut.row;
    const source = suggestBakeSource(sources, item);
    const plannedBake = plannedBakes.find(
      bake =>
        bake.itemId === item.id &&
        bake.businessDate === businessDate &&
        bake.qty <= runOut.qty,
    );
    const qty = plannedBake?.qty ?? suggestBakeQty(runOut.qty, source);
    return {...runOut, qty, plannedBake, source};
  }

  return {
    runOuts: runOuts.map(addBatch),
    lowRows: outlooks.flatMap(({row, hourlyQty}) =>
      row.isLow && !hourlyQty ? row : [],
    ),
  };
}
