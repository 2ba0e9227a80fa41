import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

/** Returns the store's signed-in devices, oldest first. */
export function fetchDevices(
  api: ApiClient,
): Promise<Schemas['SignedInDevice'][]> {
  return api.sendRequest({url: '/devices'});
}

export function postDeviceRevocation(
  api: ApiClient,
  deviceId: string,
): Promise<void> {
  return api.sendRequest({method: 'POST', url: `/devices/${deviceId}/revoke`});
}
