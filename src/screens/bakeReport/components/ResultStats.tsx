import {Grid} from '../../../components/layout';
import {StatCard} from '../../../components/StatCard';
import type {ResultSummary} from '../../../domain/forecast/bakeReport';
import {formatQty} from '../../../domain/text';
import {useIsMedium} from '../../../hooks/useIsWide';

export function ResultStats({summary}: {summary: ResultSummary}) {
  const {soldQty, errorPct, wastedQty, wastePct, soldOutCount} = summary;
  return (
    <Grid columnCount={useIsMedium() ? 4 : 2}>
      <StatCard
        label="Sold"
        icon="basket-outline"
        tone="success"
        value={formatQty(soldQty)}
        detail="Without orders placed ahead"
      />
      <StatCard
        label="Forecast"
        icon="analytics-outline"
        value={errorPct === null ? '–' : `±${errorPct}%`}
        detail={
          errorPct === null
            ? 'Nothing to compare yet'
            : 'Typical miss for a product’s day'
        }
      />
      <StatCard
        label="Waste"
        icon="trash-outline"
        tone="danger"
        value={formatQty(wastedQty)}
        detail={wastePct === null ? 'No bakes logged' : `${wastePct}% of baked`}
      />
      <StatCard
        label="Sell-outs"
        icon="trending-down"
        tone="warning"
        value={formatQty(soldOutCount)}
        detail="Times one ran out"
      />
    </Grid>
  );
}
