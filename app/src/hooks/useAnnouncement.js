import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Sends `text` to VoiceOver or TalkBack. Unlike a browser, they do not announce `role="alert"`. */
export function announceText(text) {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` on mount and whenever it changes. A falsy `text` announces nothing. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
