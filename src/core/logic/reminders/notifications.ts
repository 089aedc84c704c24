import type { PlannedNotification } from '@/core/interfaces/Notifications';
import type { Case } from '@/core/models/Case';
import type { Reminder } from '@/core/models/Reminder';

import { joinFacts } from '../text/wording';

// iOS keeps only 64 scheduled notifications an app.
const MAX_SCHEDULED = 60;

export const MUST_BE_IN_FUTURE = 'Choose a time that is still to come.';

export function hasFired({ fireAt }: Pick<Reminder, 'fireAt'>, now: Date): boolean {
  return new Date(fireAt) <= now;
}

/** Android can deliver an hour late, so one that is due and that the system still holds stays. */
export function remindersToSchedule(
  soonestFirst: readonly Reminder[],
  held: readonly PlannedNotification[],
  now: Date,
): Reminder[] {
  return soonestFirst
    .filter((reminder) => !reminder.done)
    .filter((reminder) => !hasFired(reminder, now) || held.some(({ id }) => id === reminder.id))
    .slice(0, MAX_SCHEDULED);
}

export function notificationFor(
  { id, caseId, label, fireAt }: Reminder,
  claim: Case,
  isLockOn: boolean,
): PlannedNotification {
  const text = isLockOn
    ? { title: 'Claimfolio reminder', body: 'Open the app to see what is due.' }
    : { title: label, body: joinFacts(claim.title, claim.company) };
  return { id, caseId, fireAt, ...text };
}

export function isSameNotification(a: PlannedNotification, b: PlannedNotification): boolean {
  return a.id === b.id && a.fireAt === b.fireAt && a.title === b.title && a.body === b.body;
}
