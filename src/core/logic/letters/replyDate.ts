import type { Day } from '@/core/models/fields';

import { hasDayEnded, plusDays } from '../dates/days';
import { formatShortDay } from '../dates/formatDate';

const DAYS_TO_REPLY = 14;

export function replyDateFrom(day: Day): Day {
  return plusDays(day, DAYS_TO_REPLY);
}

/** The date in the letter, unless it cannot be the one that a letter sent on that day gave. */
export function likelyReplyDate(dateInLetter: Day, sentOn: Day): Day {
  const latest = replyDateFrom(sentOn);
  return dateInLetter > sentOn && dateInLetter <= latest ? dateInLetter : latest;
}

/** "Sent 15 Dec · reply due by 29 Dec" */
export function describeSending(
  { sentOn, replyBy }: { sentOn: Day; replyBy: Day },
  now: Date,
): string {
  const due = hasDayEnded(replyBy, now) ? 'was due' : 'due';
  return `Sent ${formatShortDay(sentOn, now)} · reply ${due} by ${formatShortDay(replyBy, now)}`;
}
