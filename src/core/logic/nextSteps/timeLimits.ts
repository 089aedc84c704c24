import type { Case } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { Region } from '@/core/models/Settings';

import { paymentDate } from '../cases/caseDates';
import { dayOf, daysBetween, hasDayEnded, plusDays, plusMonths } from '../dates/days';
import { formatDay } from '../dates/formatDate';
import { chargesOf, type Charge } from '../money/charges';
import { countOf } from '../text/wording';

import { LIMIT_RULES, type LimitRule, type Period } from './limitRules';

// The order in which limits are listed.
const STATES = ['open', 'wait', 'undated', 'needsDate', 'mayHavePassed', 'passed'] as const;

export interface TimeLimit {
  action: string;
  state: (typeof STATES)[number];
  date: Day | null;
  /** "60 days from the charge on 1 Dec 2026" */
  countedFrom: string;
  basis: string;
}

const ADD: Record<Period['unit'], (start: Day, length: number) => Day> = {
  day: plusDays,
  week: (start, weeks) => plusDays(start, weeks * 7),
  month: plusMonths,
  year: (start, years) => plusMonths(start, years * 12),
};

function applies(rule: LimitRule, claim: Case, region: Region, charges: Charge[]): boolean {
  const { caseTypes, methods, price } = rule;
  if (rule.region && rule.region !== region) return false;
  if (caseTypes && !caseTypes.includes(claim.type)) return false;
  if (methods && !methods.some((method) => method === claim.paymentMethod)) return false;
  if (rule.spentBy && claim[rule.spentBy]) return false;
  if (!price) return true;
  const prices =
    claim.currency === price.currency ? charges.flatMap((charge) => charge.amountMinor ?? []) : [];
  return prices.some((paid) => paid > price.aboveMinor && paid <= price.upToMinor);
}

function stateOf(rule: LimitRule, date: Day | null, now: Date): TimeLimit['state'] {
  if (rule.periods.length === 0) return 'undated';
  if (date === null) return 'needsDate';
  if (rule.isWait) return 'wait';
  const daysLate = daysBetween(date, dayOf(now));
  if (daysLate <= 0) return 'open';
  return daysLate <= (rule.uncertainDays ?? 0) ? 'mayHavePassed' : 'passed';
}

function limitOf(rule: LimitRule, claim: Case, chargedOn: Day | null, now: Date): TimeLimit {
  const starts = { ...claim, paidOn: paymentDate(claim), eachCharge: chargedOn };
  const counts = rule.periods.map(({ length, unit, from, named }) => {
    const start = starts[from];
    const text = `${countOf(length, unit)} from ${named}`;
    if (!start) return { end: null, text };
    return { end: ADD[unit](start, length), text: `${text} on ${formatDay(start)}` };
  });
  const ends = counts.flatMap((count) => count.end ?? []);
  const [soonest = null] = ends.sort();
  // While one period lacks its start, the other settles the limit only by having ended.
  const isSettled =
    ends.length === counts.length || (soonest !== null && hasDayEnded(soonest, now));
  const date = isSettled ? soonest : null;
  const countedFrom = counts.map((count) => count.text).join(' or, if sooner, ');
  const { action, basis } = rule;
  return { action, state: stateOf(rule, date, now), date, countedFrom, basis };
}

function mostPressingFirst(a: TimeLimit, b: TimeLimit): number {
  const byState = STATES.indexOf(a.state) - STATES.indexOf(b.state);
  return byState || (a.date ?? '').localeCompare(b.date ?? '');
}

/** The limits that may apply to a case. Each is counted from its own event, or asks for its date. */
export function timeLimitsOf(
  claim: Case,
  entries: readonly MoneyEntry[],
  region: Region,
  now: Date,
): TimeLimit[] {
  const charges = chargesOf(claim, entries);
  const chargeDays = [...new Set(charges.map((charge) => charge.date))];

  return LIMIT_RULES.filter((rule) => applies(rule, claim, region, charges))
    .flatMap((rule) => {
      const isPerCharge = rule.periods.some((period) => period.from === 'eachCharge');
      if (!isPerCharge) return limitOf(rule, claim, null, now);
      return chargeDays.map((day) => limitOf(rule, claim, day, now));
    })
    .sort(mostPressingFirst);
}

/** "Ask for a chargeback by 30 Jan 2027" */
export function describeLimit({ action, state, date }: TimeLimit): string {
  if (!date) return action;
  if (state === 'passed') return `${action}: passed on ${formatDay(date)}`;
  if (state === 'mayHavePassed') return `${action}: may have passed on ${formatDay(date)}`;
  return `${action} ${state === 'wait' ? 'after' : 'by'} ${formatDay(date)}`;
}
