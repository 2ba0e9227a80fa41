import {useEffect} from 'react';
import type {Section} from '../../domain/permissions';
import {
  selectHasRequestedNotifications,
  selectIsChannelEnabled,
} from '../../features/alarms/selectors';
import {requestNotificationPermission} from '../../features/alarms/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useNotificationRestriction} from '../../hooks/useNotificationRestriction';
import type {NotificationChannel} from '../../platform/types';
import {AlarmStrip} from './AlarmStrip';
import {NewOrderSound} from './NewOrderSound';

const CHANNELS_BY_SECTION: Partial<Record<Section, NotificationChannel>> = {
  Orders: 'orders',
  Bake: 'timers',
  Dough: 'timers',
};

/** In a section that relies on sound: requests permission, shows any restriction and announces orders. */
export function SectionSounds({section}: {section: Section}) {
  const channel = CHANNELS_BY_SECTION[section];
  const isEnabled = useAppSelector(
    state => channel !== undefined && selectIsChannelEnabled(state, channel),
  );
  if (!channel || !isEnabled) {
    return null;
  }
  return (
    <>
      <RestrictionBanner key={channel} channel={channel} />
      {channel === 'orders' && <NewOrderSound />}
    </>
  );
}

function RestrictionBanner({channel}: {channel: NotificationChannel}) {
  const dispatch = useAppDispatch();
  const hasRequested = useAppSelector(selectHasRequestedNotifications);
  const restriction = useNotificationRestriction(channel);
  useEffect(() => {
    if (!hasRequested) {
      dispatch(requestNotificationPermission());
    }
  }, [dispatch, hasRequested]);

  if (!restriction || restriction.canPrompt) {
    return null;
  }
  return (
    <AlarmStrip
      tone="warning"
      icon="notifications-off-outline"
      title={restriction.title}
      detail={restriction.instruction}
      action={{
        label: restriction.actionLabel,
        onPress: restriction.requestAccess,
      }}
    />
  );
}
