import {screen} from '@testing-library/react-native';
import {createPlatform, createServerWithStore} from '../../../test/devices';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {launchApp} from '../../../test/renderApp';
import {queryLockScreen, submitSignIn} from '../../../test/sessionActions';
import {advanceTime, getButton, pressButton} from '../../../test/userActions';

test('shows a skeleton once storage has been loading for 500 ms', async () => {
  const platform = createPlatform(new FakeServer());
  jest
    .spyOn(platform.secureStorage, 'readSecret')
    .mockReturnValue(new Promise(() => {}));

  await launchApp(platform);
  await advanceTime(500);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('unreadable storage offers a retry', async () => {
  const platform = createPlatform(new FakeServer());
  const getItem = jest
    .spyOn(platform.storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await launchApp(platform);
  expect(screen.getByText('Poppyseed can’t open its data')).toBeOnTheScreen();

  getItem.mockRestore();
  await pressButton('Try again');

  expect(getButton('Sign in')).toBeEnabled();
});

test('data from a newer version asks for an update', async () => {
  const platform = createPlatform(new FakeServer());
  await platform.storage.setItem('formatVersion', '999');

  await launchApp(platform);

  expect(screen.getByText('Update Poppyseed to continue')).toBeOnTheScreen();
});

describe('a first sync that fails after 3 of 6 records', () => {
  async function interruptFirstSync() {
    const server = createServerWithStore({menu: []});
    const pullPage = server.routes['GET /sync'];
    const handlePull = jest
      .fn(pullPage)
      .mockImplementationOnce(pullPage)
      .mockReturnValue([503]);
    server.pullPageSize = 3;
    server.routes['GET /sync'] = handlePull;
    await launchApp(createPlatform(server));
    await submitSignIn();
    return {restoreServer: () => handlePull.mockImplementation(pullPage)};
  }

  test('shows its progress and the cause', async () => {
    await interruptFirstSync();

    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
  });

  test('finishes on retry', async () => {
    const {restoreServer} = await interruptFirstSync();
    restoreServer();

    await pressButton('Try again');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('allows sign-out', async () => {
    await interruptFirstSync();

    await pressButton('Sign out');

    expect(getButton('Sign in')).toBeEnabled();
  });
});
