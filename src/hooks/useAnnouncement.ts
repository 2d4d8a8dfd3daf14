// Has screen readers speak a message. Live regions would work on Android's views alone.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
