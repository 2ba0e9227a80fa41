import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function StoresPage({onBack}: AdminPageProps) {
  return <Screen title="Your stores" onBack={onBack} />;
}
