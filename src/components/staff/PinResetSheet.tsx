import {FormProvider} from 'react-hook-form';
import {z} from 'zod';
import {passwordSchema} from '../../domain/credentials';
import {pinSchema} from '../../domain/staffForm';
import type {StaffMember} from '../../domain/types';
import {resetPin} from '../../features/staff/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {FormPasswordField} from '../form/credentialFields';
import {RequestSheet} from '../form/RequestSheet';
import {useZodForm} from '../form/useZodForm';
import {showToast} from '../overlays/toasts';
import {PIN_MATCH_REFINEMENT, PinFields} from './PinFields';
import {StaffAvatar} from './StaffAvatar';

const pinResetSchema = z
  .object({password: passwordSchema, pin: pinSchema, repeatedPin: z.string()})
  .refine(...PIN_MATCH_REFINEMENT);

export function PinResetSheet({
  manager,
  onClose,
}: {
  manager: StaffMember;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const form = useZodForm(pinResetSchema, {
    password: '',
    pin: '',
    repeatedPin: '',
  });

  async function savePin(
    values: z.output<typeof pinResetSchema>,
  ): Promise<void> {
    await dispatch(resetPin(manager.id, values));
    showToast({
      tone: 'success',
      title: 'PIN changed',
      message: 'Enter your new PIN to continue.',
    });
    onClose();
  }

  return (
    <RequestSheet
      title="Reset your PIN"
      subtitle={manager.displayName}
      leading={<StaffAvatar member={manager} />}
      form={form}
      submitLabel="Save PIN"
      failureTitle="PIN not changed"
      onSubmit={savePin}
      onClose={onClose}>
      <FormPasswordField
        control={form.control}
        name="password"
        hint="The one that you sign devices in with"
      />
      <FormProvider {...form}>
        <PinFields label="New PIN" hint="4 to 6 digits" />
      </FormProvider>
    </RequestSheet>
  );
}
