import type * as ReactNative from 'react-native';
import type {Notifications} from '../types';

const ALARM = {
  id: 'oven:1',
  title: 'Oven timer ended',
  body: '24 Plain',
  triggerAtMs: Date.parse('2026-01-16T14:15:00.000Z'),
};
const DENIED = {authorizationStatus: 0};
const INEXACT = {android: {alarm: 0}};
// Values of Notifee's AlarmType.
const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_ALARM_CLOCK = 4;
// A value of Notifee's NotificationType.
const PENDING_AND_DISPLAYED = 0;

/** Loads the adapter over Notifee's real JavaScript, which reads the platform on import. */
function loadAdapter(operatingSystem: 'android' | 'ios', settings = {}) {
  const mockMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  const allSettings = {
    authorizationStatus: 1,
    android: {alarm: 1},
    ios: {sound: 1},
    ...settings,
  };
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: mockMethod(allSettings),
    requestPermission: mockMethod(allSettings),
    getChannel: mockMethod(null),
    createChannel: mockMethod(),
    createTriggerNotification: mockMethod(),
    displayNotification: mockMethod(),
    cancelAllNotificationsWithIds: mockMethod(),
    getTriggerNotificationIds: mockMethod(['oven:1']),
    getDisplayedNotifications: mockMethod([{id: 'boil:2'}, {id: 'new-order'}]),
    openNotificationSettings: mockMethod(),
    openAlarmPermissionSettings: mockMethod(),
  };
  jest.resetModules();
  const {
    Linking,
    NativeModules,
    Platform,
  }: typeof ReactNative = require('react-native');
  Platform.OS = operatingSystem;
  NativeModules.NotifeeApiModule = nativeModule;
  const notifications: Notifications = require('./notifications').notifications;
  return {notifications, nativeModule, Linking};
}

test.each([
  ['android', {}, 'timers', 'granted'],
  ['android', DENIED, 'timers', 'denied'],
  ['android', INEXACT, 'timers', 'inexact'],
  ['android', INEXACT, 'orders', 'granted'],
  ['ios', {}, 'timers', 'granted'],
  ['ios', DENIED, 'timers', 'denied'],
  ['ios', {authorizationStatus: -1}, 'timers', 'denied'],
  ['ios', {ios: {sound: 0}}, 'orders', 'muted'],
] as const)(
  'on %s with settings %j, access to %s is %s',
  async (operatingSystem, settings, channel, expected) => {
    const {notifications} = loadAdapter(operatingSystem, settings);

    expect(await notifications.getAccess(channel)).toBe(expected);
  },
);

test.each([
  [{blocked: true, importance: 0}, 'denied'],
  [{blocked: false, importance: 2}, 'muted'],
])(
  'an Android channel with %j is %s, and opens its own settings page',
  async (channel, expected) => {
    const {notifications, nativeModule} = loadAdapter('android');
    nativeModule.getChannel.mockResolvedValue(channel);

    await notifications.openSettings('timers');

    expect(await notifications.getAccess('timers')).toBe(expected);
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      'timers',
    );
  },
);

test('a refused prompt resolves', async () => {
  const {notifications} = loadAdapter('android', DENIED);

  await expect(notifications.requestPermission()).resolves.toBeUndefined();
});

test('denied permission opens the notification settings of the app on Android', async () => {
  const {notifications, nativeModule} = loadAdapter('android', {
    ...DENIED,
    ...INEXACT,
  });

  await notifications.openSettings('timers');

  expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
});

test('denied exact alarms open the alarm permission page', async () => {
  const {notifications, nativeModule} = loadAdapter('android', INEXACT);

  await notifications.openSettings('timers');

  expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});

test('iOS opens the settings of the app', async () => {
  const {notifications, Linking} = loadAdapter('ios', DENIED);

  await notifications.openSettings('timers');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [{}, SET_ALARM_CLOCK],
  [INEXACT, SET_AND_ALLOW_WHILE_IDLE],
])('with settings %j, an alarm has AlarmType %i', async (settings, type) => {
  const {notifications, nativeModule} = loadAdapter('android', settings);

  await notifications.scheduleAlarm(ALARM);

  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        id: 'oven:1',
        android: {channelId: 'timers', smallIcon: 'ic_notification'},
      },
      {timestamp: 1768572900000, alarmManager: {type}},
    ],
  ]);
});

test('both Android channels are created with a sound', async () => {
  const {notifications, nativeModule} = loadAdapter('android');

  await notifications.scheduleAlarm(ALARM);
  await notifications.playOrderSound();

  expect(nativeModule.createChannel.mock.calls).toMatchObject([
    [{id: 'timers', sound: 'timer_alarm', importance: 4}],
    [{id: 'orders', sound: 'default', importance: 3}],
  ]);
});

test.each([-60_000, 0, 999])(
  'an alarm due in %i ms replaces its trigger and is displayed at once',
  async delayMs => {
    const {notifications, nativeModule} = loadAdapter('android');

    await notifications.scheduleAlarm({
      ...ALARM,
      triggerAtMs: Date.now() + delayMs,
    });

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual(
      ['oven:1'],
    );
    expect(nativeModule.displayNotification.mock.calls).toMatchObject([
      [{id: 'oven:1'}],
    ]);
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  },
);

test.each([
  ['android', 'Salt &amp; &lt;b>pepper'],
  ['ios', 'Salt & <b>pepper'],
] as const)(
  'markup in a name stays text on %s',
  async (operatingSystem, expected) => {
    const {notifications, nativeModule} = loadAdapter(operatingSystem);

    await notifications.scheduleAlarm({...ALARM, body: 'Salt & <b>pepper'});

    expect(nativeModule.createTriggerNotification.mock.calls[0][0].body).toBe(
      expected,
    );
  },
);

test('in the foreground on iOS, an alarm has a sound and a banner', async () => {
  const {notifications, nativeModule} = loadAdapter('ios');

  await notifications.scheduleAlarm(ALARM);

  expect(
    nativeModule.createTriggerNotification.mock.calls[0][0].ios,
  ).toMatchObject({
    sound: 'timer_alarm.wav',
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: {sound: true, banner: true},
  });
});

test('in the foreground on iOS, a new order has only a sound', async () => {
  const {notifications, nativeModule} = loadAdapter('ios');

  await notifications.playOrderSound();

  expect(nativeModule.displayNotification.mock.calls[0][0].ios).toMatchObject({
    sound: 'default',
    foregroundPresentationOptions: {sound: true, alert: false, banner: false},
  });
});

test('on Android 7, which has no channels, an alarm carries its own sound', async () => {
  const {notifications, nativeModule} = loadAdapter('android');
  nativeModule.ANDROID_API_LEVEL = 24;

  await notifications.scheduleAlarm(ALARM);

  expect(nativeModule.createChannel).not.toHaveBeenCalled();
  expect(
    nativeModule.createTriggerNotification.mock.calls[0][0].android,
  ).toMatchObject({sound: 'timer_alarm', importance: 4});
});

test('cancelling removes an alarm whether it is pending or displayed', async () => {
  const {notifications, nativeModule} = loadAdapter('android');

  await notifications.cancelAlarm('oven:1');

  expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
    [['oven:1'], PENDING_AND_DISPLAYED, undefined],
  ]);
});

test('a native display error rejects the order sound', async () => {
  const {notifications, nativeModule} = loadAdapter('ios');
  nativeModule.displayNotification.mockRejectedValue(
    new Error('Notifications are not allowed for this application'),
  );

  await expect(notifications.playOrderSound()).rejects.toThrow('not allowed');
});

test('a native scheduling error rejects', async () => {
  const {notifications, nativeModule} = loadAdapter('ios');
  nativeModule.createTriggerNotification.mockRejectedValue(
    new Error('Notifications are not allowed for this application'),
  );

  await expect(notifications.scheduleAlarm(ALARM)).rejects.toThrow(
    'not allowed',
  );
});

test('the order notification is not listed as an alarm', async () => {
  const {notifications} = loadAdapter('android');

  expect(await notifications.listAlarmIds()).toEqual({
    pendingIds: ['oven:1'],
    displayedIds: ['boil:2'],
  });
});
