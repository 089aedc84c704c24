import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useUi } from '@/hooks/useRuntime';
import { corner, size, space } from '@/theme/scales';

const BASE_MILLISECONDS = 2500;
const MILLISECONDS_A_CHARACTER = 80;

/** Shows the latest notice for as long as it takes to read, above the buttons and the keyboard. */
export function NoticeBar(): ReactNode {
  const notice = useUi((state) => state.notice);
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
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Hide this notice"
      wrapperStyle={[styles.place, { bottom: keyboardHeight + size.floatingButton + space.md }]}
      style={styles.bar}
    >
      {notice.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: size.readable },
  bar: { marginHorizontal: space.md, borderRadius: corner.field },
});
