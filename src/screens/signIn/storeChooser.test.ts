import {screen} from '@testing-library/react-native';
import {
  createPlatform,
  createServerWithStore,
  startHeadlessDevice,
} from '../../../test/devices';
import type {FakeServer} from '../../../test/fakeServer/FakeServer';
import {launchApp} from '../../../test/renderApp';
import {queryLockScreen, submitSignIn} from '../../../test/sessionActions';
import {sellOffline} from '../../../test/sync/harness';
import {getButton, pressButton, setOnline} from '../../../test/userActions';
import type {Schemas} from '../../domain/types';
import {updateRecord} from '../../features/records/thunks';
import {signOut} from '../../features/session/thunks';

/** Returns the store id of each sign-in that registered a device. */
function offerSecondStore(server: FakeServer): string[] {
  const chosenStoreIds: string[] = [];
  const signIn = server.routes['POST /auth/sign-in'];
  const stores = [
    {id: server.store!.id, name: 'Court Street', currency: 'USD'},
    {id: 'smith-street-id', name: 'Smith Street', currency: 'USD'},
  ];
  server.routes['POST /auth/sign-in'] = request => {
    const {storeId, offersStores}: Schemas['Credentials'] = request.body;
    if (offersStores) {
      return [200, {stores}];
    }
    chosenStoreIds.push(storeId!);
    return signIn(request);
  };
  return chosenStoreIds;
}

async function openChooser() {
  const server = createServerWithStore();
  const chosenStoreIds = offerSecondStore(server);
  await launchApp(createPlatform(server), 'phone');
  await submitSignIn();
  return chosenStoreIds;
}

test('signs in to the chosen store', async () => {
  const chosenStoreIds = await openChooser();
  expect(screen.queryByText(/not synced/)).toBeNull();

  await pressButton('Smith Street');

  expect(chosenStoreIds).toEqual(['smith-street-id']);
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('closing the chooser signs in to no store', async () => {
  const chosenStoreIds = await openChooser();

  await pressButton('Close');

  expect(chosenStoreIds).toEqual([]);
  expect(getButton('Sign in')).toBeEnabled();
});

test('names the store whose sale has not synced, and syncs it on sign-in', async () => {
  const server = createServerWithStore();
  const device = await startHeadlessDevice(server);
  const [id] = await sellOffline(device, 1);
  await device.dispatch(
    updateRecord('order', id, order => ({...order, customerName: 'Ari'})),
  );
  await device.dispatch(signOut());
  offerSecondStore(server);
  await launchApp(device.platform);
  await setOnline(device.platform, true);

  await submitSignIn();

  expect(getButton('Court Street')).toHaveTextContent(/1 sale not synced/);
  expect(getButton('Smith Street')).not.toHaveTextContent(/not synced/);
  await pressButton('Court Street');
  expect(server.store!.listRecords('order')).toHaveLength(1);
});
