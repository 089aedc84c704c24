import type { Records } from '@/core/interfaces/Storage';
import type { CaseStatus } from '@/core/models/Case';

import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

/** Sets the status and logs the change, inside the caller's transaction. */
export async function writeStatus(
  services: Services,
  records: Records,
  caseId: string,
  status: CaseStatus,
): Promise<void> {
  const before = await records.cases.get(caseId);
  if (before.status === status) return;
  await records.cases.update(caseId, { status });
  const text = `Status changed: ${before.status} → ${status}`;
  await logEvent(services, records, { caseId, type: 'statusChanged', text });
}

export async function changeStatus(
  services: Services,
  caseId: string,
  status: CaseStatus,
  { finishReminders }: { finishReminders: boolean },
): Promise<void> {
  await services.storage.write(async (records) => {
    await writeStatus(services, records, caseId, status);
    if (!finishReminders) return;
    for (const reminder of await records.reminders.ofCase(caseId)) {
      await records.reminders.update(reminder.id, { done: true });
    }
  });
  await reconcileNotifications(services);
}
