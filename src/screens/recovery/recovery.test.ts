import {screen} from '@testing-library/react-native';
import type {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {launchApp, launchSignedInApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import * as screenModule from '../../components/Screen';
import * as stepperModule from '../../components/Stepper';
import * as sheetModule from '../../components/overlays/Sheet';
import * as soundsModule from '../../navigation/alarms/SectionSounds';

const RECOVERY_TITLE = 'Something went wrong here';

function throwError(): never {
  throw new Error('Injected render error');
}

async function launchWithCoffeeInCart() {
  const app = await launchSignedInApp({section: 'Register'});
  await pressButton('Coffee');
  return app;
}

async function relaunchWithCart(platform: MemoryPlatform, cart: unknown) {
  await advanceTime(10);
  screen.unmount();
  await platform.storage.setItem(
    'persist:cart',
    JSON.stringify({current: JSON.stringify(cart)}),
  );
  await launchApp(platform);
  await unlockAs('manager');
  await openSection('Register');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('a crashed screen leaves the other sections and the cart working', async () => {
  await launchWithCoffeeInCart();
  const fault = jest
    .spyOn(screenModule, 'Screen')
    .mockImplementation(throwError);

  await openSection('Dough');
  expect(screen.getByText(RECOVERY_TITLE)).toBeVisible();
  fault.mockRestore();
  await pressButton('Go back');
  await openSection('Register');

  expect(getButton(/^Charge/)).toBeEnabled();
});

test('a crash in a sheet stays inside it, and Try again brings its content back', async () => {
  await launchSignedInApp({section: 'Register'});
  const {Stepper} = stepperModule;
  const fault = jest
    .spyOn(stepperModule, 'Stepper')
    .mockImplementation(throwError);
  await pressButton('Bagel');
  expect(getButton('Close')).toBeVisible();

  fault.mockImplementation(Stepper);
  await pressButton('Try again');

  expect(getButton('Increase quantity')).toBeVisible();
});

test('a dialog that crashes counts as cancelled', async () => {
  await launchWithCoffeeInCart();
  jest.spyOn(sheetModule, 'Sheet').mockImplementation(throwError);

  await pressButton('Order options');

  expect(screen.getByText('Something went wrong there')).toBeOnTheScreen();
  expect(getButton(/^Charge/)).toBeEnabled();
});

test('a queued sale syncs while the whole app shows the recovery screen', async () => {
  const {platform, serverStore} = await launchWithCoffeeInCart();
  await setOnline(platform, false);
  await pressButton(/^Charge/);
  await pressButton(/^Exact/);
  jest.spyOn(soundsModule, 'SectionSounds').mockImplementation(throwError);
  await openSection('Home');

  await setOnline(platform, true);

  expect(screen.getByText(RECOVERY_TITLE)).toBeVisible();
  expect(serverStore.listRecords('order')).toHaveLength(1);
});

test('the cart survives a crash of the whole app', async () => {
  await launchWithCoffeeInCart();
  const fault = jest
    .spyOn(soundsModule, 'SectionSounds')
    .mockImplementation(throwError);
  await openSection('Home');
  fault.mockRestore();

  await pressButton('Try again');
  await unlockAs('manager');
  await openSection('Register');

  expect(getButton(/^Charge/)).toBeEnabled();
});

test('a section that crashes the whole app is not reopened', async () => {
  await launchSignedInApp({section: 'Orders'});
  jest
    .spyOn(soundsModule, 'SectionSounds')
    .mockImplementation(({section}) =>
      section === 'Orders' ? throwError() : null,
    );
  await pressButton('Find an order');

  await pressButton('Try again');
  await unlockAs('manager');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a stored cart that crashes the register can be cleared', async () => {
  const {platform} = await launchSignedInApp();
  await relaunchWithCart(platform, {orderId: 'damaged', lines: [{qty: 1}]});

  await pressButton('Try again');
  await pressButton('Clear the order in progress');
  await pressButton('Clear');
  await pressButton('Coffee');

  expect(getButton(/^Charge/)).toBeEnabled();
});

test('a stored cart that cannot be read does not stop the launch', async () => {
  const {platform} = await launchSignedInApp();
  await relaunchWithCart(platform, null);

  await pressButton('Coffee');

  expect(getButton(/^Charge/)).toBeEnabled();
});
