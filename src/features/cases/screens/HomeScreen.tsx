import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { CaseListScreen } from './CaseListScreen';

/** Where the list has a pane of its own, home is the space beside it. */
export function HomeScreen(): ReactNode {
  if (!useWindowLayout().isSplit) return <CaseListScreen />;
  return (
    <EmptyState
      title="Your case opens here"
      message="With its evidence, promises and next steps."
    />
  );
}
