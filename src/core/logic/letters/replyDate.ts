import type { Day } from '@/core/models/fields';

import { plusDays } from '../dates/days';

const DAYS_TO_REPLY = 14;

export function replyDateFrom(day: Day): Day {
  return plusDays(day, DAYS_TO_REPLY);
}

/** The date in the letter, unless it cannot be the one that a letter sent on that day gave. */
export function likelyReplyDate(dateInLetter: Day, sentOn: Day): Day {
  const latest = replyDateFrom(sentOn);
  return dateInLetter > sentOn && dateInLetter <= latest ? dateInLetter : latest;
}
