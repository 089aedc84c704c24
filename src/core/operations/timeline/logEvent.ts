import type { Records } from '@/core/interfaces/Storage';
import { nowInstant } from '@/core/logic/dates/days';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

type NewEvent = Pick<TimelineEvent, 'caseId' | 'type' | 'text'> &
  Partial<Pick<TimelineEvent, 'date' | 'refId'>>;

/** Adds an event inside the transaction of the change that it tells of, and touches the case. */
export async function logEvent(
  { device }: Services,
  records: Records,
  { date = null, refId = null, ...event }: NewEvent,
): Promise<void> {
  const id = device.crypto.randomId();
  await records.events.insert({ ...event, id, at: nowInstant(), date, refId });
  await touchCase(records, event.caseId);
}
