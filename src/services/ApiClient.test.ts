import {createServerWithStore, startHeadlessDevice} from '../../test/devices';
import {fetchPullPage} from './syncApi';

async function startWithExpiredToken() {
  const server = createServerWithStore();
  const app = await startHeadlessDevice(server);
  app.stop();
  server.expireAccessTokens();
  return {server, app, api: app.runtime.api};
}

test('refreshes the tokens once for concurrent requests', async () => {
  const {server, api} = await startWithExpiredToken();
  const handleRefresh = jest.spyOn(server.routes, 'POST /auth/refresh');

  await Promise.all([fetchPullPage(api, null, 1), fetchPullPage(api, null, 1)]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('does not store tokens that arrive after a sign-out', async () => {
  const {server, app, api} = await startWithExpiredToken();
  const handleRefresh = server.routes['POST /auth/refresh'];
  server.routes['POST /auth/refresh'] = async request => {
    await app.runtime.tokenStore.clearTokens();
    return handleRefresh(request);
  };

  await expect(fetchPullPage(api, null, 1)).rejects.toMatchObject({
    status: 401,
  });

  expect(app.platform.secret).toBeNull();
});
