import { useLayoutEffect } from 'react';

import { useUi } from '@/hooks/useRuntime';

/** A native modal would be drawn over the lock screen, so it closes when the app locks. */
export function useClosedByLock(close: () => void): void {
  const isLocked = useUi((state) => state.isLocked);
  useLayoutEffect(() => {
    if (isLocked) close();
  }, [isLocked, close]);
}
