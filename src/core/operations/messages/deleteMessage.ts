import type { Message } from '@/core/models/Message';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

export function deleteMessage({ storage }: Services, message: Message): Promise<void> {
  return storage.write(async (records) => {
    await records.messages.remove(message.id);
    await touchCase(records, message.caseId);
  });
}
