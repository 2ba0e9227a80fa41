import type {Role, StaffMember} from '../../domain/types';
import type {Tone} from '../../theme/tokens';
import {Avatar} from '../IconTile';

const ROLE_TONES: Record<Role, Tone> = {
  manager: 'primary',
  cashier: 'success',
  kitchen: 'danger',
  baker: 'warning',
};

export function StaffAvatar({
  member,
  size,
}: {
  member: StaffMember;
  size?: number;
}) {
  return (
    <Avatar
      name={member.displayName}
      tone={member.active ? ROLE_TONES[member.role] : 'neutral'}
      size={size}
    />
  );
}
