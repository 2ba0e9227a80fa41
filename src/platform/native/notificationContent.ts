import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Alarm, NotificationChannel} from '../types';

// Android fixes a channel's sound and importance at creation: changing either needs a new id.
export const CHANNELS: Record<NotificationChannel, AndroidChannel> = {
  timers: {
    id: 'timers',
    name: 'Bakery alarms',
    sound: 'timer_alarm',
    importance: AndroidImportance.HIGH,
  },
  // The default importance plays the sound without covering the board.
  orders: {
    id: 'orders',
    name: 'New orders',
    sound: 'default',
    importance: AndroidImportance.DEFAULT,
  },
};

function buildAndroidOptions(
  channel: NotificationChannel,
): NotificationAndroid {
  const {id, sound, importance} = CHANNELS[channel];
  return {
    channelId: id,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
    // Android 7 has no channels and reads these from the notification.
    sound,
    importance,
  };
}

export function buildAlarmNotification({id, title, body}: Alarm): Notification {
  return {
    id,
    title,
    // Android renders the body as HTML, and it holds a name that a user typed.
    body: Platform.OS === 'android' ? escapeHtml(body) : body,
    android: {
      ...buildAndroidOptions('timers'),
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
    },
    ios: {
      sound: 'timer_alarm.wav',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {sound: true, banner: true, list: true},
    },
  };
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export const ORDER_NOTIFICATION: Notification = {
  id: 'new-order',
  title: 'New order',
  android: {...buildAndroidOptions('orders'), timeoutAfter: 10_000},
  ios: {
    sound: 'default',
    foregroundPresentationOptions: {
      sound: true,
      alert: false,
      banner: false,
      list: false,
    },
  },
};
