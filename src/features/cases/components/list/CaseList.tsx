import { useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUi } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { routes } from '@/navigation/routes';

import { useCaseList } from '../../hooks/useCaseList';
import { useOpenFromList } from '../../hooks/useOpenFromList';

import { CaseCard } from './CaseCard';
import { CaseFilters } from './CaseFilters';
import { MoneySummary } from './MoneySummary';
import { NoCasesYet } from './NoCasesYet';

export function CaseList(): ReactNode {
  const filter = useUi((state) => state.caseFilter);
  const { shown, hasNoCases, totals, searched } = useCaseList(filter);
  const { id: openId } = useGlobalSearchParams();
  const { isSplit } = useWindowLayout();
  const open = useOpenFromList();
  if (hasNoCases) return <NoCasesYet />;

  return (
    <>
      <CardList
        items={shown}
        header={
          <>
            <MoneySummary totals={totals} />
            <CaseFilters />
          </>
        }
        renderItem={(listed) => (
          <CaseCard
            listed={listed}
            query={searched}
            isOpen={isSplit && listed.id === openId}
            onPress={() => open(routes.case(listed.id))}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No cases match"
            message="Try fewer words, or another status."
          />
        }
      />
      {shown && <FloatingButton label="New case" onPress={() => open(routes.newCase())} />}
    </>
  );
}
