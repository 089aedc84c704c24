import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GoneScreen } from '@/components/layout/GoneScreen';
import { TopBar } from '@/components/layout/TopBar';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { openCase } from '@/core/operations/cases/openCase';
import { CurrentCaseContext } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { ScreenStack } from '@/navigation/ScreenStack';

/** Loads the case for every screen under it. */
export function CaseLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useQuery(openCase, id);

  if (opened === null) return <GoneScreen thing="case" />;
  if (opened === undefined) {
    return (
      <>
        <TopBar />
        <ListSkeleton />
      </>
    );
  }
  return (
    <CurrentCaseContext value={opened}>
      <ScreenStack />
    </CurrentCaseContext>
  );
}
