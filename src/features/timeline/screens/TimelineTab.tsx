import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { listTimeline } from '@/core/operations/timeline/listTimeline';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { routes } from '@/navigation/routes';

import { EventRow } from '../components/EventRow';

export function TimelineTab(): ReactNode {
  const caseId = useCurrentCase().claim.id;
  const events = useQuery(listTimeline, caseId);
  return (
    <>
      <CardList
        items={events}
        renderItem={(event) => <EventRow event={event} isLast={event === events?.at(-1)} />}
      />
      <FloatingButton
        label="Add note"
        word="Note"
        onPress={() => router.navigate(routes.note(caseId))}
      />
    </>
  );
}
