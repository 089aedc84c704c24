import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useOverlay } from '@/components/overlays/useOverlay';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../ui/Text';

const MAX_WIDTH = 420;

interface Props {
  title: string;
  buttons: ReactNode;
  /** Without it, only the buttons close the dialog. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Dialog({ title, buttons, onDismiss, children }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  const window = useWindowDimensions();
  // On iOS Paper draws a modal as two nested views, and a percentage would apply to the wrong one.
  const frame = {
    width: Math.min(window.width - 2 * space.md, MAX_WIDTH),
    maxHeight: window.height * 0.85,
  };
  useOverlay();

  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={[styles.frame, frame, { backgroundColor }]}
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
    borderRadius: corner.card,
  },
  dialog: { flexShrink: 1, gap: space.md, padding: space.lg, paddingBottom: space.md },
});
