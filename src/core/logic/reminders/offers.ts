import type { Case, CaseType } from '@/core/models/Case';
import type { Day, TimeOfDay } from '@/core/models/fields';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';
import { MAX_LABEL_LENGTH, type Reminder, type ReminderKind } from '@/core/models/Reminder';
import type { SupportPromise } from '@/core/models/SupportPromise';

import { momentOn, plusDays } from '../dates/days';
import { formatDay } from '../dates/formatDate';
import { shorten } from '../text/wording';

/** A reminder that the app suggests for something that is due on a day. */
export interface ReminderOffer extends Pick<Reminder, 'caseId' | 'promiseId' | 'kind' | 'label'> {
  dueOn: Day;
  daysAhead: number;
  /** The label of the reminder that this one would take the place of. */
  formerLabel?: string;
}

const DAYS_TO_ACT = 3;
const HOUR = 60 * 60 * 1000;

const DEADLINE_KINDS: Record<CaseType, ReminderKind> = {
  refund: 'refundDeadline',
  warranty: 'warrantyDeadline',
  cancellation: 'refundDeadline',
  freeTrial: 'trialEnd',
  delivery: 'refundDeadline',
  billing: 'billingDate',
  bankDispute: 'refundDeadline',
  supportFollowUp: 'custom',
  other: 'custom',
};

/** A few days ahead of a last day to act. */
export function lastDayOffer(claim: Case, dueOn: Day, label: string): ReminderOffer {
  const kind = DEADLINE_KINDS[claim.type];
  return { caseId: claim.id, promiseId: null, kind, label, dueOn, daysAhead: DAYS_TO_ACT };
}

function deadlineLabel(type: CaseType, deadline: Day): string {
  return `${type === 'freeTrial' ? 'Trial ends' : 'Deadline'} on ${formatDay(deadline)}`;
}

/** Null unless the deadline is new or has moved. */
export function deadlineOffer(claim: Case, before: Case | null): ReminderOffer | null {
  if (!claim.deadline || claim.deadline === before?.deadline) return null;
  return {
    ...lastDayOffer(claim, claim.deadline, deadlineLabel(claim.type, claim.deadline)),
    formerLabel: before?.deadline ? deadlineLabel(before.type, before.deadline) : undefined,
  };
}

/** Null unless the promise is pending, with a due date that is new or has moved. */
export function promiseOffer(
  promise: SupportPromise,
  before: SupportPromise | null,
): ReminderOffer | null {
  const { id, caseId, promiser, content, dueOn, state } = promise;
  if (!dueOn || dueOn === before?.dueOn || state !== 'pending') return null;
  const label = shorten(`${promiser} promised: ${content}`, MAX_LABEL_LENGTH);
  return { caseId, promiseId: id, kind: 'promiseDue', label, dueOn, daysAhead: 0 };
}

export function replyOffer({ caseId, templateId, replyBy }: Message): ReminderOffer {
  const label = `Reply due: ${TEMPLATE_NAMES[templateId]}`;
  return { caseId, promiseId: null, kind: 'custom', label, dueOn: replyBy, daysAhead: 0 };
}

/** The earliest fitting time that is still to come. Null once the due day is over. */
export function offeredTime(
  { dueOn, daysAhead }: Pick<ReminderOffer, 'dueOn' | 'daysAhead'>,
  usualTime: TimeOfDay,
  now: Date,
): Date | null {
  for (let ahead = daysAhead; ahead >= 0; ahead -= 1) {
    const moment = momentOn(plusDays(dueOn, -ahead), usualTime);
    if (moment > now) return moment;
  }
  const lastMinute = momentOn(dueOn, '23:59');
  if (lastMinute <= now) return null;
  return new Date(Math.min(now.getTime() + HOUR, lastMinute.getTime()));
}
