import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` aloud through the screen reader whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
