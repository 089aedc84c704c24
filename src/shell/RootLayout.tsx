import { ThemeProvider } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseListScreen } from '@/features/cases/screens/CaseListScreen';
import { useIncomingShares } from '@/features/inbox/hooks/useIncomingShares';
import { useNotificationTaps } from '@/features/reminders/hooks/useNotificationTaps';
import { useUi } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ScreenStack } from '@/navigation/ScreenStack';
import { NAVIGATOR_THEMES } from '@/theme/libraryThemes';
import { size } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { useKeepCurrent } from './useKeepCurrent';

/** The stack keeps its place in the tree when the list appears beside it, so rotating loses nothing. */
export function RootLayout(): ReactNode {
  const { background: backgroundColor, divider: borderColor } = usePalette();
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const { isSplit } = useWindowLayout();
  // The inbox has a list of cases of its own.
  const isChoosingCase = useUi((state) => state.delivery !== null);
  const navigatorTheme = useTheme().dark ? NAVIGATOR_THEMES.dark : NAVIGATOR_THEMES.light;
  useKeepCurrent();
  useNotificationTaps();
  useIncomingShares();

  return (
    <View style={[styles.panes, { backgroundColor, paddingLeft, paddingRight }]}>
      {isSplit && !isChoosingCase && (
        <View style={[styles.list, { borderColor }]}>
          <CaseListScreen />
        </View>
      )}
      <View style={styles.stack}>
        <ThemeProvider value={navigatorTheme}>
          <ScreenStack />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.listPane, borderEndWidth: 1 },
  stack: { flex: 1 },
});
