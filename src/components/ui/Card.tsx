import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

interface Props {
  /** For content that runs to the card's edges, such as rows that can be tapped. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isFlush = false, style, children }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.card, !isFlush && styles.padded, { backgroundColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
});
