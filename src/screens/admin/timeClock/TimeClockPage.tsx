import {Screen} from '../../../components/Screen';
import type {AdminPageProps} from '../AdminPageProps';

export function TimeClockPage({onBack}: AdminPageProps) {
  return <Screen title="Time clock" onBack={onBack} />;
}
