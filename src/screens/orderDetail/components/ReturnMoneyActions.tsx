import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {Text} from '../../../components/Text';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import {
  convertOnlineToCash,
  hasOnlineDraft,
  type RefundDraft,
} from '../../../domain/orders/refunds';
import type {Order} from '../../../domain/types';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {describeRefunds, formatAmountWithTips} from '../describeRefunds';
import {NETWORK_REQUIRED_TITLE, useIssueRefunds} from '../useIssueRefunds';

interface ReturnMoneyActionsProps {
  order: Order;
  drafts: RefundDraft[];
  label: string;
}

/** Gives `drafts` back the way they were paid, or their online part in cash. */
export function ReturnMoneyActions({
  order,
  drafts,
  label,
}: ReturnMoneyActionsProps) {
  const currency = useCurrency();
  const confirm = useConfirm();
  const requestApproval = useManagerApproval();
  const issueRefunds = useIssueRefunds(order);
  const {isRunning, runAction} = useAsyncAction('The refund was not confirmed');
  const isBlocked = useAppSelector(selectIsOffline) && hasOnlineDraft(drafts);
  const description = `Return ${formatAmountWithTips(drafts, currency)} of order ${formatOrderNumber(order)}`;

  async function returnMoney(chosenDrafts: RefundDraft[]): Promise<void> {
    const isConfirmed = await confirm({
      title: `${description}?`,
      message: `Give back ${describeRefunds(chosenDrafts, currency)}.`,
      confirmLabel: 'Return it',
    });
    const managerId = isConfirmed && (await requestApproval(description));
    if (managerId) {
      await issueRefunds(chosenDrafts, managerId);
    }
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        {hasOnlineDraft(drafts) && (
          <Button
            fill
            variant="secondary"
            label="Give in cash"
            disabled={isRunning}
            onPress={() =>
              runAction(() => returnMoney(drafts.map(convertOnlineToCash)))
            }
          />
        )}
        <Button
          fill
          label={label}
          busy={isRunning}
          disabled={isBlocked}
          onPress={() => runAction(() => returnMoney(drafts))}
        />
      </Row>
      {isBlocked && (
        <Text variant="caption" color="textMuted" align="center">
          {NETWORK_REQUIRED_TITLE}
        </Text>
      )}
    </Column>
  );
}
