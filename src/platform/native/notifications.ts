import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  Alarm,
  NotificationAccess,
  NotificationChannel,
  Notifications,
} from '../types';
import {
  buildAlarmNotification,
  CHANNELS,
  ORDER_NOTIFICATION,
} from './notificationContent';

// Notifee throws for a past timestamp, and iOS truncates a trigger to whole seconds.
const MIN_TRIGGER_DELAY_MS = 1000;

// Notifee requires a handler. A press only opens the app, whose banner names the timer.
notifee.onBackgroundEvent(async () => {});

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getAccess(
  channel: NotificationChannel,
): Promise<NotificationAccess> {
  const settings = await notifee.getNotificationSettings();
  // Null on iOS, and on Android before the channel's first notification.
  const androidChannel = await notifee.getChannel(CHANNELS[channel].id);
  if (!isAuthorized(settings) || androidChannel?.blocked) {
    return 'denied';
  }
  const importance = androidChannel?.importance ?? AndroidImportance.DEFAULT;
  if (
    settings.ios.sound === IOSNotificationSetting.DISABLED ||
    importance < AndroidImportance.DEFAULT
  ) {
    return 'muted';
  }
  return channel === 'timers' && !allowsExactAlarms(settings)
    ? 'inexact'
    : 'granted';
}

async function openSettings(channel: NotificationChannel): Promise<void> {
  // Notifee's settings methods do nothing on iOS.
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  if ((await getAccess(channel)) === 'inexact') {
    return notifee.openAlarmPermissionSettings();
  }
  const settings = await notifee.getNotificationSettings();
  return notifee.openNotificationSettings(
    isAuthorized(settings) ? CHANNELS[channel].id : undefined,
  );
}

async function scheduleAlarm(alarm: Alarm): Promise<void> {
  const notification = buildAlarmNotification(alarm);
  await notifee.createChannel(CHANNELS.timers);
  const settings = await notifee.getNotificationSettings();
  if (alarm.triggerAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) {
    await notifee.cancelTriggerNotification(alarm.id);
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: alarm.triggerAtMs,
    alarmManager: {
      // Doze rate-limits every exact type but the alarm clock. Without the
      // permission, Notifee drops an exact alarm and reports no error.
      type: allowsExactAlarms(settings)
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

export const notifications: Notifications = {
  getAccess,
  async requestPermission() {
    await notifee.requestPermission({alert: true, sound: true, badge: false});
  },
  openSettings,
  async listAlarmIds() {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const displayed = await notifee.getDisplayedNotifications();
    const displayedIds = displayed.flatMap(({id}) =>
      id && id !== ORDER_NOTIFICATION.id ? [id] : [],
    );
    return {pendingIds, displayedIds};
  },
  scheduleAlarm,
  cancelAlarm: id => notifee.cancelNotification(id),
  async playOrderSound() {
    await notifee.createChannel(CHANNELS.orders);
    await notifee.displayNotification(ORDER_NOTIFICATION);
  },
};
