import {createCategory} from '../../../src/domain/menu/records';
import {splitOpenEntries} from '../../../src/domain/shifts/timeClock';
import {editStaffMember} from '../../../src/domain/staff';
import {selectMenuItems} from '../../../src/features/menu/selectors';
import {appendMenuRecord} from '../../../src/features/menu/thunks';
import {updateRecord} from '../../../src/features/records/thunks';
import {selectOwnSession} from '../../../src/features/shifts/drawerSelectors';
import {
  closeDrawer,
  openDrawer,
  recordCashMovement,
} from '../../../src/features/shifts/drawerThunks';
import {selectTimeEntries} from '../../../src/features/shifts/timeClockSelectors';
import {clockIn, clockOut} from '../../../src/features/shifts/timeClockThunks';
import {getSoldOutFlagId} from '../../../src/features/soldOut/selectors';
import {setSoldOut} from '../../../src/features/soldOut/thunks';
import type {MenuItem} from '../../../src/domain/types';
import {
  type Operation,
  type OperationContext,
  pickRecord,
  type WeightedOperation,
} from './Operation';

/** The cashier who is renamed and deactivated. The name sorts first, so they sell while active. */
export const RELIEF_CASHIER_NAME = 'Alex';
const EDITED_ITEM_COUNT = 5;

/** Picks among a few items, so that devices often edit the same one. */
function pickEditedItem({device, random}: OperationContext): MenuItem {
  return random.pickItem(
    selectMenuItems(device.getState()).slice(0, EDITED_ITEM_COUNT),
  );
}

const editPrice: Operation = async context => {
  const {device, ledger, random} = context;
  const {id, priceCents: previousPriceCents} = pickEditedItem(context);
  const priceCents = random.pickInteger(100, 900);
  if (priceCents === previousPriceCents) {
    return 'skipped';
  }
  const thunk = updateRecord('menuItem', id, item => ({...item, priceCents}));
  if (
    await device.runSave(
      thunk,
      () => device.getRecord('menuItem', id)?.priceCents === priceCents,
    )
  ) {
    ledger.replaceValues('menuItem', id, {priceCents});
  }
};

/** The ledger omits this change, because the server must reject it and apply those behind it. */
const editMenuWithoutPermission: Operation = async ({device}) => {
  const record = createCategory({name: 'Specials'});
  await device.runInsert(
    'category',
    appendMenuRecord({type: 'category', record}),
  );
};

const toggleSoldOut: Operation = async context => {
  const {device, ledger, businessDate} = context;
  const item = pickEditedItem(context);
  const id = getSoldOutFlagId(item);
  const getSoldOutDate = () => device.getRecord('soldOutFlag', id)?.soldOutDate;
  const soldOutDate = getSoldOutDate() ? null : businessDate;
  if (
    await device.runSave(
      setSoldOut(item, soldOutDate !== null),
      () => getSoldOutDate() === soldOutDate,
    )
  ) {
    ledger.replaceValues('soldOutFlag', id, {soldOutDate});
  }
};

const editStaff: Operation = async ({device, ledger, random, run}) => {
  const [{id, active: wasActive}] = device
    .listRecords('staffMember')
    .filter(member => member.displayName.startsWith(RELIEF_CASHIER_NAME));
  const displayName = `${RELIEF_CASHIER_NAME} ${run.getTotals().operationCount}`;
  const active = random.pickBoolean(0.6);
  const thunk = updateRecord('staffMember', id, (member, {now}) =>
    editStaffMember(
      member,
      {displayName, active, role: 'cashier', pin: ''},
      now,
    ),
  );
  if (
    await device.runSave(
      thunk,
      () => device.getRecord('staffMember', id)?.displayName === displayName,
    )
  ) {
    ledger.replaceValues('staffMember', id, {
      displayName,
      ...(active !== wasActive && {active}),
    });
  }
};

const openOwnDrawer: Operation = async ({
  device,
  ledger,
  random,
  businessDate,
}) => {
  if (selectOwnSession(device.getState())?.state === 'open') {
    return 'skipped';
  }
  const floatCents = random.pickInteger(0, 30_000);
  const session = await device.runInsert(
    'drawerSession',
    openDrawer(floatCents),
  );
  if (session) {
    ledger.addValues('drawerSession', session.id, {floatCents, businessDate});
    ledger.addDrawerCash(businessDate, floatCents);
  }
};

const closeAnyDrawer: Operation = async ({device, ledger, random}) => {
  const session = pickRecord(
    random,
    device.listRecords('drawerSession').filter(({state}) => state === 'open'),
  );
  if (!session) {
    return 'skipped';
  }
  const countedCents = random.pickInteger(0, 90_000);
  const isClosed = () =>
    device.getRecord('drawerSession', session.id)?.state === 'closed';
  if (await device.runSave(closeDrawer(session.id, countedCents), isClosed)) {
    ledger.addState('drawerSession', session.id, 'closed');
    ledger.addValues('drawerSession', session.id, {countedCents});
  }
};

const moveCash: Operation = async ({
  device,
  ledger,
  random,
  managerId,
  businessDate,
}) => {
  const kind = random.pickItem(['paid_in', 'paid_out'] as const);
  const amountCents = random.pickInteger(1, 5000);
  const draft = {kind, amountCents, reason: 'Change', approvedById: managerId};
  const movement = await device.runInsert(
    'cashMovement',
    recordCashMovement(draft),
  );
  if (movement) {
    ledger.addValues('cashMovement', movement.id, {...draft, businessDate});
    ledger.addDrawerCash(
      businessDate,
      kind === 'paid_in' ? amountCents : -amountCents,
    );
  }
};

const clockInOrOut: Operation = async ({
  device,
  ledger,
  random,
  businessDate,
}) => {
  const staffId = pickRecord(random, device.listRecords('staffMember'))?.id;
  if (!staffId) {
    return 'skipped';
  }
  const {running} = splitOpenEntries(
    selectTimeEntries(device.getState()),
    device.getAppTime(),
  );
  const runningEntry = running.find(entry => entry.staffId === staffId);
  if (runningEntry) {
    const isClosed = () =>
      Boolean(device.getRecord('timeEntry', runningEntry.id)?.clockOutAt);
    if (await device.runSave(clockOut(staffId), isClosed)) {
      ledger.addState('timeEntry', runningEntry.id, 'closed');
    }
    return;
  }
  const entry = await device.runInsert('timeEntry', clockIn(staffId));
  if (entry) {
    ledger.addValues('timeEntry', entry.id, {staffId, businessDate});
  }
};

export const BACK_OFFICE_OPERATIONS: WeightedOperation[] = [
  [editPrice, 'manager', 4],
  [editMenuWithoutPermission, 'cashier', 1],
  [toggleSoldOut, 'cashier', 3],
  [editStaff, 'manager', 2],
  [openOwnDrawer, 'cashier', 3],
  [closeAnyDrawer, 'manager', 2],
  [moveCash, 'cashier', 3],
  [clockInOrOut, 'cashier', 4],
];
