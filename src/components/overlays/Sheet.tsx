import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/components/overlays/useOverlay';
import { corner, FADE_MILLISECONDS, size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../ui/Text';

const CLOSING_DRAG = 64;

interface Props {
  title: string;
  onClose(): void;
  /** For content that scrolls by itself. Without it, the sheet is as tall as its content. */
  height?: number;
  /** Buttons that stay under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, height, footer, children }: Props): ReactNode {
  const palette = usePalette();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + space.sm;
  const maxHeight = window.height - insets.top - space.lg;
  // On iOS Paper draws a modal as two nested views, and a percentage would apply to the wrong one.
  const frame = {
    width: Math.min(window.width, size.readable),
    maxHeight,
    height: height && Math.min(height + insets.bottom, maxHeight),
  };
  const translateY = useSharedValue<number>(space.xxl);
  useEffect(() => translateY.set(withTiming(0, { duration: FADE_MILLISECONDS })), [translateY]);
  useOverlay();

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSING_DRAG ? onClose() : translateY.set(withTiming(0)),
    );

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.anchor}
        contentContainerStyle={[styles.frame, frame]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: palette.outline }]} />
              <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          {height ? children : <ScrollView>{children}</ScrollView>}
          {footer && (
            <View style={styles.footer}>
              <ButtonRow>{footer}</ButtonRow>
            </View>
          )}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  anchor: { justifyContent: 'flex-end', marginBottom: 0 },
  frame: { alignSelf: 'center', borderRadius: corner.card },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  handle: {
    alignSelf: 'center',
    width: space.xl,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.round,
  },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm },
  title: { margin: space.md, marginBottom: space.sm },
});
