import type { TimelineEvent } from '@/core/models/TimelineEvent';

import { dayOf } from './dates/days';
import { earliestFirst } from './dates/earliestFirst';

/** By the day each event happened. Within a day, events keep the order in which they were given. */
export function inChronologicalOrder(events: readonly TimelineEvent[]): TimelineEvent[] {
  return earliestFirst(events, (event) => event.date ?? dayOf(event.at));
}
