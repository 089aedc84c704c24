import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { getUnlockMethod } from '@/core/operations/lock/requestUnlock';
import { useQuery } from '@/hooks/useQuery';

import { useUnlock } from '../hooks/useUnlock';

/** It is a modal so that Android's Back cannot close the screens under it. */
export function LockScreen(): ReactNode {
  const unlock = useUnlock();
  const message =
    useQuery(getUnlockMethod) === 'passcode'
      ? 'Face and fingerprint unlock are not available on this phone. Use its passcode.'
      : 'Unlock it to see your cases.';

  return (
    <Modal
      visible
      dismissable={false}
      overlayAccessibilityLabel="Locked"
      style={styles.wholeWindow}
      contentContainerStyle={styles.content}
    >
      <Screen exit="none">
        <EmptyState isLarge icon="lock-outline" title="Claimfolio is locked" message={message}>
          <Button label="Unlock" onPress={unlock.run} />
        </EmptyState>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wholeWindow: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's modal passes a height to its inner view, but not `flex`.
  content: { height: '100%' },
});
