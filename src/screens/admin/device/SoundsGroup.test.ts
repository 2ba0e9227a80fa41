import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../../../test/renderApp';
import {openDevicePage} from '../../../../test/sessionActions';
import {pressButton, pressControl} from '../../../../test/userActions';

async function openWithoutPermission() {
  const {platform} = await launchSignedInApp();
  platform.notifications.access = 'denied';
  await openDevicePage();
  return platform.notifications;
}

test('an accepted prompt clears both warnings', async () => {
  const notifications = await openWithoutPermission();
  notifications.promptResult = 'granted';

  await pressButton('Allow: Alarms can’t ring');

  expect(screen.queryByText('Alarms can’t ring')).toBeNull();
  expect(screen.queryByText('New orders are silent')).toBeNull();
});

test('a refused prompt leaves a button to the system settings', async () => {
  const notifications = await openWithoutPermission();

  await pressButton('Allow: Alarms can’t ring');
  await pressButton('Settings: Alarms can’t ring');

  expect(notifications.openedSettings).toEqual(['timers']);
});

test('a switch that is off has no warning', async () => {
  await openWithoutPermission();

  await pressControl('switch', 'Bakery alarms');

  expect(screen.queryByText('Alarms can’t ring')).toBeNull();
  expect(screen.getByText('New orders are silent')).toBeOnTheScreen();
});
