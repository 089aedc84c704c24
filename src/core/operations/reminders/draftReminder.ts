import { offeredTime, type ReminderOffer } from '@/core/logic/reminders/offers';
import type { Reminder } from '@/core/models/Reminder';

import type { Services } from '../Services';

import type { ReminderDraft } from './saveReminder';

function isAboutSameThing(reminder: Reminder, offer: ReminderOffer): boolean {
  if (offer.promiseId) return reminder.promiseId === offer.promiseId;
  return reminder.label === offer.label || reminder.label === offer.formerLabel;
}

/** Turns an offer into a reminder to save. It moves one that is already set for the same thing. */
export function draftReminder(
  { storage }: Services,
  offer: ReminderOffer,
): Promise<ReminderDraft | null> {
  const { caseId, promiseId, kind, label } = offer;
  return storage.read(async (records) => {
    const { defaultReminderTime } = await records.settings.get();
    const time = offeredTime(offer, defaultReminderTime, new Date());
    if (!time) return null;

    const reminders = await records.reminders.ofCase(caseId);
    const former = reminders.find(
      (reminder) => !reminder.done && isAboutSameThing(reminder, offer),
    );
    return { id: former?.id ?? null, caseId, promiseId, kind, label, fireAt: time.toISOString() };
  });
}
