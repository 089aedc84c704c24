import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/palette';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Text } from './Text';

export function Pill({ label, hue }: { label: string; hue: Hue }): ReactNode {
  const backgroundColor = usePalette().tint[hue];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="smallStrong" ink={hue}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: corner.pill,
    paddingHorizontal: space.inner,
    paddingVertical: space.xs,
  },
});
