import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { routes } from '@/navigation/routes';

import { PromiseCard } from '../components/PromiseCard';

export function PromisesTab(): ReactNode {
  const { claim, promises } = useCurrentCase();
  return (
    <>
      <CardList
        items={promises}
        renderItem={(promise) => <PromiseCard promise={promise} />}
        empty={
          <EmptyState
            icon="handshake-outline"
            title="No promises yet"
            message="When support promises something, note who, what and by when."
          />
        }
      />
      <FloatingButton
        label="Add promise"
        word="Promise"
        onPress={() => router.navigate(routes.promise(claim.id))}
      />
    </>
  );
}
