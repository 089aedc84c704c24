import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import type { Emblem } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props extends Emblem {
  text: string;
  isBusy?: boolean;
  /** A button at the end of the line. */
  children?: ReactNode;
}

export function Banner({ icon, hue, text, isBusy = false, children }: Props): ReactNode {
  const backgroundColor = usePalette().tint[hue];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {isBusy ? <Spinner label="Working" ink={hue} /> : <Icon name={icon} ink={hue} />}
      <Text ink={hue} aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: corner.field,
  },
  text: { flex: 1, padding: space.sm },
});
