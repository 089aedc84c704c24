import type { Message } from '@/core/models/Message';

import type { Services } from '../Services';

export function findMessage({ storage }: Services, id: string): Promise<Message | null> {
  return storage.read((records) => records.messages.find(id));
}
