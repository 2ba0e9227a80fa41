import {screen} from '@testing-library/react-native';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {toggleDeviceSwitch} from '../../../test/sessionActions';
import {
  openSection,
  pressButton,
  returnFromBackground,
  unlockAs,
} from '../../../test/userActions';
import type {NotificationAccess} from '../../platform/types';

async function launchBeforePrompt(promptResult: NotificationAccess) {
  const {platform} = await launchSignedInApp();
  platform.notifications.access = 'denied';
  platform.notifications.promptResult = promptResult;
  return platform;
}

test.each(['Bake', 'Dough', 'Orders'] as const)(
  'requests permission on the first visit to %s',
  async section => {
    const {notifications} = await launchBeforePrompt('granted');
    await openSection('Register');
    expect(notifications.promptCount).toBe(0);

    await openSection(section);

    expect(notifications.promptCount).toBe(1);
    expect(screen.queryByRole('button', {name: 'Settings'})).toBeNull();
  },
);

test('does not repeat a refused prompt after a restart', async () => {
  const platform = await launchBeforePrompt('denied');
  await openSection('Bake');

  await restartApp(platform);
  await unlockAs('baker');
  await openSection('Dough');

  expect(platform.notifications.promptCount).toBe(1);
});

test.each([
  ['denied', 'Bake', 'Alarms can’t ring, Turn on notifications', 'timers'],
  ['muted', 'Bake', 'Alarms can’t ring, Turn on notification sounds', 'timers'],
  [
    'inexact',
    'Dough',
    'Alarms may ring late, Allow “Alarms & reminders”',
    'timers',
  ],
  [
    'denied',
    'Orders',
    'New orders are silent, Turn on notifications',
    'orders',
  ],
] as const)(
  '%s access shows in %s until it is granted in the settings',
  async (access, section, label, channel) => {
    const {notifications} = await launchBeforePrompt(access);
    await openSection(section);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();

    await pressButton('Settings');
    notifications.access = 'granted';
    await returnFromBackground();

    expect(notifications.openedSettings).toEqual([channel]);
    expect(screen.queryByLabelText(label)).toBeNull();
  },
);

test('neither prompts nor warns with bakery alarms off', async () => {
  const {notifications} = await launchBeforePrompt('denied');
  await toggleDeviceSwitch('Bakery alarms');

  await openSection('Bake');

  expect(notifications.promptCount).toBe(0);
  expect(screen.queryByText('Alarms can’t ring')).toBeNull();
});
