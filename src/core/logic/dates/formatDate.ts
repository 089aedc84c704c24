import { format } from 'date-fns/format';

import type { Day, Instant } from '@/core/models/fields';

import { dayOf, daysBetween, noonOn, timeOf } from './days';

/** "4 Jan 2027" */
export function formatDay(day: Day): string {
  return format(noonOn(day), 'd MMM yyyy');
}

/** "4 January 2027" */
export function formatLongDay(day: Day): string {
  return format(noonOn(day), 'd MMMM yyyy');
}

/** "4 Jan", with the year only when it is not this one. */
export function formatShortDay(day: Day, now: Date): string {
  const date = noonOn(day);
  return date.getFullYear() === now.getFullYear() ? format(date, 'd MMM') : formatDay(day);
}

/** "today", "tomorrow" or "4 Jan" */
export function formatNearDay(day: Day, now: Date): string {
  const daysAway = daysBetween(dayOf(now), day);
  if (daysAway === 0) return 'today';
  return daysAway === 1 ? 'tomorrow' : formatShortDay(day, now);
}

/** "4 Jan, 18:04" */
export function formatMoment(instant: Instant, now: Date): string {
  return `${formatShortDay(dayOf(instant), now)}, ${timeOf(instant)}`;
}

/** For use in a sentence: "tomorrow at 09:00", "on 4 Jan at 09:00" */
export function formatNearMoment(instant: Instant, now: Date): string {
  const day = dayOf(instant);
  const isNamedByDate = daysBetween(dayOf(now), day) > 1;
  return `${isNamedByDate ? 'on ' : ''}${formatNearDay(day, now)} at ${timeOf(instant)}`;
}
