import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useOverlay } from '@/hooks/useOverlay';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  buttons: ReactNode;
  /** Without it, only the buttons close the dialog. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Dialog({ title, buttons, onDismiss, children }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  useOverlay();

  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={[styles.frame, { backgroundColor }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <ScrollView>{children}</ScrollView>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: corner.card,
  },
  dialog: { flexShrink: 1, gap: space.md, padding: space.lg, paddingBottom: space.md },
});
