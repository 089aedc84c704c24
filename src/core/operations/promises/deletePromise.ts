import type { SupportPromise } from '@/core/models/SupportPromise';

import { touchCase } from '../cases/touchCase';
import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';

/** The promise's reminders go with it. */
export async function deletePromise(services: Services, promise: SupportPromise): Promise<void> {
  await services.storage.write(async (records) => {
    await records.promises.remove(promise.id);
    await touchCase(records, promise.caseId);
  });
  await reconcileNotifications(services);
}
