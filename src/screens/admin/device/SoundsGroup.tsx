import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {SwitchRow} from '../../../components/form/SwitchRow';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {ListGroup} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {selectIsChannelEnabled} from '../../../features/alarms/selectors';
import {channelToggled} from '../../../features/preferences/slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';
import {useNotificationRestriction} from '../../../hooks/useNotificationRestriction';
import type {NotificationChannel} from '../../../platform/types';
import {spacing} from '../../../theme/tokens';

export function SoundsGroup() {
  return (
    <ListGroup title="Sounds">
      <ChannelRow
        channel="timers"
        icon="alarm-outline"
        label="Bakery alarms"
        detail="When a boil, oven or cooler timer ends"
      />
      <ChannelRow
        channel="orders"
        icon="notifications-outline"
        label="New order sound"
        detail="While Orders is open"
      />
    </ListGroup>
  );
}

interface ChannelRowProps {
  channel: NotificationChannel;
  icon: IconName;
  label: string;
  detail: string;
}

function ChannelRow({channel, icon, label, detail}: ChannelRowProps) {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state =>
    selectIsChannelEnabled(state, channel),
  );
  return (
    <>
      <SwitchRow
        leading={<IconTile icon={icon} size={40} />}
        label={label}
        detail={detail}
        value={isEnabled}
        onChange={value =>
          dispatch(channelToggled({channel, isEnabled: value}))
        }
      />
      {isEnabled && <RestrictionNotice channel={channel} />}
    </>
  );
}

function RestrictionNotice({channel}: {channel: NotificationChannel}) {
  const restriction = useNotificationRestriction(channel);
  const AccessButton = useIsWide() ? Button : IconButton;
  if (!restriction) {
    return null;
  }
  const {title, instruction, actionLabel, requestAccess} = restriction;
  return (
    <Column style={styles.notice}>
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={title}
        message={instruction}
        action={
          <AccessButton
            icon="open-outline"
            variant="warning"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={requestAccess}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({notice: {paddingBottom: spacing.md}});
