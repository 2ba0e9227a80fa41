import {Button} from '../../../components/Button';
import {listChoices} from '../../../components/choices';
import {Field} from '../../../components/form/Field';
import {FormSwitchRow} from '../../../components/form/formFields';
import {FormReasonField} from '../../../components/form/FormReasonField';
import {useZodForm} from '../../../components/form/useZodForm';
import {Notice} from '../../../components/Notice';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import {calculateChargeCents} from '../../../domain/orders/payments';
import {hasOnlineDraft} from '../../../domain/orders/refunds';
import type {Order} from '../../../domain/types';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {describeRefunds, formatAmountWithTips} from '../describeRefunds';
import {draftFormRefunds, refundFormSchema} from '../refundForm';
import {NETWORK_REQUIRED_TITLE, useIssueRefunds} from '../useIssueRefunds';
import {RefundLinePicker} from './RefundLinePicker';

const SCOPE_CHOICES = listChoices({
  whole: 'Whole order',
  lines: 'Choose items',
});
const COMMON_REASONS = ['Wrong item', 'Quality', 'Long wait', 'Changed mind'];

interface RefundSheetProps {
  order: Order;
  onClose(): void;
}

export function RefundSheet({order, onClose}: RefundSheetProps) {
  const currency = useCurrency();
  const requestApproval = useManagerApproval();
  const issueRefunds = useIssueRefunds(order);
  const isOffline = useAppSelector(selectIsOffline);
  const {isRunning, runAction} = useAsyncAction('The refund was not confirmed');
  const form = useZodForm(refundFormSchema, {
    scope: 'whole',
    qtysByLineId: {},
    reason: '',
    isOnlineInCash: false,
  });
  const {errors, isDirty, isSubmitted} = form.formState;
  const editOptions = {shouldDirty: true, shouldValidate: isSubmitted};
  const values = form.watch();
  const drafts = draftFormRefunds(order, values);
  const amount = formatAmountWithTips(drafts, currency);
  const tipCents = sumBy(drafts, draft => draft.tipCents);
  const isBlocked = isOffline && hasOnlineDraft(drafts);
  const number = formatOrderNumber(order);

  const submitRefund = form.handleSubmit(async parsedValues => {
    const managerId = await requestApproval(
      `Refund ${amount} of order ${number}`,
    );
    if (managerId) {
      await issueRefunds(draftFormRefunds(order, parsedValues), managerId);
      onClose();
    }
  });

  return (
    <EditSheet
      title={`Refund order ${number}`}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {drafts.some(draft => calculateChargeCents(draft) > 0) && (
            <Text variant="caption" color="textMuted" align="center">
              Give back {describeRefunds(drafts, currency)}
              {tipCents > 0 &&
                `, with the ${formatMoney(tipCents, currency)} tip included`}
              .
            </Text>
          )}
          <Button
            size="large"
            label={`Refund ${amount}`}
            busy={isRunning}
            disabled={isBlocked}
            onPress={() => runAction(submitRefund)}
          />
        </>
      }>
      <Field error={errors.scope?.message}>
        <SegmentedControl
          label="What to refund"
          choices={SCOPE_CHOICES}
          value={values.scope}
          onChange={scope => form.setValue('scope', scope, editOptions)}
        />
      </Field>
      <RefundLinePicker
        order={order}
        qtysByLineId={values.scope === 'lines' ? values.qtysByLineId : null}
        onChange={qtysByLineId => {
          form.setValue('qtysByLineId', qtysByLineId, editOptions);
          form.clearErrors('scope');
        }}
      />
      <FormReasonField
        control={form.control}
        name="reason"
        commonReasons={COMMON_REASONS}
      />
      {isBlocked && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={NETWORK_REQUIRED_TITLE}
          message="Wait for the connection, or give it in cash."
        />
      )}
      {(hasOnlineDraft(drafts) || values.isOnlineInCash) && (
        <FormSwitchRow
          control={form.control}
          name="isOnlineInCash"
          label="Give the online part in cash"
        />
      )}
    </EditSheet>
  );
}
