import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function RoyaltiesPage({onBack}: AdminPageProps) {
  return <Screen title="Royalties" onBack={onBack} />;
}
