import type { Day } from '@/core/models/fields';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

import { dayOf } from './dates/days';

function dayOfEvent(event: TimelineEvent): Day {
  return event.date ?? dayOf(event.at);
}

/** By the day each event happened, and within a day by when it was written. */
export function inChronologicalOrder(events: readonly TimelineEvent[]): TimelineEvent[] {
  return events
    .map((event) => ({ event, key: `${dayOfEvent(event)} ${event.at}` }))
    .sort((a, b) => a.key.localeCompare(b.key))
    .map(({ event }) => event);
}
