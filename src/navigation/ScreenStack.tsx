import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack whose screens draw their own top bars. */
export function ScreenStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
