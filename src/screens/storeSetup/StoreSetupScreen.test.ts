import {screen} from '@testing-library/react-native';
import {createPlatform} from '../../../test/devices';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {launchApp, restartApp} from '../../../test/renderApp';
import {submitSignIn} from '../../../test/sessionActions';
import {
  enterPin,
  fillField,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../test/userActions';

async function launchFilledSetup() {
  const server = new FakeServer();
  const platform = createPlatform(server);
  await launchApp(platform);
  await submitSignIn();
  await fillField('Store name', ' Court Street ');
  await fillField('Tax rate', '8,25');
  await fillField('Your name', 'Dana Rosen');
  await fillField('PIN', '123456');
  await fillField('Repeat PIN', '123456');
  return {server, platform};
}

test('creates the store with the chosen settings', async () => {
  const {server} = await launchFilledSetup();
  await pressButton(/^Currency/);
  await pressControl('radio', 'CAD ($)');
  await pressButton(/^Time zone/);
  await fillField('Search', 'eastern');
  await pressControl('radio', 'Toronto (Eastern Time)');
  await pressControl('checkbox', 'Open on Sunday');

  await pressButton('Create store');

  const [store] = server.store!.listRecords('store');
  expect(store).toMatchObject({
    name: 'Court Street',
    taxRatePct: '8.250',
    currency: 'CAD',
    timeZone: 'America/Toronto',
  });
  expect(store.openingHours[6].isOpen).toBe(false);
});

test('the PIN from setup unlocks after a restart', async () => {
  const {platform} = await launchFilledSetup();
  await pressButton('Create store');
  await restartApp(platform);

  await pressButton('Dana Rosen');
  await enterPin('123456');

  expect(screen.getByText(/^Good \w+, Dana$/)).toBeOnTheScreen();
});

test.each([
  ['Store name', ' ', 'Enter the store’s name.'],
  ['Tax rate', '825', 'Enter a rate from 0 to 99.999, such as 8.875.'],
  ['Your name', '', 'Enter a name.'],
  ['PIN', '123', 'Use 4 to 6 digits.'],
  ['Repeat PIN', '1234', 'The two PINs differ.'],
])('refuses %s as %j', async (label, text, expected) => {
  const {server} = await launchFilledSetup();
  await fillField(label, text);

  await pressButton('Create store');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(server.store).toBeNull();
});

test('correcting the first PIN clears the mismatch error', async () => {
  await launchFilledSetup();
  await fillField('PIN', '123455');
  await pressButton('Create store');

  await fillField('PIN', '123456');

  expect(screen.queryByText('The two PINs differ.')).toBeNull();
});

test('keeps the input for a retry after a connection failure', async () => {
  const {server, platform} = await launchFilledSetup();
  await setOnline(platform, false);
  await pressButton('Create store');
  expect(screen.getByText('The store was not created')).toBeOnTheScreen();

  await setOnline(platform, true);
  await pressButton('Create store');

  expect(server.store!.listRecords('store')[0].name).toBe('Court Street');
});

test('a revoked session returns to sign-in with the reason', async () => {
  const {server} = await launchFilledSetup();
  server.revokeDevices();

  await pressButton('Create store');

  expect(getButton('Sign in')).toBeEnabled();
  expect(
    screen.getByText('This device has been signed out. Sign in again.'),
  ).toBeOnTheScreen();
});

test('asks before sign-out drops the input', async () => {
  await launchFilledSetup();

  await pressButton('Sign out');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Dana Rosen')).toBeOnTheScreen();
});
