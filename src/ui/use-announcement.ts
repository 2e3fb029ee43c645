import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== undefined && text !== previousTextRef.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
