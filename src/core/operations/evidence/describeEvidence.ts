import type { Evidence } from '@/core/models/Evidence';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

/** Changes what the user says about an item. Its content and the time it was added never change. */
export function describeEvidence(
  { storage }: Services,
  id: string,
  { kind, caption, date }: Pick<Evidence, 'kind' | 'caption' | 'date'>,
): Promise<void> {
  return storage.write(async (records) => {
    const item = await records.evidence.update(id, { kind, caption, date });
    await touchCase(records, item.caseId);
  });
}
