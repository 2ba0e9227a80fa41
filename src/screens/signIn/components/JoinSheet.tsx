import {FormProvider} from 'react-hook-form';
import {z} from 'zod';
import {FormPasswordField} from '../../../components/form/credentialFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {
  PIN_MATCH_REFINEMENT,
  PinFields,
} from '../../../components/staff/PinFields';
import {Text} from '../../../components/Text';
import {newPasswordSchema, passwordSchema} from '../../../domain/credentials';
import {hashPin} from '../../../domain/pin';
import {pinSchema} from '../../../domain/staffForm';
import type {Schemas} from '../../../domain/types';
import {useRuntime} from '../../../hooks/useRuntime';
import {postInvitationAcceptance} from '../../../services/authApi';
import type {VerifiedInvitation} from './InvitationCodeSheet';

function buildJoinSchema({hasAccount, needsPin}: VerifiedInvitation) {
  return z
    .object({
      password: hasAccount ? passwordSchema : newPasswordSchema,
      pin: needsPin ? pinSchema : z.string(),
      repeatedPin: z.string(),
    })
    .refine(...PIN_MATCH_REFINEMENT);
}

interface JoinSheetProps {
  invitation: VerifiedInvitation;
  onClose(credentials?: Schemas['Credentials']): void;
}

export function JoinSheet({invitation, onClose}: JoinSheetProps) {
  const {email, code, storeId, storeName, hasAccount, needsPin} = invitation;
  const {api} = useRuntime();
  const form = useZodForm(buildJoinSchema(invitation), {
    password: '',
    pin: '',
    repeatedPin: '',
  });

  async function acceptInvitation({
    password,
    pin,
  }: {
    password: string;
    pin: string;
  }): Promise<void> {
    const pinHash = needsPin ? hashPin(pin) : undefined;
    await postInvitationAcceptance(api, {email, code, password, pinHash});
    onClose({email, password, storeId: storeId ?? undefined});
  }

  return (
    <RequestSheet
      title={`Join ${storeName ?? 'Poppyseed'}`}
      subtitle={email}
      leading={<IconTile icon="storefront" />}
      form={form}
      submitLabel="Accept invitation"
      failureTitle="Invitation not accepted"
      onSubmit={acceptInvitation}
      onClose={onClose}>
      <Text color="textMuted">
        {hasAccount
          ? 'You already have an account, so enter its password. If you forgot it, reset it from the sign-in screen first.'
          : 'Choose the password that you will sign devices in with.'}
      </Text>
      <FormPasswordField
        control={form.control}
        name="password"
        isNewPassword={!hasAccount}
      />
      {needsPin && (
        <FormProvider {...form}>
          <PinFields label="Your PIN" hint="4 to 6 digits" />
        </FormProvider>
      )}
    </RequestSheet>
  );
}
