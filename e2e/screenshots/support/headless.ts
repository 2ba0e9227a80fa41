import {HeadlessApp} from '../../../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {buildStoreSetup} from '../../../dev/seed/storeSetup';
import {createId} from '../../../src/domain/ids';
import {buildStarterMenu} from '../../../src/domain/menu/starterMenu';
import type {Schemas, TypedRecord} from '../../../src/domain/types';
import {selectUnfinishedBakes} from '../../../src/features/production/selectors';
import {selectTable} from '../../../src/features/records/selectors';
import {saveRecords} from '../../../src/features/records/thunks';

const SUFFIXES = [
  ['store', 'name', ' and Atlantic Avenue, Downtown Brooklyn Terminal'],
  ['staffMember', 'displayName', '-Featherstonehaugh de la Cruz'],
  ['category', 'name', ' and seasonal specials of the week'],
  ['menuItem', 'name', ' with roasted garlic, rosemary and sea salt'],
  ['modifierGroup', 'name', ', as the customer would like it today'],
  ['recipe', 'name', ', slow fermented with barley malt syrup'],
] as const;

/** Runs `action` on a headless device in the store of `account`, created if missing, and syncs its changes. */
export async function runHeadless<Result>(
  account: Schemas['Credentials'],
  action: (app: HeadlessApp) => Result | Promise<Result>,
): Promise<Result> {
  const app = await HeadlessApp.start(
    new MemoryPlatform(process.env.VITE_SERVER_URL!),
  );
  try {
    await app.signIn(account, buildStoreSetup());
    const result = await action(app);
    await app.syncOrThrow();
    return result;
  } finally {
    app.stop();
  }
}

export function addStarterMenu(account: Schemas['Credentials']): Promise<void> {
  return runHeadless(account, app =>
    app.dispatch(saveRecords(() => buildStarterMenu())),
  );
}

/** Gives the account's store, staff, menu and recipes long names. */
export function lengthenNames(account: Schemas['Credentials']): Promise<void> {
  return runHeadless(account, app =>
    app.dispatch(
      saveRecords(state =>
        SUFFIXES.flatMap(([type, field, suffix]) =>
          [...selectTable(state, type).values()].map(
            record =>
              ({
                type,
                record: {
                  ...record,
                  [field]: Reflect.get(record, field) + suffix,
                },
              }) as TypedRecord,
          ),
        ),
      ),
    ),
  );
}

/** Adds a copy of each running bake whose oven timer has ended. The server never shortens a timer. */
export function addEndedBakes(account: Schemas['Credentials']): Promise<void> {
  return runHeadless(account, app =>
    app.dispatch(
      saveRecords((state, {now}) =>
        selectUnfinishedBakes(state).map(bake => ({
          type: 'bakeBatch',
          record: {
            ...bake,
            id: createId(),
            doughBatchId: null,
            ovenEndsAt: now,
          },
        })),
      ),
    ),
  );
}
