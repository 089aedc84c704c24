import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoveredContext } from '@/components/controls/CoveredContext';
import { useUi } from '@/hooks/useRuntime';
import { usePalette } from '@/theme/usePalette';

import { useLockAfterAbsence } from '../hooks/useLockAfterAbsence';
import { LockScreen } from '../screens/LockScreen';

/**
 * Covers the app while it is locked, and while it is away, so that nothing shows on return before
 * the lock does. The screens stay mounted, so that drafts survive.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = usePalette().background;
  const isLocked = useUi((state) => state.isLocked);
  const { isAway } = useLockAfterAbsence();
  const isCovered = isLocked || isAway;

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <CoveredContext value={isLocked}>{children}</CoveredContext>
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
