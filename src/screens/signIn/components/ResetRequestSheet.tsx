import {z} from 'zod';
import {FormEmailField} from '../../../components/form/credentialFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {buildEmailSchema} from '../../../domain/credentials';
import type {Schemas} from '../../../domain/types';
import {useRuntime} from '../../../hooks/useRuntime';
import {postResetCodeRequest} from '../../../services/authApi';

const addressSchema = z.object({email: buildEmailSchema()});

interface ResetRequestSheetProps {
  initialEmail: string;
  onClose(email?: string): void;
}

export function ResetRequestSheet({
  initialEmail,
  onClose,
}: ResetRequestSheetProps) {
  const {api} = useRuntime();
  const form = useZodForm(addressSchema, {email: initialEmail});

  async function requestCode(address: Schemas['Address']): Promise<void> {
    await postResetCodeRequest(api, address);
    onClose(address.email);
  }

  return (
    <RequestSheet
      title="Reset password"
      subtitle="We’ll e-mail you a code"
      leading={<IconTile icon="key" />}
      form={form}
      submitLabel="Send code"
      failureTitle="Code not sent"
      onSubmit={requestCode}
      onClose={onClose}>
      <FormEmailField control={form.control} name="email" label="Your e-mail" />
    </RequestSheet>
  );
}
