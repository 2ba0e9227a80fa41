import {Screen} from '../../components/Screen';

export function BakeReportScreen() {
  return <Screen title="Bake report" />;
}
