import type {Role} from './types';

export type Section =
  'Home' | 'Register' | 'Orders' | 'Bake' | 'Dough' | 'Reports' | 'Admin';

/** The sections that each role may open, in navigation order. */
export const SECTIONS_BY_ROLE: Record<Role, Section[]> = {
  manager: ['Home', 'Register', 'Orders', 'Bake', 'Dough', 'Reports', 'Admin'],
  cashier: ['Home', 'Register', 'Orders'],
  kitchen: ['Home', 'Orders'],
  baker: ['Home', 'Bake', 'Dough'],
};

export function canOpenSection(role: Role, section: Section): boolean {
  return SECTIONS_BY_ROLE[role].includes(section);
}

export function locksWhenIdle(section: Section): boolean {
  return section === 'Reports' || section === 'Admin';
}
