import { inChronologicalOrder } from '@/core/logic/timeline';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

import type { Services } from '../Services';

export async function listTimeline(
  { storage }: Services,
  caseId: string,
): Promise<TimelineEvent[]> {
  return inChronologicalOrder(await storage.read((records) => records.events.ofCase(caseId)));
}
