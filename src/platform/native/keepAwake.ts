import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has one flag, and two screens' requests overlap during a transition.
let requestCount = 0;

export function keepScreenAwake(): () => void {
  requestCount += 1;
  activateKeepAwake();
  return () => {
    requestCount -= 1;
    if (requestCount === 0) {
      deactivateKeepAwake();
    }
  };
}
