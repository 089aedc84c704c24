import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { Day, Instant, TimeOfDay } from '@/core/models/fields';

export function nowInstant(): Instant {
  return new Date().toISOString();
}

/** The calendar day that a moment falls on, where the phone is. */
export function dayOf(moment: Date | Instant): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function timeOf(moment: Date | Instant): TimeOfDay {
  return lightFormat(moment, 'HH:mm');
}

export function today(): Day {
  return dayOf(new Date());
}

/** The moment at which the phone's clock shows this time on this day. */
export function momentOn(day: Day, time: TimeOfDay): Date {
  return new Date(`${day}T${time}:00`);
}

/** Stands for a whole day. Unlike midnight, noon is never skipped by daylight saving. */
export function noonOn(day: Day): Date {
  return momentOn(day, '12:00');
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(addDays(noonOn(day), days));
}

/** Ends on the month's last day when that month is too short. */
export function plusMonths(day: Day, months: number): Day {
  return dayOf(addMonths(noonOn(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(noonOn(to), noonOn(from));
}

export function hasDayEnded(day: Day, now: Date): boolean {
  return day < dayOf(now);
}
