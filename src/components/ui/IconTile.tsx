import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/palette';
import { corner } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';

export interface Emblem {
  icon: IconName;
  hue: Hue;
}

export function IconTile({ icon, hue, size = 44 }: Emblem & { size?: number }): ReactNode {
  const backgroundColor = usePalette().tint[hue];
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon name={icon} ink={hue} size={size * 0.52} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.field },
});
