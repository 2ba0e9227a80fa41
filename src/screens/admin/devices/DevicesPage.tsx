import {useEffect} from 'react';
import {ListGroup} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {Screen} from '../../../components/Screen';
import {ServerDataView} from '../../../components/ServerDataView';
import {sortBy} from '../../../domain/collections';
import type {Schemas} from '../../../domain/types';
import {selectDevice} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useServerData} from '../../../hooks/useServerData';
import {fetchDevices} from '../../../services/devicesApi';
import type {AdminPageProps} from '../AdminPageProps';
import {DeviceNameSheet} from '../device/DeviceNameSheet';
import {DeviceRow} from './DeviceRow';
import {DeviceSheet} from './DeviceSheet';

const RELOAD_INTERVAL_MS = 30_000;

export function DevicesPage({onBack}: AdminPageProps) {
  const showDialog = useDialog();
  const ownDevice = useAppSelector(selectDevice);
  const devicesState = useServerData(fetchDevices);
  const {data, reload} = devicesState;
  // Without it, a device that keeps syncing would appear to fall behind.
  useEffect(() => {
    const interval = setInterval(reload, RELOAD_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [reload]);

  async function openDevice(device: Schemas['SignedInDevice']): Promise<void> {
    const name = await showDialog<string>(close => (
      <DeviceSheet device={device} onRename={close} onClose={close} />
    ));
    // It replaces the first sheet, because the idle lock discards a stacked one.
    if (name) {
      await showDialog(close => (
        <DeviceNameSheet device={{id: device.id, name}} onClose={close} />
      ));
    }
    reload();
  }

  return (
    <Screen
      scroll={!!data}
      title="All devices"
      subtitle={data && `${data.length} signed in`}
      onBack={onBack}>
      <ServerDataView state={devicesState} subject="your devices">
        {devices => (
          <>
            <ListGroup>
              {sortBy(devices, ({id}) => Number(id !== ownDevice.id)).map(
                device => (
                  <DeviceRow
                    key={device.id}
                    device={device}
                    onPress={() => openDevice(device)}
                  />
                ),
              )}
            </ListGroup>
            <Notice
              tone="primary"
              title="Add a device"
              message="Install Poppyseed on it and sign in with a manager’s e-mail and password."
            />
          </>
        )}
      </ServerDataView>
    </Screen>
  );
}
