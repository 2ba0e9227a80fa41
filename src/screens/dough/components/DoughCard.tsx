import {memo} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDoughName} from '../../../domain/production/dough';
import {
  describeCurrentStep,
  describeDoughAge,
  describePieces,
} from '../../../domain/production/doughLabels';
import {joinDetails} from '../../../domain/text';
import type {DoughBatch} from '../../../domain/types';
import {selectRemainingPieces} from '../../../features/dough/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {sizes, spacing} from '../../../theme/tokens';
import {useNextDoughStep} from '../useNextDoughStep';
import {DoughDetailSheet} from './DoughDetailSheet';
import {
  DoughBadge,
  DoughProgress,
  LiveCaption,
  useRetardPhase,
} from './doughStatus';

export const DoughCard = memo(({dough}: {dough: DoughBatch}) => {
  const styles = useStyles();
  const showDialog = useDialog();
  const phase = useRetardPhase(dough);
  const nextStep = useNextDoughStep(dough);
  const remainingPieces = useAppSelector(state =>
    selectRemainingPieces(state, dough),
  );
  const name = formatDoughName(dough);
  const pieces = describePieces(dough, remainingPieces);
  const isOverdue = phase === 'overdue';
  const isStepDue = phase === 'inWindow' || remainingPieces === 0;

  function openDetail(): void {
    showDialog(close => (
      <DoughDetailSheet doughId={dough.id} onClose={close} />
    ));
  }

  return (
    <Card
      role="group"
      aria-label={name}
      gap="sm"
      style={[styles.card, isOverdue && styles.overdueCard]}>
      <Touchable
        label={`Details of ${name}`}
        accessibilityHint={pieces}
        onPress={openDetail}
        style={styles.title}>
        <Row gap="xxs">
          <Text fill variant="heading">
            {name}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        <LiveCaption
          formatText={now => joinDetails(pieces, describeDoughAge(dough, now))}
        />
      </Touchable>
      <Row gap="sm">
        <Column fill>
          <DoughProgress dough={dough} remainingPieces={remainingPieces} />
        </Column>
        <DoughBadge dough={dough} />
      </Row>
      <Row gap="sm">
        <Column fill>
          <LiveCaption formatText={now => describeCurrentStep(dough, now)} />
        </Column>
        {isOverdue && (
          <Button
            variant="danger"
            label="Review"
            accessibilityLabel={`Review: ${name}`}
            onPress={openDetail}
          />
        )}
        {!isOverdue && nextStep && (
          <Button
            variant={isStepDue ? 'tinted' : 'secondary'}
            accessibilityLabel={`${nextStep.label}: ${name}`}
            {...nextStep}
          />
        )}
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {flexGrow: 1, paddingTop: spacing.md},
  overdueCard: {borderColor: colors.dangerText},
  title: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.minTouchTarget,
  },
}));
