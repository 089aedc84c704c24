import { refuse, type Refusal } from '@/core/logic/refusal';
import { textProblem } from '@/core/models/fields';
import { messageSchema, TEMPLATE_NAMES, type Message } from '@/core/models/Message';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

/** Stores the message's text. Its event is logged the first time only. */
export async function saveMessage(
  services: Services,
  message: Message,
): Promise<{ status: 'saved' } | Refusal> {
  const { id, caseId, templateId, body } = message;
  const problem = textProblem(messageSchema.shape.body, body);
  if (problem) return refuse(problem);

  return services.storage.write(async (records) => {
    const stored = await records.messages.find(id);
    if (stored?.body === body) return { status: 'saved' };
    if (stored?.sentOn) return refuse('A message that was sent cannot be changed.');

    if (stored) {
      await records.messages.update(id, { body });
      await touchCase(records, caseId);
    } else {
      await records.messages.insert(message);
      const text = `Message generated: ${TEMPLATE_NAMES[templateId]}`;
      await logEvent(services, records, { caseId, type: 'messageGenerated', text, refId: id });
    }
    return { status: 'saved' };
  });
}
