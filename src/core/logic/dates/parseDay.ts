import { parse } from 'date-fns/parse';

import type { Day } from '@/core/models/fields';

import { dayOf } from './days';

export const YEARS = { first: 1990, last: 2099 };

const WITH_MONTH_NAME = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];

/** A day as people type it. Null for one that does not exist, such as 31 November. */
export function parseDay(typed: string, { isMonthFirst }: { isMonthFirst: boolean }): Day | null {
  const parts = typed
    .replace(/(\d)(st|nd|rd|th)/i, '$1')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const dayAndMonth = isMonthFirst ? 'M d' : 'd M';
  const date = [`${dayAndMonth} yy`, `${dayAndMonth} yyyy`, 'yyyy M d', ...WITH_MONTH_NAME]
    .map((pattern) => parse(parts, pattern, new Date()))
    .find((parsed) => parsed.getFullYear() >= YEARS.first && parsed.getFullYear() <= YEARS.last);
  return date ? dayOf(date) : null;
}
