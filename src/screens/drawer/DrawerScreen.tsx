import {Screen} from '../../components/Screen';

export function DrawerScreen() {
  return <Screen title="Cash drawer" />;
}
