import { refuse, type Refusal } from '@/core/logic/refusal';
import { hasFired, MUST_BE_IN_FUTURE } from '@/core/logic/reminders/notifications';
import type { Reminder } from '@/core/models/Reminder';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

import { askForNotifications } from './notificationPermission';

export interface ReminderDraft extends Omit<Reminder, 'id' | 'notificationId' | 'done'> {
  /** Null for a new reminder. */
  id: string | null;
}

/** The reminder is saved whatever becomes of its notification. */
export async function saveReminder(
  services: Services,
  { id: existingId, ...fields }: ReminderDraft,
): Promise<{ status: 'saved' } | Refusal> {
  if (hasFired(fields, new Date())) return refuse(MUST_BE_IN_FUTURE);

  const { caseId, label } = fields;
  await services.storage.write(async (records) => {
    if (existingId) {
      await records.reminders.update(existingId, { ...fields, done: false });
      return touchCase(records, caseId);
    }
    const id = services.device.crypto.randomId();
    await records.reminders.insert({ ...fields, id, notificationId: null, done: false });
    const text = `Reminder created: ${label}`;
    return logEvent(services, records, { caseId, type: 'reminderCreated', text, refId: id });
  });

  await askForNotifications(services).catch(services.device.system.logFault);
  return { status: 'saved' };
}
