import type { Reminder } from '@/core/models/Reminder';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

import { reconcileNotifications } from './reconcileNotifications';

export async function deleteReminder(services: Services, reminder: Reminder): Promise<void> {
  await services.storage.write(async (records) => {
    await records.reminders.remove(reminder.id);
    await touchCase(records, reminder.caseId);
  });
  await reconcileNotifications(services);
}
