import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a text when it changes. iOS has no live regions; Android and browsers use `aria-live`. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
