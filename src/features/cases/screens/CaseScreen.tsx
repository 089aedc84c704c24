import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CaseHeader } from '../components/detail/CaseHeader';
import { CASE_TABS, CaseTabBar, type CaseTabBarProps } from '../components/detail/CaseTabBar';

export function CaseScreen(): ReactNode {
  const animationEnabled = !useReducedMotion();
  return (
    <>
      <CaseHeader />
      <TopTabs
        backBehavior="none"
        tabBar={(props: CaseTabBarProps) => <CaseTabBar {...props} />}
        screenOptions={{ lazy: true, animationEnabled }}
      >
        {CASE_TABS.map(({ name }) => (
          <TopTabs.Screen key={name} name={name} />
        ))}
      </TopTabs>
    </>
  );
}
