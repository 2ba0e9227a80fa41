import type {TypedRecord} from '../src/domain/types';
import type {FakeStore} from './fakeServer/FakeStore';
import {getStaffMember} from './sessionActions';
import {buildTimeEntry} from './shiftBuilders';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressDigits,
} from './userActions';

export type Shift = [clockIn: string, clockOut: string | null];

/** Stores `records` as another device would, and lets the app pull them. */
export async function addRecordsRemotely(
  serverStore: FakeStore,
  records: TypedRecord[],
) {
  serverStore.addRecords(records);
  await advanceTime(1000);
}

export function addCashierShifts(serverStore: FakeStore, ...shifts: Shift[]) {
  const {id} = getStaffMember(serverStore, 'Sam Okafor');
  return addRecordsRemotely(
    serverStore,
    shifts.map(shift => ({
      type: 'timeEntry',
      record: buildTimeEntry(...shift, id),
    })),
  );
}

/** Requires the open count sheet. */
export async function saveTotalCount(digits: string) {
  await pressControl('radio', 'Total only');
  await pressDigits(digits);
  await pressButton(/^Save count/);
  await pressButton('Close drawer');
}
