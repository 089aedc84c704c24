import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { PAPER_THEMES } from './libraryThemes';

export function Themed({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'light' ? PAPER_THEMES.light : PAPER_THEMES.dark;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
