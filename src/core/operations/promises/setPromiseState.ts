import type { SupportPromise } from '@/core/models/SupportPromise';

import { reconcileNotifications } from '../reminders/reconcileNotifications';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

const HEADLINES: Record<SupportPromise['state'], string> = {
  kept: 'Promise kept',
  broken: 'Promise broken',
  pending: 'Promise reopened',
};

/** A promise that is kept or broken needs no more reminding. */
export async function setPromiseState(
  services: Services,
  id: string,
  state: SupportPromise['state'],
): Promise<void> {
  await services.storage.write(async (records) => {
    const { caseId, content, state: stateBefore } = await records.promises.get(id);
    if (state === stateBefore) return;

    await records.promises.update(id, { state });
    const text = `${HEADLINES[state]}: ${content}`;
    await logEvent(services, records, { caseId, type: 'promiseStateChanged', text, refId: id });

    if (state === 'pending') return;
    for (const reminder of await records.reminders.ofCase(caseId)) {
      if (reminder.promiseId === id) await records.reminders.update(reminder.id, { done: true });
    }
  });
  await reconcileNotifications(services);
}
