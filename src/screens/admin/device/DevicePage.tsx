import {Button} from '../../../components/Button';
import {listChoices} from '../../../components/choices';
import {Field} from '../../../components/form/Field';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatCount} from '../../../domain/text';
import {
  themeChanged,
  type ThemePreference,
} from '../../../features/preferences/slice';
import {selectDevice} from '../../../features/session/selectors';
import {signOut} from '../../../features/session/thunks';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../features/syncStatus/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {AdminPageProps} from '../AdminPageProps';
import {PageColumns} from '../PageColumns';
import {BiometricsRow} from './BiometricsRow';
import {DeviceNameSheet} from './DeviceNameSheet';
import {SoundsGroup} from './SoundsGroup';
import {SyncStatusGroup} from './SyncStatusGroup';

const THEME_CHOICES = listChoices<ThemePreference>({
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
});

export function DevicePage({onBack}: AdminPageProps) {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const device = useAppSelector(selectDevice);
  const theme = useAppSelector(state => state.preferences.theme);
  const session = useAppSelector(state => state.session.current);

  function renameDevice(): void {
    showDialog(close => <DeviceNameSheet device={device} onClose={close} />);
  }

  return (
    <Screen
      scroll
      title="This device"
      subtitle="Settings that apply only here"
      onBack={onBack}>
      <PageColumns>
        <>
          <ListGroup title="General">
            <ListRow
              leading={<IconTile icon="tablet-portrait-outline" size={40} />}
              title="Device name"
              detail={device.name}
              onPress={renameDevice}
            />
            <BiometricsRow />
          </ListGroup>
          <Field label="Theme">
            <SegmentedControl
              label="Theme"
              choices={THEME_CHOICES}
              value={theme}
              onChange={nextTheme => dispatch(themeChanged(nextTheme))}
            />
          </Field>
          <SoundsGroup />
        </>
        <>
          <SyncStatusGroup />
          {session && (
            <ListGroup title="Account">
              <ListRow truncate title="Signed in as" detail={session.email} />
              <ListRow truncate title="Server" detail={session.serverUrl} />
            </ListGroup>
          )}
          <SignOutButton deviceName={device.name} />
        </>
      </PageColumns>
    </Screen>
  );
}

function SignOutButton({deviceName}: {deviceName: string}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {isRunning, runAction} = useAsyncAction('Could not sign out');
  const unsyncedCount = useAppSelector(
    state => selectWaitingCount(state) + selectRejectedCount(state),
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceName}?`,
      message:
        unsyncedCount > 0
          ? `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced. Nothing is lost: syncing resumes when this device signs in to this store again.`
          : 'Nobody can sell on it until a manager signs in again, which needs a connection.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => dispatch(signOut()));
    }
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label="Sign out this device"
      busy={isRunning}
      onPress={confirmSignOut}
    />
  );
}
