import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

export function Meter({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.inset }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: corner.round },
});
