import type {StaffMember} from '../../domain/types';
import {PinSheet} from './PinSheet';

interface PinPromptProps {
  member: StaffMember | undefined;
  onClose(): void;
}

/** Mounts before a member is chosen, so that the first tap on a name does not wait for lazy code. */
export function PinPrompt({member, onClose}: PinPromptProps) {
  return member && <PinSheet member={member} onClose={onClose} />;
}
