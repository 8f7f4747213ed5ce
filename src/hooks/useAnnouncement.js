import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// A phone's screen reader does not read out text that appears away from its focus.
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
