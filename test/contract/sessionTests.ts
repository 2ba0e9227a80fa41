import {buildStoreSetup} from '../../dev/seed/storeSetup';
import {postSignOut} from '../../src/services/authApi';
import {postStore} from '../../src/services/storesApi';
import {ContractClient, type ContractTest} from './ContractClient';

export function defineSessionTests(test: ContractTest): void {
  test('refuses a wrong password', async client => {
    await expect(client.signIn({password: 'wrong'})).rejects.toMatchObject({
      status: 401,
      code: 'authentication_failed',
      message: 'That e-mail or password is not right.',
    });
  });

  test('signs in a new account, in any letter case, with no store', async (client, account) => {
    const email = account.credentials.email.toUpperCase();

    expect(await client.signIn({email})).toEqual({
      token: expect.any(String),
      refreshToken: expect.any(String),
      deviceId: expect.any(String),
      storeId: null,
    });
  });

  test('refuses to sync before the store is set up', async client => {
    await client.signIn();

    const refusal = {status: 403, message: 'Set up your store first.'};
    await expect(client.pullPage()).rejects.toMatchObject(refusal);
    await expect(client.pushRecords(client.buildSale())).rejects.toMatchObject(
      refusal,
    );
  });

  test('answers a repeated store setup with the first store', async client => {
    await client.signInToNewStore();

    expect(await postStore(client.api, buildStoreSetup())).toEqual({
      storeId: client.setup.store.id,
    });
    expect(await client.pullRecords('device')).toMatchObject([
      {name: 'Device 1'},
    ]);
    expect(await client.pullRecords('staffMember')).toMatchObject([
      {id: client.setup.manager.id, role: 'manager', active: true},
    ]);
  });

  test('adds a second device to the store', async (client, account) => {
    await client.signInToNewStore();

    const {storeId, deviceId} = await new ContractClient(account).signIn();

    expect(storeId).toBe(client.setup.store.id);
    expect(await client.pullRecords('device')).toContainEqual({
      id: deviceId,
      name: 'Device 2',
    });
  });

  test('accepts one refresh token twice', async client => {
    await client.signInToNewStore();
    const expiredTokens = {...client.tokenStore.getTokens()!, token: 'expired'};
    await client.tokenStore.saveTokens(expiredTokens);
    await client.pullPage();

    await client.tokenStore.saveTokens(expiredTokens);

    expect(await client.pullRecords('store')).toHaveLength(1);
  });

  test('refuses the tokens of a device that signed out', async client => {
    await client.signInToNewStore();

    await postSignOut(client.api);

    await expect(client.pullPage()).rejects.toMatchObject({
      status: 401,
      message: 'This device has been signed out. Sign in again.',
    });
  });
}
