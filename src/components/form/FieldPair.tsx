import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { space } from '@/theme/scales';

/** Two fields side by side, or one under the other where they would not fit. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { isNarrow } = useWindowLayout();
  const [first, second] = children;
  return (
    <View style={isNarrow ? styles.stacked : styles.paired}>
      <View style={!isNarrow && styles.half}>{first}</View>
      <View style={!isNarrow && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.md },
  paired: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
