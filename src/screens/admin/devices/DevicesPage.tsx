import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function DevicesPage({onBack}: AdminPageProps) {
  return <Screen title="Devices" onBack={onBack} />;
}
