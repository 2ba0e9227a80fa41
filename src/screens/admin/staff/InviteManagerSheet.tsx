import {useState} from 'react';
import {z} from 'zod';
import {FormEmailField} from '../../../components/form/credentialFields';
import {FormTextField} from '../../../components/form/formFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {SelectField} from '../../../components/form/SelectField';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {buildEmailSchema} from '../../../domain/credentials';
import {isNameTaken} from '../../../domain/staff';
import {NAME_TAKEN_MESSAGE, staffNameSchema} from '../../../domain/staffForm';
import type {StaffMember} from '../../../domain/types';
import {
  selectActiveManagers,
  selectAllStaff,
} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useSendInvitation} from './useSendInvitation';

const NEW_PERSON = {value: 'new', label: 'Someone new'};

function buildInviteeSchema(
  manager: StaffMember | undefined,
  staff: StaffMember[],
) {
  return z.object({
    displayName: manager
      ? z.string().overwrite(() => manager.displayName)
      : staffNameSchema.refine(
          name => !isNameTaken(name, staff),
          NAME_TAKEN_MESSAGE,
        ),
    email: buildEmailSchema('Enter their e-mail address.'),
  });
}

export function InviteManagerSheet({onClose}: {onClose(): void}) {
  const sendInvitation = useSendInvitation();
  const staff = useAppSelector(selectAllStaff);
  const candidates = useAppSelector(selectActiveManagers).filter(
    ({authUserId}) => !authUserId,
  );
  const [selectedId, setSelectedId] = useState(NEW_PERSON.value);
  const manager = candidates.find(({id}) => id === selectedId);
  const form = useZodForm(buildInviteeSchema(manager, staff), {
    displayName: '',
    email: '',
  });

  async function inviteManager(invitee: {
    displayName: string;
    email: string;
  }): Promise<void> {
    await sendInvitation({...invitee, staffMemberId: manager?.id ?? null});
    onClose();
  }

  return (
    <RequestSheet
      title="Invite a manager"
      subtitle="They get a code by e-mail"
      leading={<IconTile icon="person-add" />}
      form={form}
      submitLabel="Send invitation"
      failureTitle="Invitation not sent"
      onSubmit={inviteManager}
      onClose={onClose}>
      {candidates.length > 0 && (
        <SelectField
          label="Who"
          choices={[
            NEW_PERSON,
            ...candidates.map(({id, displayName}) => ({
              value: id,
              label: displayName,
              detail: 'Keeps their PIN and history',
            })),
          ]}
          value={selectedId}
          onChange={setSelectedId}
        />
      )}
      {!manager && (
        <FormTextField
          control={form.control}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      <FormEmailField
        control={form.control}
        name="email"
        autoComplete="off"
        hint="A manager can see and change everything in this store."
      />
    </RequestSheet>
  );
}
