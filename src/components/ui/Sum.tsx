import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** An amount of money. It shrinks to fit, because a figure that wraps reads as another figure. */
export function Sum(
  props: Pick<ComponentProps<typeof Text>, 'variant' | 'ink' | 'children'>,
): ReactNode {
  return <Text {...props} numberOfLines={1} adjustsFontSizeToFit style={styles.sum} />;
}

const styles = StyleSheet.create({
  // With a fixed line height, iOS can find that no size fits and fall to its smallest.
  sum: { maxWidth: '100%', lineHeight: undefined },
});
