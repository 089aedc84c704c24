import { hasDayEnded } from '@/core/logic/dates/days';

import type { Services } from '../Services';

/** Whether an unsent letter's reply date has passed, or money has moved since it was written. */
export function isDraftOutdated({ storage }: Services, id: string): Promise<boolean> {
  return storage.read(async (records) => {
    const message = await records.messages.find(id);
    if (!message || message.sentOn) return false;
    if (hasDayEnded(message.replyBy, new Date())) return true;

    const events = await records.events.ofCase(message.caseId);
    return events
      .filter(({ at }) => at > message.createdAt)
      .some(({ type }) => type === 'chargeRecorded' || type === 'refundRecorded');
  });
}
