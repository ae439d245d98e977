import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak `text` whenever it changes and is not empty. It replaces
 * `aria-live`, which iOS ignores.
 */
export function useAnnouncement(text, { isSilentOnMount = false } = {}) {
  const previousText = useRef(isSilentOnMount ? text : null);
  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
