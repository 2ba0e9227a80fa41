import {Screen} from '../../components/Screen';

export function CloseDayScreen() {
  return <Screen title="Close day" />;
}
