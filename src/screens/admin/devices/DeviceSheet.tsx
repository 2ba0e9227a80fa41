import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {showToast} from '../../../components/overlays/toasts';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatDateTime} from '../../../domain/time';
import type {Schemas} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {selectAllStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRuntime} from '../../../hooks/useRuntime';
import {postDeviceRevocation} from '../../../services/devicesApi';
import {useDeviceDetails} from './useDeviceDetails';

interface DeviceSheetProps {
  device: Schemas['SignedInDevice'];
  onRename(currentName: string): void;
  onClose(): void;
}

export function DeviceSheet({device, onRename, onClose}: DeviceSheetProps) {
  const {api} = useRuntime();
  const confirm = useConfirm();
  const {isRunning, runAction} = useAsyncAction('Not revoked');
  const {timeZone} = useAppSelector(selectStore);
  const {name, isThisDevice, syncDescription} = useDeviceDetails(device);
  const accountHolder = useAppSelector(selectAllStaff).find(
    member => member.authUserId === device.userId,
  );

  async function revokeDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${name}?`,
      message:
        'It is signed out as soon as it connects, and invitations sent from it are withdrawn. Sales that it has not synced stay on it, and reach your reports only if it signs in to this store again.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await postDeviceRevocation(api, device.id);
      showToast({tone: 'success', title: `${name} is revoked`});
      onClose();
    }
  }

  return (
    <Sheet
      title={name}
      subtitle={syncDescription}
      leading={<IconTile icon="tablet-portrait" />}
      width="narrow"
      onClose={onClose}
      footer={
        <Row>
          <Button
            fill
            size="large"
            variant="secondary"
            label="Rename"
            onPress={() => onRename(name)}
          />
          {!isThisDevice && (
            <Button
              fill
              size="large"
              variant="danger"
              label="Revoke"
              accessibilityLabel={`Revoke ${name}`}
              busy={isRunning}
              onPress={() => runAction(revokeDevice)}
            />
          )}
        </Row>
      }>
      <ValueRow
        label="Signed in"
        value={formatDateTime(device.createdAt, timeZone)}
      />
      {accountHolder && (
        <ValueRow label="Signed in by" value={accountHolder.displayName} />
      )}
      <Text variant="caption" color="textMuted">
        {isThisDevice
          ? 'You are using this device. To sign it out, open “This device” in Admin.'
          : 'Lost, stolen or sold? Revoke it, so that it can no longer reach your store.'}
      </Text>
    </Sheet>
  );
}
