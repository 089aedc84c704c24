import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUi } from '@/hooks/useRuntime';

import { useLockAfterAbsence } from '../hooks/useLockAfterAbsence';
import { LockScreen } from '../screens/LockScreen';

/** Covers the app while it is locked. The screens stay mounted, so that drafts survive. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const isLocked = useUi((state) => state.isLocked);
  useLockAfterAbsence();

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.app, isLocked && styles.covered]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
