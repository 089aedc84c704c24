import { formatNearMoment } from '@/core/logic/dates/formatDate';
import type { ReminderOffer } from '@/core/logic/reminders/offers';
import { draftReminder } from '@/core/operations/reminders/draftReminder';
import { getNotificationPermission } from '@/core/operations/reminders/notificationPermission';
import { saveReminder, type ReminderDraft } from '@/core/operations/reminders/saveReminder';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useServices } from '@/hooks/useRuntime';
import type { Question } from '@/store/appStore';

function questionAbout({ id, label }: ReminderDraft, when: string): Question {
  const message = `${label}\n\nClaimfolio can remind you ${when}.`;
  return id
    ? { title: 'Move the reminder?', message, yes: 'Move it', no: 'Leave it' }
    : { title: 'Set a reminder?', message, yes: 'Remind me', no: 'No thanks' };
}

/** Offers a reminder and saves it if it is wanted. Without `ask` it is saved straight away. */
export function useOfferReminder({ ask = true }: { ask?: boolean } = {}): (
  offer: ReminderOffer | null,
) => void {
  const services = useServices();
  const { confirm, succeed } = useFeedback();

  return useAction('The reminder could not be set.', async (offer: ReminderOffer | null) => {
    const draft = offer && (await draftReminder(services, offer));
    if (!draft) return;
    const when = formatNearMoment(draft.fireAt, new Date());
    if (ask && !(await confirm(questionAbout(draft, when)))) return;

    const outcome = await saveReminder(services, draft);
    if (outcome.status === 'refused') return outcome;
    const isAllowed = (await getNotificationPermission(services)) === 'granted';
    succeed(
      isAllowed ? `You will be reminded ${when}.` : 'Reminder saved, but notifications are off.',
    );
  }).run;
}
