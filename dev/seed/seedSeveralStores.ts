import {createId} from '../../src/domain/ids';
import {selectOrdersOfDate} from '../../src/features/orders/selectors';
import {saveRecords} from '../../src/features/records/thunks';
import {selectStore} from '../../src/features/session/selectors';
import {signIn, signOut} from '../../src/features/session/thunks';
import {selectAllStaff} from '../../src/features/staff/selectors';
import {postGrantRequest} from '../../src/services/authApi';
import {postAdditionalStore} from '../../src/services/storesApi';
import {HeadlessApp} from '../headless/HeadlessApp';
import {MemoryPlatform} from '../headless/MemoryPlatform';
import {buildDemoOrders} from './demoOrders';
import {DEV_PASSWORD, SEVERAL_STORES_EMAIL} from './logins';
import {seedDemoMorning} from './seedDemoStore';
import {buildDemoStaff} from './storeSetup';

const CREDENTIALS = {email: SEVERAL_STORES_EMAIL, password: DEV_PASSWORD};

/** Returns the id of the account's second store, which it adds if it is missing. */
async function findOrAddSecondStore(serverUrl: string): Promise<string> {
  const app = await HeadlessApp.start(new MemoryPlatform(serverUrl));
  const stores = await app.dispatch(
    signIn(serverUrl, {...CREDENTIALS, offersStores: true}),
  );
  if (stores) {
    return stores[1].id;
  }
  try {
    await app.syncOrThrow();
    const {api} = app.runtime;
    const {storeId} = await postAdditionalStore(api, {
      ...(await postGrantRequest(api, {password: DEV_PASSWORD})),
      store: {
        ...selectStore(app.getState()),
        id: createId(),
        name: 'Smith Street',
      },
      copiesMenu: true,
    });
    return storeId;
  } finally {
    await app.dispatch(signOut());
  }
}

/** Adds two thirds of the demo morning's orders, unless today has orders. */
async function seedSecondStore(
  serverUrl: string,
  storeId: string,
): Promise<void> {
  const app = await HeadlessApp.start(new MemoryPlatform(serverUrl));
  try {
    await app.signIn({...CREDENTIALS, storeId});
    await app.dispatch(
      saveRecords((state, {now}) =>
        selectAllStaff(state).length === 1 ? buildDemoStaff(now) : [],
      ),
    );
    await app.dispatch(
      saveRecords((state, context) =>
        selectOrdersOfDate(state, context.businessDate).length === 0
          ? buildDemoOrders(state, context).filter((_, index) => index % 3 > 0)
          : [],
      ),
    );
    await app.syncOrThrow();
  } finally {
    await app.dispatch(signOut());
  }
}

/** Gives the account two stores, each with a morning's sales to compare. */
export async function seedSeveralStores(serverUrl: string): Promise<void> {
  await seedDemoMorning(serverUrl, CREDENTIALS);
  await seedSecondStore(serverUrl, await findOrAddSecondStore(serverUrl));
}
