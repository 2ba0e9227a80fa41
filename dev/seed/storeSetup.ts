import {createId} from '../../src/domain/ids';
import {DEFAULT_OPENING_HOURS} from '../../src/domain/openingHours';
import {hashPin} from '../../src/domain/pin';
import {createStaffMember} from '../../src/domain/staff';
import {DEFAULT_STORE_SETTINGS} from '../../src/domain/storeSettings';
import type {Schemas, Store, TypedRecord} from '../../src/domain/types';
import {DEMO_STAFF} from './logins';

export function buildStoreSetup(
  storeFields: Partial<Store> = {},
): Schemas['StoreSetup'] {
  const [{displayName, pin}] = DEMO_STAFF;
  return {
    store: {
      ...DEFAULT_STORE_SETTINGS,
      id: createId(),
      name: 'Court Street',
      taxRatePct: '8.875',
      currency: 'USD',
      timeZone: 'America/New_York',
      openingHours: DEFAULT_OPENING_HOURS,
      ...storeFields,
    },
    manager: {id: createId(), displayName, pinHash: hashPin(pin)},
  };
}

/** Builds the staff besides the manager, whom store setup creates. */
export function buildDemoStaff(now: string): TypedRecord[] {
  return DEMO_STAFF.slice(1).map(member => ({
    type: 'staffMember',
    record: createStaffMember(member, now),
  }));
}
