import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { routes } from '@/navigation/routes';

import { NotificationsOff } from '../components/NotificationsOff';
import { ReminderCard } from '../components/ReminderCard';

export function RemindersTab(): ReactNode {
  const { claim, reminders } = useCurrentCase();
  const pending = reminders.filter((reminder) => !reminder.done);
  const done = reminders.filter((reminder) => reminder.done);

  return (
    <>
      <CardList
        items={[...pending, ...done]}
        header={pending.length > 0 && <NotificationsOff />}
        renderItem={(reminder) => <ReminderCard reminder={reminder} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="No reminders yet"
            message="Get a nudge before a trial ends, a deadline passes or a promise falls due."
          />
        }
      />
      <FloatingButton
        label="Add reminder"
        word="Reminder"
        onPress={() => router.navigate(routes.reminder(claim.id))}
      />
    </>
  );
}
