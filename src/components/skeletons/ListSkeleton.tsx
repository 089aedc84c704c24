import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Card } from '../ui/Card';

const LINE_WIDTHS = ['70%', '50%', '60%'] as const;

export function ListSkeleton(): ReactNode {
  const backgroundColor = usePalette().divider;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {LINE_WIDTHS.map((width) => (
        <Card key={width}>
          <View style={[styles.line, { backgroundColor, width }]} />
          <View style={[styles.line, styles.short, { backgroundColor }]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.md },
  line: { height: space.md, marginVertical: space.xs, borderRadius: corner.round },
  short: { width: '35%' },
});
