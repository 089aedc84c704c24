import { isActive } from '@/core/models/Case';
import type { CaseSummary } from '@/core/models/CaseSummary';
import type { Day } from '@/core/models/fields';

import { dayOf, daysBetween } from '../dates/days';
import { formatNearDay } from '../dates/formatDate';
import { countOf, shorten } from '../text/wording';

export interface Due {
  what: 'Deadline' | 'Promise' | 'Reminder';
  /** The last moment at which it is not overdue, in milliseconds. */
  until: number;
  label: string | null;
}

function dueAtEndOf(day: Day, what: Due['what']): Due {
  return { what, until: Date.parse(`${day}T23:59:59.999`), label: null };
}

export function nextDue(summary: CaseSummary): Due | null {
  const { status, deadline, promiseDueOn, reminderAt, reminderLabel } = summary;
  const candidates: Due[] = [];
  if (reminderAt) {
    candidates.push({ what: 'Reminder', until: Date.parse(reminderAt), label: reminderLabel });
  }
  if (isActive(status) && deadline) candidates.push(dueAtEndOf(deadline, 'Deadline'));
  if (isActive(status) && promiseDueOn) candidates.push(dueAtEndOf(promiseDueOn, 'Promise'));
  return candidates.sort(soonestFirst)[0] ?? null;
}

/** Nothing due sorts last. */
export function soonestFirst(a: Due | null, b: Due | null): number {
  return (a?.until ?? Number.MAX_VALUE) - (b?.until ?? Number.MAX_VALUE);
}

export function isOverdue(due: Due, now: Date): boolean {
  return now.getTime() > due.until;
}

function describeWhen(due: Due, now: Date): string {
  const day = dayOf(new Date(due.until));
  if (isOverdue(due, now)) {
    const daysLate = daysBetween(day, dayOf(now));
    return daysLate === 0 ? 'overdue' : `${countOf(daysLate, 'day')} overdue`;
  }
  return due.what === 'Promise' ? `due ${formatNearDay(day, now)}` : formatNearDay(day, now);
}

/** "Promise 3 days overdue", "Reminder tomorrow: Call them again" */
export function describeDue(due: Due, now: Date): string {
  const headline = `${due.what} ${describeWhen(due, now)}`;
  return due.label ? `${headline}: ${shorten(due.label, 40)}` : headline;
}
