import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useUi } from '@/hooks/useRuntime';

/** For a sheet or dialog: puts the keyboard away, and hides the screen under it from screen readers. */
export function useOverlay(): void {
  const countOverlay = useUi((state) => state.countOverlay);
  useEffect(() => {
    Keyboard.dismiss();
    countOverlay(1);
    return () => countOverlay(-1);
  }, [countOverlay]);
}
