import {screen} from '@testing-library/react-native';
import type {MemoryPlatform} from '../../dev/headless/MemoryPlatform';
import {launchSignedInApp, restartApp} from '../../test/renderApp';
import {queryLockScreen} from '../../test/sessionActions';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  unlockAs,
} from '../../test/userActions';

/** Restarts the app up to the point at which it would read its orders. Returns a function that resumes it. */
async function restartUntilOrders(platform: MemoryPlatform) {
  let resumeLaunch = () => {};
  jest.spyOn(platform, 'waitUntilIdle').mockReturnValueOnce(
    new Promise(resolve => {
      resumeLaunch = resolve;
    }),
  );
  await restartApp(platform);
  return async () => {
    resumeLaunch();
    await advanceTime(0);
  };
}

async function launchAndSell() {
  const {platform} = await launchSignedInApp({section: 'Register'});
  await pressButton('Coffee');
  await pressButton(/^Charge/);
  await pressButton(/^Exact/);
  return platform;
}

test('the staff list shows before the orders are read', async () => {
  await restartUntilOrders(await launchAndSell());

  expect(getButton('Dana Rosen')).toBeOnTheScreen();
});

test('no keypad opens before the orders are read', async () => {
  await restartUntilOrders(await launchAndSell());

  await pressButton('Dana Rosen');

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('a name that was tapped early opens its keypad after the orders are read', async () => {
  const resumeLaunch = await restartUntilOrders(await launchAndSell());
  await pressButton('Dana Rosen');

  await resumeLaunch();

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

describe('when the orders cannot be read', () => {
  beforeEach(async () => {
    const platform = await launchAndSell();
    const resumeLaunch = await restartUntilOrders(platform);
    jest
      .spyOn(platform.storage, 'getMany')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await resumeLaunch();
  });

  test('an error replaces the staff list', () => {
    expect(screen.getByText('Poppyseed can’t open its data')).toBeOnTheScreen();
    expect(queryLockScreen()).toBeNull();
  });

  test('Try again opens the store with its orders', async () => {
    await pressButton('Try again');
    await unlockAs('manager');

    await openSection('Orders');

    expect(screen.getByText('#1')).toBeOnTheScreen();
  });
});
