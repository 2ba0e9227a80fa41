import {useEffect, useState} from 'react';
import {useRuntime} from './useRuntime';

/** Whether the device has a biometric sensor with an enrolled finger or face. */
export function useHasBiometrics(): boolean {
  const {biometrics} = useRuntime().platform;
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);
  return isAvailable;
}
