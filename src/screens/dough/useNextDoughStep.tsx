import {useDialog} from '../../components/overlays/dialogs';
import {useConfirm} from '../../components/overlays/useConfirm';
import {useManagerApproval} from '../../components/staff/useManagerApproval';
import {formatDoughName, getRetardPhase} from '../../domain/production/dough';
import {formatCount} from '../../domain/text';
import type {DoughBatch} from '../../domain/types';
import {selectRemainingPieces} from '../../features/dough/selectors';
import {advanceDough} from '../../features/dough/thunks';
import {selectIsManagerUnlocked} from '../../features/staff/selectors';
import {useAppDispatch, useGetState} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {useRuntime} from '../../hooks/useRuntime';
import {ShapeSheet} from './components/ShapeSheet';

interface NextDoughStep {
  label: string;
  onPress(): void;
}

/** Returns the action that moves `dough` to its next state, or null if it is finished. */
export function useNextDoughStep(dough: DoughBatch): NextDoughStep | null {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const {clock} = useRuntime();
  const confirm = useConfirm();
  const showDialog = useDialog();
  const requestApproval = useManagerApproval();
  const runAction = useRunAction('Not saved');
  const name = formatDoughName(dough);

  async function requestEarlyApproval(): Promise<string | undefined> {
    const minimum = `${dough.recipeSnapshot.minRetardH} h in the cooler`;
    // A manager is not asked for a PIN, so an accidental tap would otherwise approve itself.
    const isConfirmed =
      !selectIsManagerUnlocked(getState()) ||
      (await confirm({
        title: 'Mark it ready early?',
        message: `${name} needs at least ${minimum}.`,
        confirmLabel: 'Approve',
      }));
    return isConfirmed
      ? requestApproval(`Mark ${name} ready before ${minimum}`)
      : undefined;
  }

  async function markReady(): Promise<void> {
    const isEarly = getRetardPhase(dough, clock.getNow()) === 'early';
    const approvedById = isEarly ? await requestEarlyApproval() : null;
    if (approvedById !== undefined) {
      await dispatch(advanceDough(dough.id, 'ready', {approvedById}));
    }
  }

  async function markUsed(): Promise<void> {
    const remainingPieces = selectRemainingPieces(getState(), dough);
    const isConfirmed =
      remainingPieces === 0 ||
      (await confirm({
        title: `Mark ${name} used?`,
        message: `Its ${formatCount(remainingPieces, 'remaining piece')} will no longer be offered for baking.`,
        confirmLabel: 'All used',
      }));
    if (isConfirmed) {
      await dispatch(advanceDough(dough.id, 'used'));
    }
  }

  function createStep(
    label: string,
    action: () => Promise<unknown>,
  ): NextDoughStep {
    return {label, onPress: () => runAction(action)};
  }

  switch (dough.state) {
    case 'mixed':
      return createStep('Start proof', () =>
        dispatch(advanceDough(dough.id, 'bulk_proof')),
      );
    case 'bulk_proof':
      return createStep('Mark shaped', () =>
        showDialog(close => <ShapeSheet dough={dough} onClose={close} />),
      );
    case 'shaped':
      return createStep('Move to cooler', () =>
        dispatch(advanceDough(dough.id, 'retarding')),
      );
    case 'retarding':
      return createStep('Mark ready', markReady);
    case 'ready':
      return createStep('Mark used', markUsed);
    default:
      return null;
  }
}
