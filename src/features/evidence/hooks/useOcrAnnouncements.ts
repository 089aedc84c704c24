import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { evidenceTitle, type Evidence } from '@/core/models/Evidence';
import { useUi } from '@/hooks/useRuntime';

import { ocrNotice } from '../ocrNotice';

/** Tells a screen reader when an image has been read, since it cannot see the spinner stop. */
export function useOcrAnnouncements(items: readonly Evidence[] | undefined): void {
  const isLocked = useUi((state) => state.isLocked);
  const pendingIds = useRef(new Set<string>());

  useEffect(() => {
    for (const item of items ?? []) {
      if (item.ocrState === 'pending') pendingIds.current.add(item.id);
      else if (pendingIds.current.delete(item.id) && !isLocked) {
        const outcome = ocrNotice(item) ?? 'Text read';
        AccessibilityInfo.announceForAccessibility(`${evidenceTitle(item)}: ${outcome}`);
      }
    }
  }, [items, isLocked]);
}
