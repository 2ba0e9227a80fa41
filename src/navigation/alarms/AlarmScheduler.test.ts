import {fireEvent, screen} from '@testing-library/react-native';
import type {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {
  buildBoilingBake,
  buildOvenBake,
  buildRetardingDough,
} from '../../../test/alarmBuilders';
import {buildContext} from '../../../test/builders';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {openDevicePage, toggleDeviceSwitch} from '../../../test/sessionActions';
import {
  advanceTime,
  pressButton,
  returnFromBackground,
  setOnline,
} from '../../../test/userActions';
import {
  extendBakeTimer,
  finishBake,
  moveToOven,
} from '../../domain/production/bake';

function listPendingAlarms({notifications}: MemoryPlatform): string[] {
  return [...notifications.pendingAlarms.values()]
    .map(
      ({title, body, triggerAtMs}) =>
        `${new Date(triggerAtMs).toISOString().slice(11, 19)} ${title}: ${body}`,
    )
    .sort();
}

async function launchWithBoil() {
  const boil = buildBoilingBake();
  return {bake: boil.record, ...(await launchSignedInApp({records: [boil]}))};
}

test('schedules an alarm for each running timer, before anyone unlocks', async () => {
  const {platform} = await launchSignedInApp({
    role: null,
    records: [buildBoilingBake(), buildOvenBake(), buildRetardingDough(0)],
  });

  expect(listPendingAlarms(platform)).toEqual([
    '14:00:30 Boil timer ended: 24 Bagel',
    '14:01:00 Oven timer ended: 24 Bagel',
    '15:00:00 Dough is ready: Classic #1',
    '16:00:00 Too long in the cooler: Classic #1',
  ]);
});

test('an alarm rings with the app closed', async () => {
  const {platform} = await launchWithBoil();

  screen.unmount();
  await advanceTime(30_000);

  expect(platform.notifications.playedSounds).toEqual(['timers']);
});

test.each([
  ['moved', moveToOven, '14:01:00 Oven timer ended: 24 Bagel'],
  ['extended', extendBakeTimer, '14:01:30 Boil timer ended: 24 Bagel'],
])(
  'a batch %s on another device replaces its alarm',
  async (_name, updateBake, expected) => {
    const {platform, serverStore, bake} = await launchWithBoil();

    serverStore.addRecords([
      {type: 'bakeBatch', record: updateBake(bake, buildContext())},
    ]);
    await advanceTime(0);

    expect(listPendingAlarms(platform)).toEqual([expected]);
  },
);

test('a displayed alarm stays until its batch is moved', async () => {
  const {platform, serverStore, bake} = await launchWithBoil();
  await advanceTime(40_000);
  expect(platform.notifications.displayedAlarms.size).toBe(1);

  serverStore.addRecords([
    {type: 'bakeBatch', record: finishBake(bake, 0, buildContext())},
  ]);
  await advanceTime(0);

  expect(platform.notifications.displayedAlarms.size).toBe(0);
});

test('acknowledging ready dough removes its notification and keeps the overdue alarm', async () => {
  const {platform} = await launchSignedInApp({
    records: [buildRetardingDough(59)],
  });
  await advanceTime(65_000);

  await pressButton('Got it');

  expect(platform.notifications.displayedAlarms.size).toBe(0);
  expect(listPendingAlarms(platform)).toEqual([
    '15:01:00 Too long in the cooler: Classic #1',
  ]);
});

test('a restart cancels no alarm and repeats none', async () => {
  const {platform} = await launchSignedInApp({
    records: [buildBoilingBake(), buildOvenBake()],
  });
  const cancelAlarm = jest.spyOn(platform.notifications, 'cancelAlarm');
  await advanceTime(40_000);

  await restartApp(platform);

  expect(cancelAlarm).not.toHaveBeenCalled();
  expect(platform.notifications.playedSounds).toEqual(['timers']);
  expect(listPendingAlarms(platform)).toEqual([
    '14:01:00 Oven timer ended: 24 Bagel',
  ]);
});

test('a timer that ended before the device received it does not ring', async () => {
  const {platform} = await launchSignedInApp({
    records: [buildRetardingDough(90)],
  });

  expect(platform.notifications.playedSounds).toEqual([]);
  expect(listPendingAlarms(platform)).toEqual([
    '14:30:00 Too long in the cooler: Classic #1',
  ]);
});

test('a device clock 10 minutes behind the server schedules 10 minutes earlier', async () => {
  const {platform} = await launchSignedInApp({
    records: [buildRetardingDough(90)],
  });
  await setOnline(platform, false);
  await platform.storage.setItem('clockOffsetMs', '600000');

  await restartApp(platform);

  expect(listPendingAlarms(platform)).toEqual([
    '14:20:00 Too long in the cooler: Classic #1',
  ]);

  await setOnline(platform, true);
  await advanceTime(1000);
  expect(listPendingAlarms(platform)).toEqual([
    '14:30:00 Too long in the cooler: Classic #1',
  ]);
});

test('schedules the 50 earliest alarms, and the next once one has rung', async () => {
  const {platform} = await launchSignedInApp({
    role: null,
    records: [
      buildRetardingDough(90),
      buildBoilingBake(),
      ...Array.from({length: 49}, buildOvenBake),
    ],
  });
  expect(listPendingAlarms(platform).slice(49)).toEqual([
    '14:01:00 Oven timer ended: 24 Bagel',
  ]);

  await advanceTime(33_000);

  expect(listPendingAlarms(platform).slice(49)).toEqual([
    '14:30:00 Too long in the cooler: Classic #1',
  ]);
});

test('an open app rings an inexact alarm within 3 seconds, and only once', async () => {
  const {platform} = await launchWithBoil();
  platform.notifications.access = 'inexact';
  await returnFromBackground();

  await advanceTime(33_000);
  expect(platform.notifications.playedSounds).toEqual(['timers']);

  await advanceTime(60_000);
  expect(platform.notifications.playedSounds).toEqual(['timers']);
});

test('alarms are scheduled once permission is granted in the settings', async () => {
  const {platform, serverStore} = await launchSignedInApp();
  platform.notifications.access = 'denied';
  serverStore.addRecords([buildBoilingBake()]);
  await advanceTime(0);
  expect(listPendingAlarms(platform)).toEqual([]);

  platform.notifications.access = 'granted';
  await returnFromBackground();

  expect(listPendingAlarms(platform)).toHaveLength(1);
});

test('a scheduling error is reported, and retried on return from the background', async () => {
  const {platform, serverStore} = await launchSignedInApp();
  jest
    .spyOn(platform.notifications, 'scheduleAlarm')
    .mockRejectedValueOnce(new Error('The database is full'));

  serverStore.addRecords([buildBoilingBake()]);
  await advanceTime(0);
  expect(screen.getByText('Could not update the alarms')).toBeOnTheScreen();

  await returnFromBackground();
  expect(listPendingAlarms(platform)).toHaveLength(1);
});

test('the switch cancels all alarms, and stays off after a restart', async () => {
  const {platform} = await launchWithBoil();

  await toggleDeviceSwitch('Bakery alarms');
  expect(listPendingAlarms(platform)).toEqual([]);

  await restartApp(platform);
  expect(listPendingAlarms(platform)).toEqual([]);
});

test('sign-out cancels all alarms', async () => {
  const {platform} = await launchWithBoil();
  await openDevicePage();

  await pressButton('Sign out this device');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime(0);

  expect(listPendingAlarms(platform)).toEqual([]);
});
