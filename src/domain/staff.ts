import {z} from 'zod';
import {createId} from './ids';
import {hashPin, isValidPin} from './pin';
import {getTimestampAfter} from './time';
import type {Role, StaffMember} from './types';
import {buildRequiredTextSchema} from './validation';

export const ROLE_LABELS: Record<Role, string> = {
  manager: 'Manager',
  cashier: 'Cashier',
  kitchen: 'Kitchen',
  baker: 'Baker',
};

export const staffNameSchema = buildRequiredTextSchema(60, 'Enter a name.');
export const pinSchema = z.string().refine(isValidPin, 'Use 4 to 6 digits.');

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
