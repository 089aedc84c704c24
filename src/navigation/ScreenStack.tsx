import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack whose screens draw their own top bars. */
export function ScreenStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  // A swipe from anywhere but the edge belongs to the tabs, or to a zoomed image.
  return (
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }} />
  );
}
