import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack read `message` when it appears or changes. Only browsers do that for `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
