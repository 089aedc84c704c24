import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { ButtonRow } from '../controls/ButtonRow';

import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A top bar over a scrolling column of readable width, clear of the system's bars and keyboard. */
export function Screen({ footer, children, ...topBar }: Props): ReactNode {
  const backgroundColor = usePalette().background;
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <TopBar {...topBar} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
        style={{ backgroundColor, paddingBottom: bottom }}
      >
        {footer && (
          <View style={styles.column}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readable,
    padding: space.md,
    paddingTop: space.sm,
  },
  content: { flexGrow: 1, gap: space.md },
});
