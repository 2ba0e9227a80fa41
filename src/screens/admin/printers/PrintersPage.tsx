import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function PrintersPage({onBack}: AdminPageProps) {
  return <Screen title="Printers" onBack={onBack} />;
}
