import {ValueRow} from '../../../components/ValueRow';
import {useBoardColumns, useLateOrders} from '../../../hooks/useBoard';
import {SectionTile} from './SectionTile';

export function OrdersTile() {
  const columns = useBoardColumns();
  const lateCount = useLateOrders().length;
  const toMakeCount = columns.paid.length + columns.in_progress.length;
  return (
    <SectionTile
      section="Orders"
      icon="receipt"
      summary={`${toMakeCount + columns.ready.length} open`}
      badge={lateCount > 0 && {tone: 'warning', label: `${lateCount} late`}}>
      <ValueRow label="To make" value={String(toMakeCount)} />
      <ValueRow
        label="Ready for hand-off"
        value={String(columns.ready.length)}
      />
    </SectionTile>
  );
}
