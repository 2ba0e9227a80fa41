import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Counts returns from the background, as a dependency for effects that must then run again. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setForegroundCount(count => count + 1);
      }
    });
    return () => subscription.remove();
  }, []);
  return foregroundCount;
}
