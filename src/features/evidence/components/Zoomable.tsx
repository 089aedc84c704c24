import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/ui/Card';
import { FLOATING_SHADOW, space } from '@/theme/scales';

// Enough to read a long screenshot, which starts as a thin strip.
const MAX_SCALE = 16;
const STEP = 2;

/** Pinch, drag and double tap, with buttons for those who cannot pinch. */
export function Zoomable({ children }: PropsWithChildren): ReactNode {
  const bottom = useSafeAreaInsets().bottom + space.md;
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const moveTo = (x: number, y: number): void => {
    'worklet';
    const slackX = (frame.get().width * (scale.get() - 1)) / 2;
    const slackY = (frame.get().height * (scale.get() - 1)) / 2;
    translateX.set(clamp(x, -slackX, slackX));
    translateY.set(clamp(y, -slackY, slackY));
  };
  const zoomBy = (factor: number): void => {
    'worklet';
    const change = clamp(scale.get() * factor, 1, MAX_SCALE) / scale.get();
    scale.set(scale.get() * change);
    moveTo(translateX.get() * change, translateY.get() * change);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoomBy(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      moveTo(translateX.get() + changeX, translateY.get() + changeY),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoomBy(scale.get() > 1 ? 0 : STEP)),
  );

  return (
    <View style={styles.frame} onLayout={(event) => frame.set(event.nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View
            style={[styles.content, { transform: [{ translateX }, { translateY }, { scale }] }]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Card isFlush style={[styles.buttons, { bottom }]}>
        <IconButton icon="minus" label="Zoom out" onPress={() => scheduleOnUI(zoomBy, 1 / STEP)} />
        <IconButton icon="plus" label="Zoom in" onPress={() => scheduleOnUI(zoomBy, STEP)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    boxShadow: FLOATING_SHADOW,
  },
});
