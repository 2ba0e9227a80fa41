/** Each component subscribes to the clock itself, so a tick re-renders only the value that changed. */
import {Badge, type BadgeProps} from '../../../components/Badge';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {
  getRetardPhase,
  getRetardWindow,
  getStateStart,
  type RetardPhase,
} from '../../../domain/production/dough';
import {
  DOUGH_STATE_LABELS,
  formatOverdueTime,
  formatReadyTime,
} from '../../../domain/production/doughLabels';
import {getElapsedMinutes} from '../../../domain/time';
import type {DoughBatch, DoughState} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import type {ColorName, Tone} from '../../../theme/tokens';

type BadgeStyle = Omit<BadgeProps, 'label'>;

const PHASE_STYLES: Record<RetardPhase, {badge: BadgeStyle; color: ColorName}> =
  {
    early: {badge: {tone: 'primary', icon: 'snow'}, color: 'primary'},
    inWindow: {
      badge: {tone: 'success', icon: 'checkmark-circle'},
      color: 'successText',
    },
    overdue: {
      badge: {tone: 'danger', icon: 'alert-circle'},
      color: 'dangerText',
    },
  };
const STATE_TONES: Partial<Record<DoughState, Tone>> = {
  ready: 'success',
  discarded: 'danger',
};
/** The progress towards the start of the retard. */
const STEP_FRACTIONS: Partial<Record<DoughState, number>> = {
  mixed: 0.25,
  bulk_proof: 0.5,
  shaped: 0.75,
};

export function useRetardPhase(dough: DoughBatch): RetardPhase | null {
  return useClockValue(now => getRetardPhase(dough, now));
}

export function LiveCaption({formatText}: {formatText(now: string): string}) {
  const text = useClockValue(formatText);
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

function getBadgeLabel(
  dough: DoughBatch,
  now: string,
  timeZone: string,
): string {
  const retardWindow = getRetardWindow(dough);
  if (!retardWindow) {
    return DOUGH_STATE_LABELS[dough.state];
  }
  switch (getRetardPhase(dough, now)) {
    case 'early':
      return `Ready ${formatReadyTime(retardWindow.readyAt, now, timeZone)}`;
    case 'overdue':
      return `${formatOverdueTime(dough, now)} over`;
    default:
      return 'In window';
  }
}

export function DoughBadge({dough}: {dough: DoughBatch}) {
  const {timeZone} = useAppSelector(selectStore);
  const phase = useRetardPhase(dough);
  const label = useClockValue(now => getBadgeLabel(dough, now, timeZone));
  const badgeStyle = phase
    ? PHASE_STYLES[phase].badge
    : {tone: STATE_TONES[dough.state]};
  return <Badge label={label} {...badgeStyle} />;
}

function RetardProgress({
  dough,
  phase,
}: {
  dough: DoughBatch;
  phase: RetardPhase;
}) {
  const minutes = useClockValue(now =>
    getElapsedMinutes(getStateStart(dough), now),
  );
  return (
    <ProgressBar
      label="Time in the cooler"
      fraction={minutes / Math.max(1, dough.recipeSnapshot.maxRetardH * 60)}
      color={PHASE_STYLES[phase].color}
    />
  );
}

export function DoughProgress({
  dough,
  remainingPieces,
}: {
  dough: DoughBatch;
  remainingPieces: number;
}) {
  const phase = useRetardPhase(dough);
  const stepFraction = STEP_FRACTIONS[dough.state];
  if (phase) {
    return <RetardProgress dough={dough} phase={phase} />;
  }
  return stepFraction ? (
    <ProgressBar
      label="Steps to the cooler"
      fraction={stepFraction}
      color="textMuted"
    />
  ) : (
    <ProgressBar
      label="Pieces left"
      fraction={remainingPieces / Math.max(1, dough.expectedPieces)}
      color="successText"
    />
  );
}
