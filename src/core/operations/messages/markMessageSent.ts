import type { Day } from '@/core/models/fields';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';

import { writeStatus } from '../cases/changeStatus';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

/** Fixes the message's text, and sets an open case to waiting. */
export function markMessageSent(
  services: Services,
  id: string,
  dates: { sentOn: Day; replyBy: Day },
): Promise<Message> {
  return services.storage.write(async (records) => {
    const message = await records.messages.update(id, dates);
    const { caseId, templateId } = message;
    await logEvent(services, records, {
      caseId,
      type: 'messageSent',
      text: `Message sent: ${TEMPLATE_NAMES[templateId]}`,
      date: dates.sentOn,
      refId: id,
    });
    const claim = await records.cases.get(caseId);
    if (claim.status === 'open') await writeStatus(services, records, caseId, 'waiting');
    return message;
  });
}
