import type { Day } from '@/core/models/fields';
import type { SupportPromise } from '@/core/models/SupportPromise';

import { hasDayEnded } from '../dates/days';

/** A promise's state as it is shown. "Overdue" is never stored: only the user calls one broken. */
export type PromiseStanding = SupportPromise['state'] | 'overdue';

export const STANDING_LABELS: Record<PromiseStanding, string> = {
  pending: 'Pending',
  overdue: 'Overdue',
  kept: 'Kept',
  broken: 'Broken',
};

export function standingOf(
  { state, dueOn }: Pick<SupportPromise, 'state' | 'dueOn'>,
  now: Date,
): PromiseStanding {
  const isOverdue = state === 'pending' && dueOn !== null && hasDayEnded(dueOn, now);
  return isOverdue ? 'overdue' : state;
}

export function dueDateProblem(promisedOn: Day, dueOn: Day | null): string | null {
  return dueOn && dueOn < promisedOn ? 'The due date cannot be before the promise was made.' : null;
}
