import {useController, useFormState} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {useZodForm} from '../../../components/form/useZodForm';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {formatMoney} from '../../../domain/money';
import {
  MOVEMENT_LABELS,
  movementSchema,
} from '../../../domain/shifts/drawerRecords';
import type {CashMovement} from '../../../domain/types';
import {recordCashMovement} from '../../../features/shifts/drawerThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {CashEntry} from './CashEntry';

const PAID_IN_TEXTS = {
  subtitle: 'Cash added that is not a sale',
  placeholder: 'Like change from the bank',
};
const PAID_OUT_TEXTS = {
  subtitle: 'Cash taken out, with a manager’s approval',
  placeholder: 'Like milk or a safe drop',
};

interface MovementSheetProps {
  kind: CashMovement['kind'];
  onClose(): void;
}

export function MovementSheet({kind, onClose}: MovementSheetProps) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const requestApproval = useManagerApproval();
  const {isRunning, runAction} = useAsyncAction('Not saved');
  const {control, handleSubmit} = useZodForm(movementSchema, {
    amountCents: 0,
    reason: '',
  });
  const {isDirty} = useFormState({control});
  const amount = useController({control, name: 'amountCents'});
  const {subtitle, placeholder} =
    kind === 'paid_out' ? PAID_OUT_TEXTS : PAID_IN_TEXTS;

  const submitForm = handleSubmit(async ({amountCents, reason}) => {
    const approvedById =
      kind === 'paid_out'
        ? await requestApproval(
            `Pay out ${formatMoney(amountCents, currency)} for “${reason}”`,
          )
        : null;
    if (approvedById !== undefined) {
      await dispatch(
        recordCashMovement({kind, amountCents, reason, approvedById}),
      );
      onClose();
    }
  });

  return (
    <EditSheet
      title={MOVEMENT_LABELS[kind]}
      subtitle={subtitle}
      width="narrow"
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={`Save ${MOVEMENT_LABELS[kind].toLowerCase()}`}
          busy={isRunning}
          onPress={() => runAction(submitForm)}
        />
      }>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder={placeholder}
      />
      <CashEntry
        label="Amount"
        cents={amount.field.value}
        error={amount.fieldState.error?.message}
        onChange={amount.field.onChange}
      />
    </EditSheet>
  );
}
