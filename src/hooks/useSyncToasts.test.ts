import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../test/renderApp';
import {renameDevice} from '../../test/sessionActions';
import {advanceTime, pressButton, setOnline} from '../../test/userActions';

test('an outage gives one toast and a banner that stays', async () => {
  const {platform} = await launchSignedInApp();

  await setOnline(platform, false);
  expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();

  await advanceTime(30_000);
  expect(screen.queryByText('Can’t reach the server')).toBeNull();
  expect(screen.getByText('Offline – 0 changes waiting')).toBeOnTheScreen();
});

test('reconnection gives a toast and removes the banner', async () => {
  const {platform} = await launchSignedInApp();
  await setOnline(platform, false);

  await setOnline(platform, true);

  expect(screen.getByText('Synced again')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the lock screen shows the waiting count', async () => {
  const {platform} = await launchSignedInApp();
  await setOnline(platform, false);
  await renameDevice('Counter');

  await pressButton('Lock Dana Rosen');

  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
});

test('a rejected change gives a toast with the reason', async () => {
  const {serverStore} = await launchSignedInApp();
  serverStore.findRejectionReason = () => 'That name is in use.';

  await renameDevice('Counter');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /A change did not syncThat name is in use\./,
  );
});
