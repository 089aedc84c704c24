import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useUi } from './useRuntime';

/** Has a screen reader say a text when it appears or changes, but never under the lock. */
export function useAnnouncement(text: string | null | undefined): void {
  const isLocked = useUi((state) => state.isLocked);
  useEffect(() => {
    if (text && !isLocked) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isLocked]);
}
