import {Badge} from '../../../components/Badge';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {type BakeTimer, extendBakeTimer} from '../../../domain/production/bake';
import {formatDoughName} from '../../../domain/production/dough';
import type {BakeBatch} from '../../../domain/types';
import {useClockValue} from '../../../hooks/useClockValue';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useBakeBatch} from '../useBakeBatch';
import {TimerRing} from './TimerRing';

const BOIL_STEP = {
  badge: {label: 'Boiling', icon: 'water', tone: 'primary'},
  endedMessage: 'Boil time is up',
  actionLabel: 'Move to oven',
} as const;
const OVEN_STEP = {
  badge: {label: 'In the oven', icon: 'flame', tone: 'warning'},
  endedMessage: 'Oven time is up',
  actionLabel: 'Finish batch',
} as const;

interface RunningBatchCardProps {
  bake: BakeBatch;
  timer: BakeTimer;
  onMoveToOven(): void;
  onFinish(): void;
}

export function RunningBatchCard({
  bake,
  timer,
  onMoveToOven,
  onFinish,
}: RunningBatchCardProps) {
  const styles = useStyles();
  const {name, dough, updateBake, requestCancel} = useBakeBatch(bake);
  const hasEnded = useClockValue(now => now >= timer.endsAt);
  const isBoiling = bake.state === 'boiling';
  const step = isBoiling ? BOIL_STEP : OVEN_STEP;
  return (
    <Card style={hasEnded && styles.endedCard}>
      <Row>
        <TimerRing
          label={name}
          timer={timer}
          color={hasEnded ? 'dangerText' : step.badge.tone}
        />
        <Column fill gap="xs" align="flex-start">
          {hasEnded ? (
            <Row gap="xs" style={styles.endedLabel}>
              <Icon name="alarm" size={14} color="surface" />
              <Text role="alert" variant="badge" color="surface">
                {step.endedMessage}
              </Text>
            </Row>
          ) : (
            <Badge {...step.badge} />
          )}
          <Text variant="title" numberOfLines={3}>
            {name}
          </Text>
          {dough && (
            <Text variant="caption" color="textMuted">
              {formatDoughName(dough)}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          variant="secondary"
          label="+1 min"
          accessibilityLabel={`Add 1 minute to ${name}`}
          onPress={() => updateBake(extendBakeTimer)}
        />
        <Button
          fill
          variant={hasEnded ? 'primary' : 'tinted'}
          label={step.actionLabel}
          accessibilityLabel={`${step.actionLabel}: ${name}`}
          onPress={isBoiling ? onMoveToOven : onFinish}
        />
      </Row>
      <Column style={styles.cancelButton}>
        <IconButton
          variant="plain"
          icon="close"
          label={`Cancel ${name}`}
          onPress={requestCancel}
        />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  endedCard: {
    backgroundColor: colors.dangerTint,
    borderColor: colors.dangerText,
    boxShadow: `inset 0 0 0 2px ${colors.dangerText}`,
  },
  endedLabel: {
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.dangerText,
  },
  cancelButton: {position: 'absolute', top: 0, right: 0},
}));
