import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';

const PAPER = PALETTES.light;
const FOLDER = 'M4 58q0-10 10-10h30q4 0 7 3l8 8h57q10 0 10 10v47q0 10-10 10H14q-10 0-10-10z';

/** The app's folder with a sheet in it, marked with what it is waiting for. */
export function Drawing({ icon, size }: { icon: IconName; size: number }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 130 130">
        <G transform="rotate(-7 62 44)">
          <Rect
            x={26}
            y={5}
            width={72}
            height={80}
            rx={9}
            fill={PAPER.card}
            stroke={PAPER.divider}
          />
          <Rect x={40} y={22} width={44} height={5} rx={2.5} fill={PAPER.divider} />
          <Rect x={40} y={35} width={32} height={5} rx={2.5} fill={PAPER.divider} />
        </G>
        <Path d={FOLDER} fill={palette.accent} />
      </Svg>
      <View style={styles.folderFront}>
        <Icon name={icon} ink="onAccent" size={size / 3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  folderFront: {
    position: 'absolute',
    top: '45%',
    bottom: '3%',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
