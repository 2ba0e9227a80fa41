import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function PickupScreenPage({onBack}: AdminPageProps) {
  return <Screen title="Pickup screen" onBack={onBack} />;
}
