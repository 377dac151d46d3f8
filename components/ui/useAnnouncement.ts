import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say the text when it appears or changes. A role of alert or status is silent on a phone. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
