import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Makes VoiceOver read each new `message`. It complements `aria-live`, which iOS ignores. */
export function useIosAnnouncement(
  message: string | false | null | undefined,
): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
