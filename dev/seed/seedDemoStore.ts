import moment from 'moment-timezone';
import {buildStarterMenu} from '../../src/domain/menu/starterMenu';
import {getBusinessDate} from '../../src/domain/time';
import type {Schemas} from '../../src/domain/types';
import {selectOrdersOfDate} from '../../src/features/orders/selectors';
import {selectTable} from '../../src/features/records/selectors';
import {saveRecords} from '../../src/features/records/thunks';
import {selectStore} from '../../src/features/session/selectors';
import {signOut} from '../../src/features/session/thunks';
import {HeadlessApp} from '../headless/HeadlessApp';
import {MemoryPlatform} from '../headless/MemoryPlatform';
import {DATABASE_URL, runPythonModule} from '../scripts/serverCommands';
import {buildDemoDiscounts} from './demoDiscounts';
import {buildDemoOrders} from './demoOrders';
import {buildDemoProduction} from './demoProduction';
import {buildDemoShifts} from './demoShifts';
import {buildDemoStaff, buildStoreSetup} from './storeSetup';

const MID_MORNING_HOUR = 9;

/** Returns a time zone in which it is now mid-morning, so the demo looks right at any hour. */
function findMidMorningTimeZone(): string {
  return (
    moment.tz
      .names()
      .find(name => moment.tz(name).hour() === MID_MORNING_HOUR) ?? 'UTC'
  );
}

/**
 * Fills the account's store through the app's own code and the public API. The
 * store is created once, and a morning's work is added to each day that has none.
 */
export async function seedDemoMorning(
  serverUrl: string,
  credentials: Schemas['Credentials'],
): Promise<void> {
  const app = await HeadlessApp.start(new MemoryPlatform(serverUrl));
  try {
    await app.signIn(
      credentials,
      buildStoreSetup({timeZone: findMidMorningTimeZone()}),
    );
    if (selectTable(app.getState(), 'menuItem').size === 0) {
      await app.dispatch(
        saveRecords((_state, {now}) => [
          ...buildDemoStaff(now),
          ...buildStarterMenu(),
          ...buildDemoDiscounts(),
        ]),
      );
    }
    const today = getBusinessDate(
      app.runtime.clock.getNow(),
      selectStore(app.getState()),
    );
    if (selectOrdersOfDate(app.getState(), today).length === 0) {
      await app.dispatch(saveRecords(buildDemoOrders));
      await app.dispatch(saveRecords(buildDemoProduction));
      await app.dispatch(saveRecords(buildDemoShifts));
    }
    await app.syncOrThrow();
  } finally {
    await app.dispatch(signOut());
  }
}

/** Seeds the morning, then writes the eight weeks before it and their royalties straight to `databaseUrl`. */
export async function seedDemoStore(
  serverUrl: string,
  credentials: Schemas['Credentials'],
  databaseUrl = DATABASE_URL,
): Promise<void> {
  await seedDemoMorning(serverUrl, credentials);
  runPythonModule(databaseUrl, 'demo_history', credentials.email);
  runPythonModule(databaseUrl, 'demo_royalties', credentials.email);
}
