import {memo} from 'react';
import {useIsWide} from '../../../hooks/useIsWide';
import {useStockAlerts} from '../../../hooks/useStockAlerts';
import {LowStockNotice} from './LowStockNotice';
import type {PlanActions} from './planRowParts';
import {RunOutNotice} from './RunOutNotice';

/** The most urgent alert. On a phone, the first product card already shows low stock. */
export const StockAlert = memo(({onStart}: Pick<PlanActions, 'onStart'>) => {
  const isWide = useIsWide();
  const {runOuts, lowRows} = useStockAlerts();
  if (runOuts.length > 0) {
    // A product that has no dough must not hide one that can be baked.
    const runOut =
      runOuts.find(({plannedBake, source}) => plannedBake || source) ??
      runOuts[0];
    return <RunOutNotice runOut={runOut} />;
  }
  return isWide && lowRows.length > 0 ? (
    <LowStockNotice row={lowRows[0]} onStart={onStart} />
  ) : null;
});
