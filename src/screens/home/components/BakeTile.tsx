import {ValueRow} from '../../../components/ValueRow';
import {sortBy, sumBy} from '../../../domain/collections';
import type {BakeTimer} from '../../../domain/production/bake';
import {
  formatCountdown,
  getRemainingSeconds,
} from '../../../domain/production/countdown';
import {formatCount} from '../../../domain/text';
import type {BakeBatch} from '../../../domain/types';
import {
  selectBakeName,
  selectRunningBakes,
} from '../../../features/bake/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBakePlan} from '../../../hooks/useBakePlan';
import {useClockValue} from '../../../hooks/useClockValue';
import {useStockAlerts} from '../../../hooks/useStockAlerts';
import {SectionTile} from './SectionTile';

const DETAIL_ROW_COUNT = 2;

/** Shows the timers that end first. Spare rows show the most urgent products. */
export function BakeTile() {
  const planRows = useBakePlan();
  const runningBakes = useAppSelector(selectRunningBakes);
  const nextBakes = sortBy(runningBakes, ({timer}) => timer.endsAt).slice(
    0,
    DETAIL_ROW_COUNT,
  );
  const urgentRows = planRows
    .filter(row => row.toBakeQty > 0)
    .slice(0, DETAIL_ROW_COUNT - nextBakes.length);
  const {runOuts, lowRows} = useStockAlerts();
  const lowCount = runOuts.length + lowRows.length;
  return (
    <SectionTile
      section="Bake"
      icon="flame"
      summary={
        runningBakes.length > 0
          ? `${formatCount(runningBakes.length, 'batch', 'batches')} running`
          : `${sumBy(planRows, row => row.toBakeQty) || 'Nothing'} to bake`
      }
      badge={lowCount > 0 && {tone: 'warning', label: `${lowCount} low`}}
      compactDetail={
        nextBakes.length > 0 && <TimerRow isCompact {...nextBakes[0]} />
      }>
      {nextBakes.map(({bake, timer}) => (
        <TimerRow key={bake.id} bake={bake} timer={timer} />
      ))}
      {urgentRows.map(({item, toBakeQty}) => (
        <ValueRow
          key={item.id}
          label={item.name}
          value={`${toBakeQty} to bake`}
        />
      ))}
    </SectionTile>
  );
}

interface TimerRowProps {
  bake: BakeBatch;
  timer: BakeTimer;
  isCompact?: boolean;
}

function TimerRow({bake, timer, isCompact}: TimerRowProps) {
  const name = useAppSelector(state => selectBakeName(state, bake));
  const countdown = useClockValue(now =>
    now >= timer.endsAt
      ? null
      : formatCountdown(getRemainingSeconds(timer.endsAt, now)),
  );
  const [step, stepDescription] =
    bake.state === 'boiling' ? ['Boil', 'boiling'] : ['Oven', 'in the oven'];
  const fullLabel = countdown ? `${name}, ${stepDescription}` : name;
  return (
    <ValueRow
      label={isCompact ? step : fullLabel}
      value={countdown ?? 'Time’s up'}
    />
  );
}
