import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` to VoiceOver users whenever it changes, because iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
