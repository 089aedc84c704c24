import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

export const CASE_TABS = [
  { name: 'index', title: 'Evidence' },
  { name: 'timeline', title: 'Timeline' },
  { name: 'promises', title: 'Promises' },
  { name: 'reminders', title: 'Reminders' },
  { name: 'messages', title: 'Messages' },
];

export interface CaseTabBarProps {
  state: { index: number };
  navigation: { navigate(name: string): void };
}

/** Tabs share the width where they fit, and scroll where they do not. No title is ever cut. */
export function CaseTabBar({ state, navigation }: CaseTabBarProps): ReactNode {
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<number, number>());
  useEffect(() => {
    const offset = offsets.current.get(state.index) ?? 0;
    scroller.current?.scrollTo({ x: Math.max(0, offset - space.xxl), animated: false });
  }, [state.index]);

  return (
    <View role="tablist" style={[styles.bar, { borderColor: palette.divider }]}>
      <ScrollView ref={scroller} horizontal persistentScrollbar contentContainerStyle={styles.tabs}>
        {CASE_TABS.map(({ name, title }, index) => {
          const isOpen = index === state.index;
          return (
            <View
              key={name}
              onLayout={(event) => offsets.current.set(index, event.nativeEvent.layout.x)}
              style={[styles.tab, isOpen && { borderColor: palette.accent }]}
            >
              <Tappable role="tab" aria-selected={isOpen} onPress={() => navigation.navigate(name)}>
                <Text variant="smallStrong" ink={isOpen ? 'accent' : 'muted'} style={styles.title}>
                  {title}
                </Text>
              </Tappable>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, borderBottomWidth: 3, borderColor: 'transparent' },
  title: { textAlign: 'center', paddingHorizontal: space.xs },
});
