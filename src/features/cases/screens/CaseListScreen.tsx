import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/ui/Text';
import { routes } from '@/navigation/routes';
import { space } from '@/theme/scales';

import { CaseList } from '../components/list/CaseList';
import { useOpenFromList } from '../hooks/useOpenFromList';

export function CaseListScreen(): ReactNode {
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const open = useOpenFromList();

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <View style={styles.top}>
        <Text variant="display" role="heading">
          Cases
        </Text>
        <IconButton icon="cog-outline" label="Settings" onPress={() => open(routes.settings)} />
      </View>
      <CaseList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
});
