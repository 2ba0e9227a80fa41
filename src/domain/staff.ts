import {createId} from './ids';
import {hashPin} from './pin';
import {normalizeText} from './text';
import {getTimestampAfter} from './time';
import type {Role, StaffMember} from './types';

export const ROLE_LABELS: Record<Role, string> = {
  manager: 'Manager',
  cashier: 'Cashier',
  kitchen: 'Kitchen',
  baker: 'Baker',
};

/** Whether an active member of `staff` has `displayName`, ignoring case, accents and spacing. */
export function isNameTaken(
  displayName: string,
  staff: StaffMember[],
): boolean {
  return staff.some(
    member =>
      member.active &&
      normalizeText(member.displayName) === normalizeText(displayName),
  );
}

export function createStaffMember(
  {displayName, role, pin}: {displayName: string; role: Role; pin: string},
  now: string,
): StaffMember {
  return {
    id: createId(),
    authUserId: null,
    displayName,
    role,
    pinHash: hashPin(pin),
    active: true,
    activeUpdatedAt: now,
  };
}

export interface StaffEdit extends Pick<
  StaffMember,
  'displayName' | 'role' | 'active'
> {
  /** Empty to keep the current PIN. */
  pin: string;
}

export function editStaffMember(
  member: StaffMember,
  {pin, ...fields}: StaffEdit,
  now: string,
): StaffMember {
  return {
    ...member,
    ...fields,
    pinHash: pin ? hashPin(pin) : member.pinHash,
    activeUpdatedAt:
      fields.active === member.active
        ? member.activeUpdatedAt
        : getTimestampAfter(member.activeUpdatedAt, now),
  };
}
