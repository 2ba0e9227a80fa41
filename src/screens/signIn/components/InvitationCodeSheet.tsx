import {z} from 'zod';
import {
  FormCodeField,
  FormEmailField,
} from '../../../components/form/credentialFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {buildEmailSchema, mailedCodeSchema} from '../../../domain/credentials';
import type {Schemas} from '../../../domain/types';
import {useRuntime} from '../../../hooks/useRuntime';
import {postInvitationPreview} from '../../../services/authApi';

const invitationCodeSchema = z.object({
  email: buildEmailSchema(),
  code: mailedCodeSchema,
});

export type VerifiedInvitation = Schemas['MailedCode'] &
  Schemas['InvitationPreview'];

interface InvitationCodeSheetProps {
  initialEmail: string;
  onClose(invitation?: VerifiedInvitation): void;
}

export function InvitationCodeSheet({
  initialEmail,
  onClose,
}: InvitationCodeSheetProps) {
  const {api} = useRuntime();
  const form = useZodForm(invitationCodeSchema, {
    email: initialEmail,
    code: '',
  });

  async function verifyCode(mailedCode: Schemas['MailedCode']): Promise<void> {
    onClose({...mailedCode, ...(await postInvitationPreview(api, mailedCode))});
  }

  return (
    <RequestSheet
      title="Your invitation"
      subtitle="Enter the code from the e-mail"
      leading={<IconTile icon="mail-open" />}
      form={form}
      submitLabel="Continue"
      failureTitle="Could not check the code"
      onSubmit={verifyCode}
      onClose={onClose}>
      <FormEmailField
        control={form.control}
        name="email"
        label="Your e-mail"
        hint="The address that the invitation came to"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormCodeField control={form.control} name="code" />
    </RequestSheet>
  );
}
