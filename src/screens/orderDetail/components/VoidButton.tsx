import {Button} from '../../../components/Button';
import {showErrorToast, showToast} from '../../../components/overlays/toasts';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {formatOrderTitle} from '../../../domain/orders/numbers';
import {
  draftExcessReversals,
  hasOnlineDraft,
} from '../../../domain/orders/refunds';
import {canOpenSection} from '../../../domain/permissions';
import type {Order} from '../../../domain/types';
import {voidOrder} from '../../../features/orders/moneyThunks';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {describeRefunds} from '../describeRefunds';
import {NETWORK_REQUIRED_TITLE, useIssueRefunds} from '../useIssueRefunds';

/** Voids an open order, and gives back any part of it that was already paid. */
export function VoidButton({order}: {order: Order}) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const confirm = useConfirm();
  const requestApproval = useManagerApproval();
  const issueRefunds = useIssueRefunds(order);
  const {role} = useAppSelector(selectCurrentStaff);
  const isOffline = useAppSelector(selectIsOffline);
  const runAction = useRunAction('The order was not voided');
  const reversals = draftExcessReversals({...order, state: 'voided'});
  const hasPayments = reversals.length > 0;
  const description = `Void order ${formatOrderTitle(order)}`;

  async function saveVoid(managerId: string | null): Promise<void> {
    if (!(await dispatch(voidOrder(order.id, managerId)))) {
      showToast({
        tone: 'warning',
        title: 'This order has just been paid',
        message: 'Refund it instead.',
      });
    } else if (managerId && hasPayments) {
      await issueRefunds(reversals, managerId).catch(error =>
        showErrorToast('Voided. Return the money from Needs review.', error),
      );
    }
  }

  async function requestVoid(): Promise<void> {
    if (isOffline && hasOnlineDraft(reversals)) {
      showToast({
        tone: 'warning',
        title: NETWORK_REQUIRED_TITLE,
        message:
          'Part of this order was paid online. Void it once you are connected.',
      });
      return;
    }
    const isConfirmed = await confirm({
      title: `${description}?`,
      message: hasPayments
        ? `Part of it is already paid. Give back ${describeRefunds(reversals, currency)}. This can’t be undone.`
        : 'It will not be made or charged. This can’t be undone.',
      confirmLabel: 'Void order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const needsApproval = hasPayments || !canOpenSection(role, 'Register');
    const managerId = needsApproval ? await requestApproval(description) : null;
    if (managerId !== undefined) {
      await saveVoid(managerId);
    }
  }

  return (
    <Button
      fill
      variant="danger"
      icon="close-circle-outline"
      label="Void"
      onPress={() => runAction(requestVoid)}
    />
  );
}
