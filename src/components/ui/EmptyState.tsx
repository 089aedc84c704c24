import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { space } from '@/theme/scales';

import { Drawing } from './Drawing';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  /** For one that has the whole screen to itself. */
  isLarge?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isLarge = false, children }: Props): ReactNode {
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.state}>
      {icon && !isShort && <Drawing icon={icon} size={isLarge ? 136 : 92} />}
      <Text variant={isLarge ? 'title' : 'heading'} role="heading" style={styles.title}>
        {title}
      </Text>
      <Text ink="muted" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
  title: { textAlign: 'center', marginTop: space.sm },
  message: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md, marginBottom: space.xxl },
});
