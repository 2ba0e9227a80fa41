import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {scaleDecimal} from '../../../domain/decimal';
import {
  formatDoughName,
  getRetardPhase,
  isDoughUnfinished,
  listDoughSteps,
} from '../../../domain/production/dough';
import {
  DOUGH_STATE_LABELS,
  formatOverdueTime,
} from '../../../domain/production/doughLabels';
import {formatRetardHours} from '../../../domain/production/recipe';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import type {DoughBatch, DoughState} from '../../../domain/types';
import {selectRecord, selectTable} from '../../../features/records/selectors';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import {useNextDoughStep} from '../useNextDoughStep';
import {DiscardSheet} from './DiscardSheet';
import {WeightTable} from './WeightTable';

interface DoughDetailSheetProps {
  doughId: string;
  onClose(): void;
}

export function DoughDetailSheet({doughId, onClose}: DoughDetailSheetProps) {
  const dough = useAppSelector(state =>
    selectRecord(state, 'doughBatch', doughId),
  );
  // A batch that the server rejects is removed while its sheet may be open.
  if (!dough) {
    return null;
  }
  return (
    <Sheet
      title={formatDoughName(dough)}
      subtitle={joinDetails(
        formatCount(dough.expectedPieces, 'piece'),
        `${dough.recipeSnapshot.pieceWeightG} g each`,
      )}
      onClose={onClose}
      footer={isDoughUnfinished(dough) && <DoughActions dough={dough} />}>
      <OverdueNotice dough={dough} />
      <WeightTable
        formula={dough.recipeSnapshot}
        flourG={scaleDecimal(dough.flourKg, 3)}
      />
      <StepList dough={dough} />
    </Sheet>
  );
}

function OverdueNotice({dough}: {dough: DoughBatch}) {
  const overdueTime = useClockValue(now =>
    getRetardPhase(dough, now) === 'overdue'
      ? formatOverdueTime(dough, now)
      : null,
  );
  return overdueTime === null ? null : (
    <Notice
      tone="danger"
      title={`${overdueTime} past its window`}
      message={`It is best after ${formatRetardHours(dough.recipeSnapshot)} in the cooler. Check the dough, then mark it ready or discard it.`}
    />
  );
}

function StepList({dough}: {dough: DoughBatch}) {
  const {timeZone} = useAppSelector(selectStore);
  const staffById = useAppSelector(state => selectTable(state, 'staffMember'));
  const approver = dough.approvedById && staffById.get(dough.approvedById);
  const details: Partial<Record<DoughState, string | null>> = {
    mixed: staffById.get(dough.staffId)?.displayName,
    ready: approver && `Early, approved by ${approver.displayName}`,
    discarded: dough.discardReason,
  };
  return (
    <ListGroup title="Steps">
      {listDoughSteps(dough).map(({state, at}) => (
        <ListRow
          key={state}
          title={DOUGH_STATE_LABELS[state]}
          detail={details[state] ?? undefined}
          trailing={
            <Text tabular color="textMuted">
              {formatDateTime(at, timeZone)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}

function DoughActions({dough}: {dough: DoughBatch}) {
  const showDialog = useDialog();
  const nextStep = useNextDoughStep(dough);

  function openDiscardSheet(): void {
    showDialog(close => <DiscardSheet dough={dough} onClose={close} />);
  }

  return (
    <Row>
      <Button
        fill
        size="large"
        variant="danger"
        label="Discard"
        onPress={openDiscardSheet}
      />
      {nextStep && <Button fill size="large" {...nextStep} />}
    </Row>
  );
}
