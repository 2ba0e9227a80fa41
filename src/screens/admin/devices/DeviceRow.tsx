import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import type {Schemas} from '../../../domain/types';
import {useDeviceDetails} from './useDeviceDetails';

interface DeviceRowProps {
  device: Schemas['SignedInDevice'];
  onPress(): void;
}

export function DeviceRow({device, onPress}: DeviceRowProps) {
  const {name, isThisDevice, isConnected, syncDescription} =
    useDeviceDetails(device);
  return (
    <ListRow
      leading={
        <IconTile
          icon={isConnected ? 'cloud-done' : 'cloud-offline'}
          tone={isConnected ? 'success' : 'warning'}
          size={40}
        />
      }
      title={name}
      detail={syncDescription}
      trailing={isThisDevice && <Badge tone="primary" label="This one" />}
      onPress={onPress}
    />
  );
}
