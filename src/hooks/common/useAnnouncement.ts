import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Have VoiceOver read `message` when it appears or changes. TalkBack follows `aria-live` instead. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
