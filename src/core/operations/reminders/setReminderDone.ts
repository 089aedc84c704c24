import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

import { reconcileNotifications } from './reconcileNotifications';

export async function setReminderDone(
  services: Services,
  id: string,
  done: boolean,
): Promise<void> {
  await services.storage.write(async (records) => {
    const reminder = await records.reminders.update(id, { done });
    await touchCase(records, reminder.caseId);
  });
  await reconcileNotifications(services);
}
