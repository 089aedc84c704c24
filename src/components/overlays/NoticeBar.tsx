import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUi } from '@/hooks/useRuntime';
import { corner, size, space } from '@/theme/scales';

const BASE_MILLISECONDS = 2500;
const MILLISECONDS_A_CHARACTER = 80;

/** Shows the latest notice for as long as it takes to read, clear of buttons, sheets and keyboard. */
export function NoticeBar(): ReactNode {
  // Under the lock it would be read aloud, and be gone before anyone saw it.
  const notice = useUi((state) => (state.isLocked ? null : state.notice));
  const isSheetOpen = useUi((state) => state.openOverlays > 0);
  const { fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const dismiss = useUi((state) => state.dismissNotice);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const readingTime = BASE_MILLISECONDS + notice.text.length * MILLISECONDS_A_CHARACTER;
    const timer = setTimeout(dismiss, readingTime);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  if (!notice) return null;
  const place: ViewStyle = isSheetOpen
    ? { top, bottom: 'auto' }
    : { bottom: keyboardHeight + size.floatingButton * fontScale + space.md };
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Hide this notice"
      wrapperStyle={[styles.wrapper, place]}
      style={styles.bar}
    >
      {notice.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: size.readable },
  bar: { marginHorizontal: space.md, borderRadius: corner.field },
});
