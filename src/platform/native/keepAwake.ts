import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export function keepScreenAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
