import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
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
  const { hasLargeText } = useWindowLayout();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.line}>
        {isBusy ? <Spinner label="Working" ink={hue} /> : <Icon name={icon} ink={hue} />}
        <Text ink={hue} style={styles.text}>
          {text}
        </Text>
        {!hasLargeText && children}
      </View>
      {hasLargeText && children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: corner.field },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
  text: { flex: 1, padding: space.sm },
});
