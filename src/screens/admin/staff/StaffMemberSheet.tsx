import {FormProvider} from 'react-hook-form';
import {z} from 'zod';
import {listChoices} from '../../../components/choices';
import {
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {Notice} from '../../../components/Notice';
import type {Confirmation} from '../../../components/overlays/useConfirm';
import {
  PIN_MATCH_REFINEMENT,
  PinFields,
} from '../../../components/staff/PinFields';
import {SECTIONS_BY_ROLE} from '../../../domain/permissions';
import {isNameTaken, ROLE_LABELS} from '../../../domain/staff';
import {
  NAME_TAKEN_MESSAGE,
  optionalPinSchema,
  pinSchema,
  staffNameSchema,
} from '../../../domain/staffForm';
import type {Role, StaffMember} from '../../../domain/types';
import {
  selectActiveManagers,
  selectAllStaff,
} from '../../../features/staff/selectors';
import {
  addStaffMember,
  updateStaffMember,
} from '../../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';

const ROLE_CHOICES = listChoices(ROLE_LABELS).map(choice => ({
  ...choice,
  detail: SECTIONS_BY_ROLE[choice.value]
    .filter(section => section !== 'Home')
    .join(', '),
}));

function buildStaffSchema(isNewMember: boolean, otherStaff: StaffMember[]) {
  return z
    .object({
      displayName: staffNameSchema,
      role: z.custom<Role>(),
      pin: isNewMember ? pinSchema : optionalPinSchema,
      repeatedPin: z.string(),
      active: z.boolean(),
    })
    .refine(...PIN_MATCH_REFINEMENT)
    .refine(
      ({displayName, active}) =>
        !active || !isNameTaken(displayName, otherStaff),
      {
        path: ['displayName'],
        message: NAME_TAKEN_MESSAGE,
      },
    );
}

function buildDeactivationConfirmation({
  displayName,
  authUserId,
}: StaffMember): Confirmation {
  return {
    title: `Deactivate ${displayName}?`,
    message: authUserId
      ? 'Their PIN and e-mail sign-in stop working, and every device that they signed in is signed out. Their history stays.'
      : 'Their PIN stops working on every device. Their history stays.',
    confirmLabel: 'Deactivate',
    isDestructive: true,
  };
}

interface StaffMemberSheetProps {
  /** Undefined to add a new member. */
  member?: StaffMember;
  onClose(): void;
}

export function StaffMemberSheet({member, onClose}: StaffMemberSheetProps) {
  const dispatch = useAppDispatch();
  const isOnlyManager = useAppSelector(state =>
    selectActiveManagers(state).every(manager => manager.id === member?.id),
  );
  const otherStaff = useAppSelector(selectAllStaff).filter(
    ({id}) => id !== member?.id,
  );
  const hasOnlyAccount =
    !!member?.authUserId &&
    !otherStaff.some(({active, authUserId}) => active && authUserId);
  const form = useZodForm(buildStaffSchema(!member, otherStaff), {
    displayName: member?.displayName ?? '',
    role: member?.role ?? 'cashier',
    pin: '',
    repeatedPin: '',
    active: member?.active ?? true,
  });

  return (
    <FormSheet
      title={member?.displayName ?? 'New staff member'}
      form={form}
      getConfirmation={({active}) =>
        member?.active && !active ? buildDeactivationConfirmation(member) : null
      }
      onSubmit={edit =>
        dispatch(
          member ? updateStaffMember(member, edit) : addStaffMember(edit),
        )
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!member}
      />
      {!isOnlyManager && (
        <FormSelectField
          control={form.control}
          name="role"
          label="Role"
          choices={ROLE_CHOICES}
        />
      )}
      <FormProvider {...form}>
        <PinFields
          label={member ? 'New PIN' : 'PIN'}
          hint={member ? 'Leave empty to keep it' : '4 to 6 digits'}
        />
      </FormProvider>
      {isOnlyManager && (
        <Notice
          tone="neutral"
          title="The store’s only manager"
          message="Add another manager before you change this role or deactivate this person."
        />
      )}
      {!isOnlyManager && hasOnlyAccount && (
        <Notice
          tone="neutral"
          title="The store’s only account"
          message="Nobody else can sign devices in. Invite another manager by e-mail before you deactivate this person."
        />
      )}
      {member && !isOnlyManager && !hasOnlyAccount && (
        <FormSwitchRow
          control={form.control}
          name="active"
          label="Active"
          detail="Inactive staff can’t unlock the app. Their history stays."
        />
      )}
    </FormSheet>
  );
}
