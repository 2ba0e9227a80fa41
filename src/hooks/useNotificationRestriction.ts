import {useEffect, useState} from 'react';
import {selectHasRequestedNotifications} from '../features/alarms/selectors';
import {requestNotificationPermission} from '../features/alarms/thunks';
import type {NotificationAccess, NotificationChannel} from '../platform/types';
import {useAppDispatch, useAppSelector} from './redux';
import {useRunAction} from './useAsyncAction';
import {useForegroundCount} from './useForegroundCount';
import {useRuntime} from './useRuntime';

type AccessState = NotificationAccess | 'unrequested';

const SILENT_TITLES: Record<NotificationChannel, string> = {
  timers: 'Alarms can’t ring',
  orders: 'New orders are silent',
};

const INSTRUCTIONS: Record<Exclude<AccessState, 'granted'>, string> = {
  unrequested: 'Allow notifications',
  denied: 'Turn on notifications',
  muted: 'Turn on notification sounds',
  inexact: 'Allow “Alarms & reminders”',
};

interface NotificationRestriction {
  title: string;
  instruction: string;
  canPrompt: boolean;
  actionLabel: string;
  /** Shows the permission prompt or, once that is answered, the system settings. */
  requestAccess(): void;
}

/** Returns what keeps `channel` from sounding, or null. Rechecks on return from the background. */
export function useNotificationRestriction(
  channel: NotificationChannel,
): NotificationRestriction | null {
  const dispatch = useAppDispatch();
  const {notifications} = useRuntime().platform;
  const runAction = useRunAction('Could not open the settings');
  const access = useAccessState(channel);
  if (access === 'granted') {
    return null;
  }
  const canPrompt = access === 'unrequested';
  return {
    title:
      access === 'inexact' ? 'Alarms may ring late' : SILENT_TITLES[channel],
    instruction: INSTRUCTIONS[access],
    canPrompt,
    actionLabel: canPrompt ? 'Allow' : 'Settings',
    requestAccess: () =>
      runAction(() =>
        canPrompt
          ? dispatch(requestNotificationPermission())
          : notifications.openSettings(channel),
      ),
  };
}

function useAccessState(channel: NotificationChannel): AccessState {
  const {notifications} = useRuntime().platform;
  const hasRequested = useAppSelector(selectHasRequestedNotifications);
  const foregroundCount = useForegroundCount();
  const [accessState, setAccessState] = useState<AccessState>('granted');
  useEffect(() => {
    const deniedState = hasRequested ? 'denied' : 'unrequested';
    notifications.getAccess(channel).then(
      access => setAccessState(access === 'denied' ? deniedState : access),
      () => setAccessState(deniedState),
    );
  }, [notifications, channel, hasRequested, foregroundCount]);
  return accessState;
}
