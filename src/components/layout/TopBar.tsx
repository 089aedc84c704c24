import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/navigation/routes';
import { space } from '@/theme/scales';

import { IconButton } from '../controls/IconButton';
import { Text } from '../ui/Text';

export interface TopBarProps {
  title?: string;
  exit?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

export function TopBar({ title, exit = 'back', actions }: TopBarProps): ReactNode {
  const marginTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.bar, { marginTop }]}>
      {exit === 'back' && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
      {exit === 'close' && <IconButton icon="close" label="Close" onPress={goBack} />}
      <View style={styles.title}>
        {title && (
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, paddingHorizontal: space.sm },
});
