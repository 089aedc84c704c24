import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { NoticeBar } from '@/components/overlays/NoticeBar';
import { QuestionDialog } from '@/components/overlays/QuestionDialog';
import { useUi } from '@/hooks/useRuntime';

/** Draws sheets, dialogs and notices over the screens. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isCovered = useUi((state) => state.openOverlays > 0);
  return (
    <>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <QuestionDialog />
      </Portal.Host>
      <NoticeBar />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
