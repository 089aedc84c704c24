import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/rows/Row';
import { Card } from '@/components/ui/Card';
import { IconTile, type Emblem } from '@/components/ui/IconTile';
import { formatMoment } from '@/core/logic/dates/formatDate';
import { hasFired } from '@/core/logic/reminders/notifications';
import { joinFacts } from '@/core/logic/text/wording';
import { REMINDER_KIND_LABELS, type Reminder } from '@/core/models/Reminder';
import { setReminderDone } from '@/core/operations/reminders/setReminderDone';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useNow, useServices } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

function standingOf(reminder: Reminder, now: Date): Emblem & { word: string | null } {
  if (reminder.done) return { word: 'Done', icon: 'bell-check-outline', hue: 'grey' };
  if (hasFired(reminder, now)) return { word: 'Overdue', icon: 'bell-alert-outline', hue: 'red' };
  return { word: null, icon: 'bell-outline', hue: 'amber' };
}

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { id, caseId, kind, label, fireAt, done } = reminder;
  const services = useServices();
  const { succeed } = useFeedback();
  const now = useNow();
  const { word, icon, hue } = standingOf(reminder, now);

  const toggle = useAction('The reminder could not be changed.', async () => {
    await setReminderDone(services, id, !done);
    succeed();
  });

  return (
    <Card isFlush>
      <Row
        isStrong
        title={label}
        ink={done ? 'muted' : 'text'}
        detail={joinFacts(word, formatMoment(fireAt, now), REMINDER_KIND_LABELS[kind])}
        detailInk={hue === 'red' ? 'red' : 'muted'}
        leading={<IconTile icon={icon} hue={hue} />}
        onPress={() => router.navigate(routes.reminder(caseId, id))}
        actions={
          <IconButton
            icon={done ? 'check-circle' : 'circle-outline'}
            ink={done ? 'accent' : 'muted'}
            label={`${done ? 'Mark not done' : 'Mark done'}: ${label}`}
            onPress={toggle.run}
          />
        }
      />
    </Card>
  );
}
