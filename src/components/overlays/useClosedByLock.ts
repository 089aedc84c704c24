import { useLayoutEffect } from 'react';

import { useUi } from '@/hooks/useRuntime';

/** The lock can neither cover a native modal nor disable a library's buttons, so pickers close. */
export function useClosedByLock(close: () => void): void {
  const isLocked = useUi((state) => state.isLocked);
  useLayoutEffect(() => {
    if (isLocked) close();
  }, [isLocked, close]);
}
