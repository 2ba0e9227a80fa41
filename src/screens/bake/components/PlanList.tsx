import {useWindowDimensions} from 'react-native';
import {ScrollColumn} from '../../../components/layout';
import type {BakePlanRow} from '../../../domain/production/bakePlan';
import {useIsWide} from '../../../hooks/useIsWide';
import {useScheduledDemand} from '../useScheduledDemand';
import {CardSection} from './CardSection';
import {PlanCard} from './PlanCard';
import type {PlanActions} from './planRowParts';
import {PlanTable, PlanTableRow} from './PlanTable';

const TABLE_MIN_WINDOW_WIDTH = 1020;

/** In the tablet layout the list scrolls by itself, beside the timers. */
export function PlanList({
  rows,
  ...actions
}: PlanActions & {rows: BakePlanRow[]}) {
  const isWide = useIsWide();
  const isTable = useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH;
  const describeDemand = useScheduledDemand();
  const PlanRow = isTable ? PlanTableRow : PlanCard;
  const children = rows.map(row => (
    <PlanRow
      key={row.item.id}
      row={row}
      scheduledDemand={describeDemand(row.item.id)}
      {...actions}
    />
  ));
  if (isTable) {
    return <PlanTable>{children}</PlanTable>;
  }
  const cards = <CardSection title="Products">{children}</CardSection>;
  return isWide ? <ScrollColumn>{cards}</ScrollColumn> : cards;
}
